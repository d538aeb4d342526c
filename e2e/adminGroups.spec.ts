import type { Page } from '@playwright/test';

import { expect, type Person, type Schemas } from './support';
import { inviteCousins, openGroupInfo, openGroupSettings } from './support/admin';
import { getBubble, getComposer } from './support/chat';
import { chatTest } from './support/chatFixtures';
import { confirmSheet, getButton, getVisibleText } from './support/controls';
import { listCacheEntries, listNotifications, setForeground } from './support/phone';

const test = chatTest.extend<{ openGroupSettingsPage: () => Promise<Page> }>({
  /** Opens the app as `admin`, then the Group settings of `group`. */
  openGroupSettingsPage: async ({ admin, group, openApp }, use) => {
    await use(async () => {
      const page = await openApp(admin);
      await openGroupSettings(page, group.name);
      return page;
    });
  },
});

async function readFirstGroup(admin: Person): Promise<Schemas['AdminGroup'] | undefined> {
  return (await admin.http.get('/admin/groups')).data.groups[0];
}

async function readCache(page: Page): Promise<string> {
  return JSON.stringify(await listCacheEntries(page));
}

test('the Admins policy replaces the composer of an open chat', async ({
  theo,
  openGroupChat,
  openGroupSettingsPage,
}) => {
  const theoPage = await openGroupChat(theo);
  const adminPage = await openGroupSettingsPage();

  await adminPage.getByRole('radio', { name: 'Admins' }).click();

  await expect(getVisibleText(theoPage, 'Only selected members can post')).toBeVisible();
  await expect(getComposer(theoPage)).toBeHidden();
});

test('the Post switch gives a member the composer', async ({
  admin,
  theo,
  group,
  openGroupChat,
  openGroupSettingsPage,
}) => {
  await admin.updateGroup(group, { postingPolicy: 'selected' });
  const theoPage = await openGroupChat(theo);
  const adminPage = await openGroupSettingsPage();

  await adminPage.getByRole('switch', { name: 'Theo can post' }).click();

  await expect(getComposer(theoPage)).toBeVisible();
});

test('quick successive changes are all saved', async ({ admin, openGroupSettingsPage }) => {
  const page = await openGroupSettingsPage();

  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await page.getByRole('checkbox', { name: 'PDFs' }).click();
  await page.getByRole('switch', { name: 'Theo can download' }).click();

  await expect
    .poll(() => readFirstGroup(admin))
    .toMatchObject({
      allowedMedia: ['photo'],
      members: expect.arrayContaining([
        expect.objectContaining({ displayName: 'Theo', canDownload: true }),
      ]),
    });
});

test('a switch changes before the response, and rolls back with a message on failure', async ({
  openGroupSettingsPage,
}) => {
  const page = await openGroupSettingsPage();
  const failures: (() => Promise<void>)[] = [];
  await page.route('**/members/*', route => void failures.push(() => route.abort()));
  const downloadSwitch = page.getByRole('switch', { name: 'Theo can download' });

  await downloadSwitch.click();
  await expect(downloadSwitch).toBeChecked();
  await expect.poll(() => failures.length).toBe(1);
  await failures[0]?.();

  await expect(getVisibleText(page, 'Not changed. Server unreachable')).toBeVisible();
  await expect(downloadSwitch).not.toBeChecked();
});

test('a change made offline fails at once', async ({ openGroupSettingsPage }) => {
  const page = await openGroupSettingsPage();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'Admins' }).click();

  await expect(getVisibleText(page, 'Not changed. You’re offline.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

test('retention takes any number of days', async ({ admin, openGroupSettingsPage }) => {
  const page = await openGroupSettingsPage();

  await getButton(page, /^Keep media for/).click();
  await page.getByRole('radio', { name: 'Another number of days' }).click();
  await page.getByRole('textbox', { name: 'Days (1 to 365)' }).fill('45');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Keep media for.*45 days/)).toBeVisible();
  expect(await readFirstGroup(admin)).toMatchObject({ retentionDays: 45 });
});

test('retention is turned off', async ({ admin, group, openGroupSettingsPage }) => {
  await admin.updateGroup(group, { retentionDays: 45 });
  const page = await openGroupSettingsPage();

  await getButton(page, /^Keep media for/).click();
  await page.getByRole('radio', { name: 'Forever' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Keep media for.*Forever/)).toBeVisible();
  expect(await readFirstGroup(admin)).toMatchObject({ retentionDays: null });
});

test('a group is renamed', async ({ openGroupSettingsPage }) => {
  const page = await openGroupSettingsPage();

  await getButton(page, 'Sunday Family, Rename group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill(' Morenos ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Morenos, Rename group')).toBeVisible();
});

test('a deleted group leaves the list', async ({ admin, openGroupSettingsPage }) => {
  const page = await openGroupSettingsPage();

  await getButton(page, 'Delete group').click();
  await confirmSheet(page, 'Delete group');

  await expect(getButton(page, 'Create a group')).toBeVisible();
  expect(await readFirstGroup(admin)).toBeUndefined();
});

test('several members are added at once, after the note about history', async ({
  admin,
  openGroupSettingsPage,
}) => {
  await inviteCousins(admin, 3);
  const page = await openGroupSettingsPage();

  await getButton(page, 'Add members').click();
  await expect(getVisibleText(page, 'can see the group’s earlier messages')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cousin 1' }).click();
  await page.getByRole('checkbox', { name: 'Cousin 3' }).click();
  await getButton(page, 'Add 2').click();

  await expect(getButton(page, /^Remove Cousin/)).toHaveText([/Cousin 1/, /Cousin 3/]);
});

test('a group of 250 mounts only the rows near the screen', async ({
  admin,
  group,
  openGroupSettingsPage,
}) => {
  for (const cousin of await inviteCousins(admin, 248)) await admin.putMember(group, cousin);
  const page = await openGroupSettingsPage();

  await expect(getButton(page, 'Remove Cousin 1')).toBeAttached();
  expect(await page.getByRole('switch').count()).toBeLessThan(40);
});

test('a removed member loses the open group, its cache and later posts', async ({
  admin,
  theo,
  group,
  openGroupChat,
  openGroupSettingsPage,
}) => {
  await admin.sendText(group, 'The key is under the mat');
  const theoPage = await openGroupChat(theo);
  await expect(getBubble(theoPage, 'The key is under the mat')).toBeVisible();
  const adminPage = await openGroupSettingsPage();

  await getButton(adminPage, 'Remove Theo').click();
  await confirmSheet(adminPage, 'Remove from group');
  await admin.sendText(group, 'The key is in the shed');

  await expect(getComposer(theoPage)).toBeHidden();
  await expect(theoPage.getByText('The key is')).toHaveCount(0);
  await expect.poll(() => readCache(theoPage)).not.toContain('The key is');
  await expect(theo.sendText(group, 'Hello?')).rejects.toThrow('404');
});

test('a removed member in the background is not notified of later posts', async ({
  admin,
  theo,
  group,
  openApp,
}) => {
  const otherGroup = await admin.createGroup('Cousins', [theo]);
  const page = await openApp(theo);
  await expect(getButton(page, /^Sunday Family/)).toBeVisible();
  await setForeground(page, false);

  await admin.removeMember(group, theo);
  await admin.sendText(group, 'After the removal');
  // Frames arrive in order, so the new name proves that no earlier frame is in transit.
  await admin.updateGroup(otherGroup, { name: 'Renamed' });
  await expect(getButton(page, /^Renamed/)).toBeVisible();

  expect(await listNotifications(page)).toEqual([]);
});

test('a member removed while offline loses the group on reconnect', async ({
  server,
  admin,
  theo,
  group,
  openApp,
}) => {
  await admin.sendText(group, 'The key is under the mat');
  const page = await openApp(theo);
  await openGroupInfo(page, group.name);
  await page.context().setOffline(true);
  // The restart closes the socket, which the browser's offline mode may leave open.
  await server.stop();
  await server.start();
  await admin.removeMember(group, theo);

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Group info' })).toBeHidden();
  await expect.poll(() => readCache(page)).not.toContain('The key is');
});
