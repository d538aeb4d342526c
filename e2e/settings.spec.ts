import type { Page } from '@playwright/test';

import { expect, getSeedAssetPath, Person } from './support';
import { chooseWallpaperPhoto, openSettings } from './support/account';
import { chatTest } from './support/chatFixtures';
import { getButton } from './support/controls';
import type { Fixtures } from './support/fixtures';

const test = chatTest.extend<{ openSettingsPage: Fixtures['openApp'] }>({
  /** Opens the app as `person`, then the Settings tab. */
  openSettingsPage: async ({ openApp }, use) => {
    await use(async (person, options): Promise<Page> => {
      const page = await openApp(person, options);
      await openSettings(page);
      return page;
    });
  },
});

test('a new display name reaches another member at once', async ({
  admin,
  theo,
  group,
  openApp,
  openSettingsPage,
}) => {
  await theo.sendText(group, 'Hello');
  const adminPage = await openApp(admin);
  const page = await openSettingsPage(theo);

  await getButton(page, 'Theo, change your name').click();
  await page.getByLabel('Display name').fill(' Abuelo ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Abuelo, change your name')).toBeVisible();
  await expect(adminPage.getByRole('button', { name: /Abuelo: Hello/ })).toBeVisible();
});

test('the chosen theme applies at once and after a relaunch', async ({
  admin,
  openSettingsPage,
}) => {
  const page = await openSettingsPage(admin);
  const darkText = 'rgb(222, 224, 255)';

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', darkText);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Chats' })).toHaveCSS('color', darkText);
});

test('the preset of a group colors its conversation', async ({
  admin,
  group,
  openSettingsPage,
}) => {
  const page = await openSettingsPage(admin);

  await getButton(page, 'Chat wallpaper').click();
  await page.getByRole('button', { name: group.name }).click();
  const save = page.waitForResponse('**/membership');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await save;

  await page.reload();
  await page.getByRole('button', { name: group.name }).click();
  await expect(page.getByTestId('wallpaper')).toHaveCSS('background-color', 'rgb(217, 239, 226)');
});

test('a default photo appears in a conversation after a relaunch', async ({
  admin,
  group,
  openSettingsPage,
}) => {
  const page = await openSettingsPage(admin);

  await chooseWallpaperPhoto(page, getSeedAssetPath('lake.jpg'));

  await page.reload();
  await page.getByRole('button', { name: group.name }).click();
  await expect(page.getByTestId('wallpaper').locator('img')).toBeAttached();
});

test('signing out another device returns it to Welcome', async ({
  server,
  admin,
  openApp,
  openSettingsPage,
}) => {
  const device = { platform: 'ios', label: 'iPad Air' } as const;
  const tabletPage = await openApp(await Person.signIn(server, admin.contact, { device }));
  const page = await openSettingsPage(admin);

  await page.getByRole('button', { name: /^My devices/ }).click();
  await getButton(page, 'Sign out iPad Air').click();
  await getButton(page, 'Sign out device').click();

  await expect(page.getByText('You aren’t signed in anywhere else.')).toBeVisible();
  await expect(tabletPage.getByText('This phone was signed out')).toBeVisible();
});

test('the e-mail reminder is sent once it is turned on', async ({
  server,
  admin,
  theo,
  group,
  openSettingsPage,
}) => {
  const page = await openSettingsPage(theo, { os: 'ios' });

  const save = page.waitForResponse(response => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'E-mail reminder' }).click();
  await save;
  await admin.sendText(group, 'Dinner at eight');
  await server.advanceClock(61 * 60);

  expect((await server.readInbox(theo.contact)).at(-1)?.body.trim()).toBe('New activity');
});

test('a sign-out made offline ends the session after reconnecting', async ({
  admin,
  openSettingsPage,
}) => {
  const page = await openSettingsPage(admin);
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await admin.http.get('/me', { validateStatus: null })).status)
    .toBe(401);
});
