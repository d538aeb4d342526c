import type { Page } from '@playwright/test';

import { expect, type Person, type Schemas, test } from './support';
import { getButton } from './support/account';
import {
  confirmSheet,
  getVisibleText,
  inviteCousins,
  openGroupInfo,
  openGroupSettings,
} from './support/admin';
import { getBubble, getComposer, openChat } from './support/chat';

async function readOnlyGroup(admin: Person): Promise<Schemas['AdminGroup'] | undefined> {
  return (await admin.http.get('/admin/groups')).data.groups[0];
}

function readCache(page: Page): Promise<string> {
  return page.evaluate(async () =>
    JSON.stringify(await window.platform.cache.readRange({ prefix: '' })),
  );
}

test('acceptance check 4: the "admins" posting policy replaces the composer and refuses a post', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Family', [rosa]);
  const rosaPage = await openApp(rosa);
  await openChat(rosaPage, 'Family');
  const adminPage = await openApp(admin);
  await openGroupSettings(adminPage, 'Family');

  await adminPage.getByRole('radio', { name: 'Admins' }).click();

  await expect(getVisibleText(rosaPage, 'Only selected members can post')).toBeVisible();
  await expect(getComposer(rosaPage)).toBeHidden();
  await expect(rosa.sendText(group, 'Hello')).rejects.toThrow('403');
});

test('the Post switch gives a member the composer', async ({ admin, createPerson, openApp }) => {
  const rosa = await createPerson('Rosa');
  await admin.createGroup('Family', [rosa], { postingPolicy: 'selected' });
  const rosaPage = await openApp(rosa);
  await openChat(rosaPage, 'Family');
  const adminPage = await openApp(admin);
  await openGroupSettings(adminPage, 'Family');

  await adminPage.getByRole('switch', { name: 'Rosa can post' }).click();

  await expect(getComposer(rosaPage)).toBeVisible();
});

test('quick successive changes are all saved', async ({ admin, createPerson, openApp }) => {
  await admin.createGroup('Family', [await createPerson('Rosa')]);
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await page.getByRole('checkbox', { name: 'PDFs' }).click();
  await page.getByRole('switch', { name: 'Rosa can download' }).click();

  await expect
    .poll(() => readOnlyGroup(admin))
    .toMatchObject({
      allowedMedia: ['photo'],
      members: expect.arrayContaining([
        expect.objectContaining({ displayName: 'Rosa', canDownload: true }),
      ]),
    });
});

test('a switch changes before the response, and rolls back with a message on failure', async ({
  admin,
  createPerson,
  openApp,
}) => {
  await admin.createGroup('Family', [await createPerson('Rosa')]);
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');
  const failures: (() => Promise<void>)[] = [];
  await page.route('**/members/*', route => void failures.push(() => route.abort()));
  const downloadSwitch = page.getByRole('switch', { name: 'Rosa can download' });

  await downloadSwitch.click();
  await expect(downloadSwitch).toBeChecked();
  await expect.poll(() => failures.length).toBe(1);
  await failures[0]?.();

  await expect(getVisibleText(page, 'Not changed. Server unreachable')).toBeVisible();
  await expect(downloadSwitch).not.toBeChecked();
});

test('a change made offline fails at once', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'Admins' }).click();

  await expect(getVisibleText(page, 'Not changed. You’re offline.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

test('retention takes any number of days, and can be turned off', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await getButton(page, /^Keep media for/).click();
  await page.getByRole('radio', { name: 'Another number of days' }).click();
  await page.getByRole('textbox', { name: 'Days (1 to 365)' }).fill('45');
  await getButton(page, 'Save').click();
  await getButton(page, /^Keep media for.*45 days/).click();
  await page.getByRole('radio', { name: 'Forever' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Keep media for.*Forever/)).toBeVisible();
  expect(await readOnlyGroup(admin)).toMatchObject({ retentionDays: null });
});

test('a group is renamed', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await getButton(page, 'Family, Rename group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill(' Morenos ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Morenos, Rename group')).toBeVisible();
});

test('a deleted group leaves the list', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await getButton(page, 'Delete group').click();
  await confirmSheet(page, 'Delete group');

  await expect(getButton(page, 'Create a group')).toBeVisible();
  expect(await readOnlyGroup(admin)).toBeUndefined();
});

test('several members are added at once, after the note about history', async ({
  admin,
  openApp,
}) => {
  await inviteCousins(admin, 3);
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await getButton(page, 'Add members').click();
  await expect(getVisibleText(page, 'can see the group’s earlier messages')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cousin 1' }).click();
  await page.getByRole('checkbox', { name: 'Cousin 3' }).click();
  await getButton(page, 'Add 2').click();

  await expect(getButton(page, /^Remove Cousin/)).toHaveText([/Cousin 1/, /Cousin 3/]);
});

test('a group of 250 mounts only the rows near the screen', async ({ admin, openApp }) => {
  await admin.createGroup('Family', await inviteCousins(admin, 249));
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');

  await expect(getButton(page, 'Remove Cousin 1')).toBeAttached();
  expect(await page.getByRole('switch').count()).toBeLessThan(40);
});

test('a removed member loses the open group, its cache and later posts', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Family', [rosa]);
  await admin.sendText(group, 'The key is under the mat');
  const rosaPage = await openApp(rosa);
  await openChat(rosaPage, 'Family');
  await expect(getBubble(rosaPage, 'The key is under the mat')).toBeVisible();
  const adminPage = await openApp(admin);
  await openGroupSettings(adminPage, 'Family');

  await getButton(adminPage, 'Remove Rosa').click();
  await confirmSheet(adminPage, 'Remove from group');
  await admin.sendText(group, 'The key is in the shed');

  await expect(getComposer(rosaPage)).toBeHidden();
  await expect(rosaPage.getByText('The key is')).toHaveCount(0);
  await expect.poll(() => readCache(rosaPage)).not.toContain('The key is');
  await expect(rosa.sendText(group, 'Hello?')).rejects.toThrow('404');
});

test('a removed member in the background is not notified of later posts', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Family', [rosa]);
  const otherGroup = await admin.createGroup('Cousins', [rosa]);
  const page = await openApp(rosa);
  await expect(getButton(page, /^Family/)).toBeVisible();
  await page.evaluate(() => window.platform.lifecycle.setForeground(false));

  await admin.http.delete(`/admin/groups/${group.id}/members/${rosa.id}`);
  await admin.sendText(group, 'After the removal');
  // Frames arrive in order, so the new name proves that no earlier frame is in transit.
  await admin.http.patch(`/admin/groups/${otherGroup.id}`, { name: 'Renamed' });
  await expect(getButton(page, /^Renamed/)).toBeVisible();

  expect(await page.evaluate(() => [...window.platform.notifications.displayed])).toEqual([]);
});

test('a member removed while offline loses the group on reconnect', async ({
  server,
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Family', [rosa]);
  await admin.sendText(group, 'The key is under the mat');
  const page = await openApp(rosa);
  await openGroupInfo(page, 'Family');
  await page.context().setOffline(true);
  // The restart closes the socket, which the browser's offline mode may leave open.
  await server.stop();
  await server.start();
  await admin.http.delete(`/admin/groups/${group.id}/members/${rosa.id}`);

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Group info' })).toBeHidden();
  await expect.poll(() => readCache(page)).not.toContain('The key is');
});
