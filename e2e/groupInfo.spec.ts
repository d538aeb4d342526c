import type { Page } from '@playwright/test';

import { expect, type Person } from './support';
import { openGroupInfo } from './support/admin';
import { chatTest } from './support/chatFixtures';
import { confirmSheet, getButton, getVisibleText, scrollUntilVisible } from './support/controls';

const test = chatTest.extend<{ openInfoPage: (person: Person) => Promise<Page> }>({
  /** Opens the app as `person`, then the Group info of `group`. */
  openInfoPage: async ({ group, openApp }, use) => {
    await use(async person => {
      const page = await openApp(person);
      await openGroupInfo(page, group.name);
      return page;
    });
  },
});

test('a member sees names, but no contacts and no Group settings', async ({
  theo,
  openInfoPage,
}) => {
  const page = await openInfoPage(theo);

  await expect(getVisibleText(page, 'Elena Moreno')).toBeVisible();
  await expect(page.getByText('@example.')).toHaveCount(0);
  await expect(getButton(page, /^Group settings/)).toHaveCount(0);
});

test('the rules follow a change in Group settings', async ({ admin, openInfoPage }) => {
  const page = await openInfoPage(admin);

  await getButton(page, /^Group settings/).click();
  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Text, photos and PDFs can be sent')).toBeVisible();
});

for (const [option, expectedStatus] of [
  ['For 8 hours', /Muted until .*\d+:\d\d/],
  ['For 1 week', /Muted until \d+ \w+/],
  ['Always', /Muted until you turn it off/],
] as const) {
  test(`muting "${option}" shows in Group info and in Chats`, async ({ admin, openInfoPage }) => {
    const page = await openInfoPage(admin);

    await getButton(page, /^Mute notifications/).click();
    await confirmSheet(page, option);

    await expect(getButton(page, expectedStatus)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Group info' })).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Sunday Family.*muted/i)).toBeVisible();
  });
}

test('a muted group is unmuted', async ({ admin, group, openInfoPage }) => {
  await admin.updateMembership(group, { mute: 'always' });
  const page = await openInfoPage(admin);

  await getButton(page, /^Mute notifications/).click();
  await confirmSheet(page, 'Unmute');

  await expect(getButton(page, /Not muted/)).toBeVisible();
});

test('leaving a group returns to Chats without it', async ({ theo, openInfoPage }) => {
  const page = await openInfoPage(theo);

  await scrollUntilVisible(page, getButton(page, 'Leave group'));
  await getButton(page, 'Leave group').click();
  await confirmSheet(page, 'Leave group');

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});
