import type { Page } from '@playwright/test';

import { expect, Person } from './support';
import {
  inviteCousins,
  openAdminPanel,
  readInvitationCode,
  submitNewInvitation,
} from './support/admin';
import { chatTest as test } from './support/chatFixtures';
import { confirmSheet, getButton, getVisibleText, scrollUntilVisible } from './support/controls';

test('an invitation carries the chosen role, expiry and groups', async ({
  server,
  admin,
  openAdminPage,
}) => {
  await admin.createGroup('Cousins');
  const page = await openAdminPage('Members');
  await getButton(page, 'Invite').click();
  await page.getByRole('checkbox', { name: 'Cousins' }).click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await getButton(page, 'One day less').click();
  await submitNewInvitation(page, 'Inês', ' Ines.Prado@Example.org ');

  await expect(getVisibleText(page, 'Expires in 29 days')).toBeVisible();
  const invitationCode = await readInvitationCode(page);
  const ines = await Person.signIn(server, 'ines.prado@example.org', { invitationCode });
  expect(ines.session.user.role).toBe('admin');
  expect((await ines.http.get('/groups')).data.groups).toMatchObject([{ name: 'Cousins' }]);
});

test.describe('the message of an invitation', () => {
  let page: Page;
  let invitationUrl: string;

  test.beforeEach(async ({ admin, openAdminPage }) => {
    ({ invitationUrl } = await admin.createInvitation('Jonas', 'jonas@example.com'));
    page = await openAdminPage('Members');
    await getButton(page, /^Jonas/).click();
  });

  test('is copied with its link', async () => {
    await getButton(page, 'Copy').click();

    expect(await page.evaluate(() => window.platform.clipboard.text)).toContain(invitationUrl);
  });

  test('is shared with its link', async () => {
    await getButton(page, 'Share').click();

    expect(await page.evaluate(() => window.platform.shareSheet.sharedTexts)).toEqual([
      expect.stringContaining(invitationUrl),
    ]);
  });
});

test('a contact in use is refused beside its field', async ({ admin, openAdminPage }) => {
  const page = await openAdminPage('Members');
  await getButton(page, 'Invite').click();
  await submitNewInvitation(page, 'Twin', admin.contact);

  await expect(page.getByRole('alert')).toContainText('Someone here already uses');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Twin');
});

test('the member list shows the role of an invited administrator', async ({
  admin,
  openAdminPage,
}) => {
  await admin.createInvitation('Inês', 'ines@example.com', { role: 'admin' });
  const page = await openAdminPage('Members');

  await expect(getVisibleText(page, /^Admin · Expires in/)).toBeVisible();
});

test('a revoked invitation is replaced by a new code', async ({ server, admin, openAdminPage }) => {
  const { code, contact } = await admin.createInvitation('Jonas', 'jonas@example.com');
  const page = await openAdminPage('Members');
  await getButton(page, /^Jonas/).click();
  await getButton(page, 'Revoke invitation').click();
  await confirmSheet(page, 'Revoke invitation');
  await expect(server.http.post('/invitations/check', { code, contact })).rejects.toThrow('404');

  await getButton(page, 'Create a new code').click();
  await confirmSheet(page, 'Create a new code');

  const newCheck = { code: await readInvitationCode(page), contact };
  expect((await server.http.post('/invitations/check', newCheck)).status).toBe(204);
});

test('the Admin tab comes and goes with the role', async ({ theo, openApp, openAdminPage }) => {
  const theoPage = await openApp(theo);
  const adminPage = await openAdminPage('Members');
  await getButton(adminPage, /^Theo/).click();
  await expect(theoPage.getByRole('tab')).toHaveCount(2);

  await getButton(adminPage, 'Make administrator').click();
  await confirmSheet(adminPage, 'Make administrator');
  await openAdminPanel(theoPage, 'Members');
  await getButton(theoPage, 'Audit log').click();

  await getButton(adminPage, 'Remove as administrator').click();
  await confirmSheet(adminPage, 'Remove as administrator');
  await expect(theoPage.getByRole('tab')).toHaveCount(2);
});

test('of two administrators who demote each other at once, one remains', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const theo = await createPerson('Theo', { role: 'admin' });
  const pages = [];
  const releases: (() => Promise<void>)[] = [];
  for (const [person, other] of [
    [admin, theo],
    [theo, admin],
  ] as const) {
    const page = await openApp(person);
    await page.route('**/admin/users/*', route => void releases.push(() => route.continue()));
    await openAdminPanel(page, 'Members');
    await page.getByRole('button', { name: other.name }).click();
    await getButton(page, 'Remove as administrator').click();
    await getButton(page.getByRole('dialog'), 'Remove as administrator').click();
    pages.push(page);
  }
  await expect.poll(() => releases.length).toBe(2);

  await Promise.all(releases.map(release => release()));

  for (const page of pages) await expect(page.getByRole('dialog')).toBeHidden();
  const responses = await Promise.all([admin, theo].map(person => person.http.get('/me')));
  expect(responses.map(({ data }) => data.role).sort()).toEqual(['admin', 'member']);
});

test('the only administrator is told why they cannot step down', async ({ openAdminPage }) => {
  const page = await openAdminPage('Members');
  await getButton(page, /^Elena Moreno \(you\)/).click();

  await expect(getVisibleText(page, 'You are the only administrator')).toBeVisible();
  await expect(getButton(page, /Step down|Deactivate/)).toHaveCount(0);
});

test('a deactivated user is signed out until reactivated', async ({
  server,
  theo,
  openAdminPage,
}) => {
  const page = await openAdminPage('Members');
  await getButton(page, /^Theo/).click();
  await getButton(page, 'Deactivate').click();
  await confirmSheet(page, 'Deactivate');
  await expect(theo.http.get('/me')).rejects.toThrow('401');

  await getButton(page, 'Reactivate').click();
  await confirmSheet(page, 'Reactivate');

  expect((await Person.signIn(server, theo.contact)).session.user.status).toBe('active');
});

test('a user is added to a group from their own screen', async ({ admin, theo, openAdminPage }) => {
  await admin.createGroup('Cousins');
  const page = await openAdminPage('Members');
  await page.getByRole('button', { name: theo.name }).click();

  await getButton(page, 'Add to a group').click();
  await getButton(page, 'Cousins').click();
  await expect(page.getByRole('dialog', { name: 'Add to a group' })).toBeHidden();
  await confirmSheet(page, 'Add');

  await expect(getButton(page, /^Cousins.*2 members/)).toBeVisible();
});

test('a long member list is filtered by name', async ({ admin, createPerson, openAdminPage }) => {
  await inviteCousins(admin, 20);
  await createPerson('Zoë');
  const page = await openAdminPage('Members');
  await page.getByRole('searchbox', { name: 'Find someone' }).fill('ZOE');

  await expect(getButton(page, /^Zoë/)).toBeInViewport();
  await expect(getButton(page, /^Cousin/)).toHaveCount(0);
});

test('the audit log pages back to the operator’s first command', async ({
  admin,
  openAdminPage,
}) => {
  await inviteCousins(admin, 60);
  const page = await openAdminPage('Members');
  await getButton(page, 'Audit log').click();
  await expect(getVisibleText(page, 'Elena Moreno invited Cousin 60')).toBeVisible();

  const firstEntry = 'The server operator invited Elena Moreno as an administrator';
  await scrollUntilVisible(page, getVisibleText(page, firstEntry));
});
