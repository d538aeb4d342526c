import { expect, test } from './support';
import { getButton } from './support/account';
import { confirmSheet, getVisibleText, openGroupInfo, scrollUntilVisible } from './support/admin';

test('a member sees names, but no contacts and no Group settings', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  await admin.createGroup('Family', [rosa]);
  const page = await openApp(rosa);
  await openGroupInfo(page, 'Family');

  await expect(getVisibleText(page, 'Elena Moreno')).toBeVisible();
  await expect(page.getByText('@example.')).toHaveCount(0);
  await expect(getButton(page, /^Group settings/)).toHaveCount(0);
});

test('the rules follow a change in Group settings', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openGroupInfo(page, 'Family');

  await getButton(page, /^Group settings/).click();
  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Text, photos and PDFs can be sent')).toBeVisible();
});

for (const [option, expectedStatus] of [
  ['For 8 hours', /Muted until .+, \d+:\d\d/],
  ['For 1 week', /Muted until \d+ \w+/],
  ['Always', /Muted until you turn it off/],
] as const) {
  test(`muting "${option}" shows in Group info and in Chats`, async ({ admin, openApp }) => {
    await admin.createGroup('Family');
    const page = await openApp(admin);
    await openGroupInfo(page, 'Family');

    await getButton(page, /^Mute notifications/).click();
    await confirmSheet(page, option);

    await expect(getButton(page, expectedStatus)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Group info' })).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Family.*muted/i)).toBeVisible();
  });
}

test('a muted group is unmuted', async ({ admin, openApp }) => {
  await admin.updateMembership(await admin.createGroup('Family'), { mute: 'always' });
  const page = await openApp(admin);
  await openGroupInfo(page, 'Family');

  await getButton(page, /^Mute notifications/).click();
  await confirmSheet(page, 'Unmute');

  await expect(getButton(page, /Not muted/)).toBeVisible();
});

test('leaving a group returns to Chats without it', async ({ admin, createPerson, openApp }) => {
  const rosa = await createPerson('Rosa');
  await admin.createGroup('Family', [rosa]);
  const page = await openApp(rosa);
  await openGroupInfo(page, 'Family');

  await scrollUntilVisible(page, getButton(page, 'Leave group'));
  await getButton(page, 'Leave group').click();
  await confirmSheet(page, 'Leave group');

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});
