import { expect, getSeedAssetPath, Person, scene } from '../support';
import { chooseWallpaperPhoto, openSettings } from '../support/account';
import { getButton } from '../support/controls';

scene('settings', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin, { os: 'ios' });
  await openSettings(page);
  await capture(page, 'settings');

  await page.evaluate(() => (window.platform.location.grantsOnRequest = false));
  await page.getByRole('switch', { name: 'Approximate location' }).click();
  await expect(getButton(page, 'Open system settings')).toBeInViewport();
  await capture(page, 'location-denied');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByText(/^Porchlight \d/).hover();
  await page.mouse.wheel(0, 1000);
  await capture(page, 'settings-end');
});

scene('sign-out', async ({ admin, openApp, capture }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await page.getByRole('button', { name: /^Family/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await page.context().setOffline(true);
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 message hasn’t been sent')).toBeInViewport();
  await capture(page, 'sign-out');
});

scene('display name', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await openSettings(page);
  await page.getByRole('button', { name: /change your name/ }).click();
  await page.getByLabel('Display name').fill('Elena M.');
  await capture(page, 'display-name');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Keep editing')).toBeInViewport();
  await capture(page, 'display-name-discard');
});

scene('wallpaper', async ({ admin, openApp, capture }) => {
  await admin.updateMembership(await admin.createGroup('Lake Trip'), { wallpaper: 'lagoon' });
  await admin.createGroup('Sunday Family');
  const page = await openApp(admin);
  await openSettings(page);
  await getButton(page, 'Chat wallpaper').click();
  await page.getByRole('radio', { name: 'Plum' }).click();
  await capture(page, 'wallpaper');

  await page.getByRole('button', { name: /^Lake Trip/ }).click();
  await chooseWallpaperPhoto(page, getSeedAssetPath('lake.jpg'));
  await capture(page, 'wallpaper-group-photo');
});

scene('my devices', async ({ admin, server, openApp, capture }) => {
  const device = { platform: 'ios', label: 'iPad Air' } as const;
  const tablet = await Person.signIn(server, admin.contact, { device });
  await tablet.shareLocation({ latitude: 38.7, longitude: -9.1 });
  const page = await openApp(admin);
  await openSettings(page);
  await page.getByRole('button', { name: /^My devices/ }).click();
  await expect(page.getByText('iPad Air')).toBeVisible();
  await capture(page, 'my-devices');

  await getButton(page, 'Sign out iPad Air').click();
  await expect(getButton(page, 'Sign out device')).toBeInViewport();
  await capture(page, 'my-devices-sign-out');
});

scene('longest name, devices loading', async ({ createPerson, openApp, capture }) => {
  const page = await openApp(await createPerson('Maximiliana Wolfeschlegelsteinhausen-Roy'));
  await page.route('**/devices', () => undefined);
  await openSettings(page);
  await capture(page, 'settings-longest-name');

  await page.getByRole('button', { name: /^My devices/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'my-devices-loading');
});

scene('my devices offline', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await expect(page.getByText('No groups yet')).toBeVisible();
  await page.context().setOffline(true);
  await openSettings(page);
  await page.getByRole('button', { name: /^My devices/ }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'my-devices-offline');
});
