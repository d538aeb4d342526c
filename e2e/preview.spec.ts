import type { FrameLocator, Page } from '@playwright/test';

import { expect, test } from './support';
import { enterReceivedCode } from './support/account';
import { sendText } from './support/chat';
import { getButton } from './support/controls';

test.use({ isSeeded: true });

async function openSundayFamily(app: Page | FrameLocator) {
  await app.getByRole('button', { name: /^Sunday Family/ }).click();
}

test('two tabs of one browser chat as two people', async ({ context, previewUrl }) => {
  const [adminTab, memberTab] = [await context.newPage(), await context.newPage()];
  await adminTab.goto(`${previewUrl}/?login=admin`);
  await memberTab.goto(`${previewUrl}/?login=member`);
  await openSundayFamily(adminTab);
  await openSundayFamily(memberTab);

  await sendText(memberTab, 'Shall I bring dessert?');

  await expect(adminTab.getByRole('article').filter({ hasText: 'bring dessert' })).toContainText(
    'Rosa',
  );
});

test('a reload keeps the session of a test login', async ({ page, previewUrl, family }) => {
  await page.goto(`${previewUrl}/?login=member`);
  await openSundayFamily(page);

  await page.reload();

  await openSundayFamily(page);
  const { data } = await family.rosa.http.get('/devices');
  expect(data.devices).toHaveLength(2);
});

test('the link that the server puts in an invitation leads to Chats', async ({
  page,
  previewUrl,
  admin,
  server,
}) => {
  const { invitationUrl, contact } = await admin.createInvitation('Ines', 'ines@example.com');
  await page.goto(`${previewUrl}/?link=${encodeURIComponent(invitationUrl)}`);

  await page.getByLabel('Phone number or e-mail').fill(contact);
  await getButton(page, 'Continue').click();
  await enterReceivedCode(page, server, contact);
  await getButton(page, 'Skip').click();

  await expect(page.getByText('Your administrator will add you.')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel signs in an app of phone width', async ({ page, previewUrl }) => {
    await page.goto(previewUrl);

    await page.getByRole('button', { name: 'Sign in as Rosa' }).click();

    const app = page.frameLocator('iframe');
    await openSundayFamily(app);
    expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
  });

  test('the panel shows a requested sign-in code', async ({ page, previewUrl, server }) => {
    await page.goto(previewUrl);

    await server.http.post('/auth/code', { contact: 'theo@example.com' });

    await expect(page.getByRole('region', { name: 'Inbox' }).getByRole('button')).toHaveText(
      await server.readSignInCode('theo@example.com'),
    );
  });
});
