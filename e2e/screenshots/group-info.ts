import { expect, scene, seededScene } from '../support';
import { inviteCousins, openGroupInfo } from '../support/admin';
import { confirmSheet, getButton, getVisibleText, scrollUntilVisible } from '../support/controls';

seededScene('group info', async ({ family, openApp, capture }) => {
  const page = await openApp(family.theo);
  await openGroupInfo(page, 'Sunday Family');
  await capture(page, 'group-info');

  await getButton(page, /^Mute notifications/).click();
  await expect(getButton(page, 'Always')).toBeInViewport({ ratio: 1 });
  await capture(page, 'mute');
  await confirmSheet(page, 'For 8 hours');

  await scrollUntilVisible(page, getButton(page, 'Leave group'));
  await capture(page, 'members');
  await getButton(page, 'Leave group').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await capture(page, 'leave');
});

scene('longest name and 250 members, offline', async ({ admin, openApp, capture }) => {
  const name = 'The Moreno, Prado and Wolfeschlegelstein Summer Reunion 2027';
  await admin.createGroup(name, await inviteCousins(admin, 249), { postingPolicy: 'admins' });
  const page = await openApp(admin);
  await openGroupInfo(page, name);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await capture(page, 'longest-name-offline');
  await scrollUntilVisible(page, getButton(page, 'Leave group'));
  await capture(page, 'members-250');
});
