import { expect, getSeedAssetPath, Person, test } from './support';
import { chooseWallpaperPhoto, getButton, openSettings } from './support/account';

test('a new display name reaches another member at once', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  await rosa.sendText(await admin.createGroup('Family', [rosa]), 'Hello');
  const adminPage = await openApp(admin);
  const page = await openApp(rosa);
  await openSettings(page);

  await getButton(page, 'Rosa, change your name').click();
  await page.getByLabel('Display name').fill(' Abuela ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Abuela, change your name')).toBeVisible();
  await expect(adminPage.getByRole('button', { name: /Abuela: Hello/ })).toBeVisible();
});

test('the chosen theme applies at once and after a relaunch', async ({ admin, openApp }) => {
  const page = await openApp(admin);
  const darkText = 'rgb(222, 224, 255)';
  await openSettings(page);

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', darkText);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Chats' })).toHaveCSS('color', darkText);
});

test('the preset of a group colors its conversation', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openSettings(page);

  await getButton(page, 'Chat wallpaper').click();
  await page.getByRole('button', { name: /^Family/ }).click();
  const save = page.waitForResponse('**/membership');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await save;

  await page.reload();
  await page.getByRole('button', { name: /^Family/ }).click();
  await expect(page.getByTestId('wallpaper')).toHaveCSS('background-color', 'rgb(217, 239, 226)');
});

test('a default photo appears in a conversation after a relaunch', async ({ admin, openApp }) => {
  await admin.createGroup('Family');
  const page = await openApp(admin);
  await openSettings(page);

  await chooseWallpaperPhoto(page, getSeedAssetPath('lake.jpg'));

  await page.reload();
  await page.getByRole('button', { name: /^Family/ }).click();
  await expect(page.getByTestId('wallpaper').locator('img')).toBeAttached();
});

test('signing out another device returns it to Welcome', async ({ admin, server, openApp }) => {
  const device = { platform: 'ios', label: 'iPad Air' } as const;
  const tabletPage = await openApp(await Person.signIn(server, admin.contact, { device }));
  const page = await openApp(admin);
  await openSettings(page);

  await page.getByRole('button', { name: /^My devices/ }).click();
  await getButton(page, 'Sign out iPad Air').click();
  await getButton(page, 'Sign out device').click();

  await expect(page.getByText('You aren’t signed in anywhere else.')).toBeVisible();
  await expect(tabletPage.getByText('This phone was signed out')).toBeVisible();
});

test('the e-mail reminder is sent once it is turned on', async ({
  admin,
  server,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Family', [rosa]);
  const page = await openApp(rosa, { os: 'ios' });
  await openSettings(page);

  const save = page.waitForResponse(response => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'E-mail reminder' }).click();
  await save;
  await admin.sendText(group, 'Dinner at eight');
  await server.advanceClock(61 * 60);

  expect((await server.readInbox(rosa.contact)).at(-1)?.body.trim()).toBe('New activity');
});

test('a sign-out made offline ends the session after reconnecting', async ({ admin, openApp }) => {
  const page = await openApp(admin);
  await openSettings(page);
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
