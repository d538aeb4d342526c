import type { Page } from '@playwright/test';

import { expect, Person, scene, seededScene } from '../support';
import {
  inviteCousins,
  openAdminPanel,
  openGroupSettings,
  submitNewInvitation,
} from '../support/admin';
import { confirmSheet, getButton, getVisibleText, scrollUntilVisible } from '../support/controls';
import type { SceneFixtures } from '../support/scenes';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Roy';
const LONGEST_GROUP_NAME = 'The Moreno, Prado and Wolfeschlegelstein Summer Reunion 2027';

async function captureSheet(
  page: Page,
  capture: SceneFixtures['capture'],
  name: string,
): Promise<void> {
  await expect(getButton(page.getByRole('dialog'), 'Cancel')).toBeInViewport({ ratio: 1 });
  await capture(page, name);
  await confirmSheet(page, 'Cancel');
}

seededScene('members', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await openAdminPanel(page, 'Members');
  await expect(getButton(page, /^Aunt Sofia/)).toBeVisible();
  await capture(page, 'members');

  await getButton(page, /^Aunt Sofia/).click();
  await expect(getButton(page, 'Deactivate')).toBeVisible();
  await capture(page, 'member');
  await getButton(page, 'Add to a group').click();
  await expect(getButton(page, 'Lake Trip')).toBeInViewport({ ratio: 1 });
  await capture(page, 'member-add-to-group');
  await getButton(page, 'Lake Trip').click();
  await confirmSheet(page, 'Cancel');
  await getButton(page, 'Deactivate').click();
  await captureSheet(page, capture, 'member-deactivate');
  await getButton(page, 'Back').click();

  await scrollUntilVisible(page, getButton(page, /^Victor/));
  await capture(page, 'members-end');
  await getButton(page, /^Victor/).click();
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await capture(page, 'member-deactivated');
  await getButton(page, 'Back').click();

  await getButton(page, 'Audit log').click();
  await expect(getVisibleText(page, /^Elena Moreno /).first()).toBeVisible();
  await capture(page, 'audit-log');
});

seededScene('invitation', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await openAdminPanel(page, 'Members');
  await getButton(page, 'Invite').click();
  await page.getByRole('checkbox', { name: 'Sunday Family' }).click();
  await capture(page, 'invitation-form');
  await page.getByRole('radio', { name: '30 days' }).scrollIntoViewIfNeeded();
  await capture(page, 'invitation-form-end');

  await submitNewInvitation(page, 'Inês', family.theo.contact);
  await expect(getVisibleText(page, 'already uses')).toBeVisible();
  await capture(page, 'invitation-form-error');

  await submitNewInvitation(page, 'Inês', 'ines@example.com');
  await expect(getButton(page, 'Share')).toBeVisible();
  await capture(page, 'invitation');
  await getButton(page, 'Create a new code').click();
  await captureSheet(page, capture, 'invitation-reissue');
  await getButton(page, 'Revoke invitation').click();
  await confirmSheet(page, 'Revoke invitation');
  await capture(page, 'invitation-revoked');
});

seededScene('groups', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await openAdminPanel(page, 'Groups');
  await expect(getButton(page, /^Cousins/)).toBeVisible();
  await capture(page, 'groups');
  await openGroupSettings(page, 'Sunday Family');
  await capture(page, 'group-settings-family');
  await getButton(page, 'Back').click();

  await getButton(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Daniel' }).click();
  await capture(page, 'new-group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Book Club');
  await getButton(page, 'Create').click();
  await page.getByRole('radio', { name: 'Selected' }).click();
  await page.getByRole('checkbox', { name: 'PDFs' }).click();
  await capture(page, 'group-settings');

  await getButton(page, 'Remove Daniel').click();
  await captureSheet(page, capture, 'group-remove-member');
  await getButton(page, 'Delete group').scrollIntoViewIfNeeded();
  await capture(page, 'group-settings-end');
  await getButton(page, 'Delete group').click();
  await captureSheet(page, capture, 'group-delete');

  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: 'Aunt Sofia' }).click();
  await capture(page, 'add-members');
  await getButton(page, 'Back').click();

  await getButton(page, /Rename group/).click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await capture(page, 'rename-group');
  await getButton(page, 'Back').click();

  await getButton(page, /^Keep media for/).click();
  await page.getByRole('radio', { name: 'Another number of days' }).click();
  await page.getByRole('textbox').fill('400');
  await getButton(page, 'Save').click();
  await capture(page, 'retention');
});

seededScene('devices', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await openAdminPanel(page, 'Devices');
  await expect(getButton(page, 'Looks fine')).toBeVisible();
  await capture(page, 'devices');
  await getButton(page, 'Revoke').click();
  await captureSheet(page, capture, 'device-revoke');
  await getButton(page, /Unusual/).click();
  await expect(getVisibleText(page, 'Belongs to')).toBeVisible();
  await capture(page, 'device');
});

scene('empty states', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await openAdminPanel(page, 'Members');
  await expect(getButton(page, 'Invite someone')).toBeVisible();
  await capture(page, 'members-empty');
  await getButton(page, /^Elena Moreno/).click();
  await expect(getVisibleText(page, 'You are the only administrator')).toBeVisible();
  await capture(page, 'member-only-administrator');
  await getButton(page, 'Back').click();

  await openAdminPanel(page, 'Groups');
  await expect(getButton(page, 'Create a group')).toBeVisible();
  await capture(page, 'groups-empty');
  await admin.createGroup('Family');
  await openGroupSettings(page, 'Family');
  await getButton(page, 'Add members').click();
  await expect(getButton(page, 'Invite someone')).toBeVisible();
  await capture(page, 'add-members-empty');
});

scene('loading, error and offline states', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await page.route('**/admin/users', () => undefined);
  await page.route('**/admin/groups', route => route.fulfill({ status: 503 }));
  await openAdminPanel(page, 'Members');
  await capture(page, 'loading');
  await openAdminPanel(page, 'Groups');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'error');

  await page.context().setOffline(true);
  await openAdminPanel(page, 'Devices');
  await expect(page.getByRole('status')).toBeVisible();
  await capture(page, 'offline');
  await getButton(page, /^Pixel 9/).click();
  await getButton(page, 'Revoke').click();
  await getButton(page.getByRole('dialog'), 'Revoke').click();
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await captureSheet(page, capture, 'offline-request');
});

scene('refused change', async ({ admin, openApp, capture }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupSettings(page, 'Family');
  await page.route('**/admin/groups/*', route => route.fulfill({ status: 503 }));
  await page.getByRole('radio', { name: 'Admins' }).click();
  await expect(getVisibleText(page, 'Not changed')).toBeInViewport();
  await capture(page, 'error-toast');
});

scene('audit log, failed and empty', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await page.route('**/admin/audit*', route => route.fulfill({ status: 503 }));
  await openAdminPanel(page, 'Members');
  await getButton(page, 'Audit log').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'audit-log-error');

  await page.route('**/admin/audit*', route =>
    route.fulfill({ json: { entries: [], hasMore: false } }),
  );
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Nothing yet')).toBeVisible();
  await capture(page, 'audit-log-empty');
});

scene(
  'longest names and 250 members',
  async ({ server, admin, createPerson, openApp, capture }) => {
    const person = await createPerson(LONGEST_NAME, { role: 'admin' });
    await Person.signIn(server, person.contact);
    const members = [person, ...(await inviteCousins(admin, 248))];
    await admin.createGroup(LONGEST_GROUP_NAME, members, { postingPolicy: 'selected' });
    const page = await openApp(admin);

    await openAdminPanel(page, 'Members');
    await scrollUntilVisible(page, getButton(page, /^Maximiliana/));
    await capture(page, 'members-250');
    await getButton(page, /^Maximiliana/).click();
    await expect(getButton(page, 'Deactivate')).toBeVisible();
    await capture(page, 'member-longest-name');
    await getButton(page, 'Back').click();
    await page.getByRole('searchbox').fill('Zoe');
    await expect(getVisibleText(page, 'No one found')).toBeVisible();
    await capture(page, 'members-no-match');

    await openAdminPanel(page, 'Devices');
    await expect(getButton(page, 'Looks fine')).toBeVisible();
    await capture(page, 'devices-longest-name');
    await openGroupSettings(page, LONGEST_GROUP_NAME);
    await capture(page, 'group-settings-250');
    await scrollUntilVisible(page, getButton(page, 'Delete group'));
    await capture(page, 'group-settings-250-end');
    await getButton(page, 'Find someone').click();
    await page.getByRole('searchbox').fill('Cousin 24');
    await capture(page, 'group-settings-search');
  },
);
