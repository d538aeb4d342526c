import type { Page } from '@playwright/test';

import { expect, type Person, test } from './support';
import { enterReceivedCode, openSettings, requestSignInCode } from './support/account';
import { getButton } from './support/controls';

const sharedLocation = { locationConsent: true, lastApproxLat: 45.5, lastApproxLon: -122.7 };
const noLocation = { locationConsent: false, lastApproxLat: null, lastApproxLon: null };

async function readNewestDevice(person: Person) {
  const { devices } = (await person.http.get('/devices')).data;
  return devices.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0];
}

function setPortlandCoordinates(page: Page) {
  const coordinates = { latitude: 45.5231, longitude: -122.6765 };
  return page.evaluate(value => (window.platform.location.coordinates = value), coordinates);
}

function denyLocationPermission(page: Page) {
  return page.evaluate(() => (window.platform.location.grantsOnRequest = false));
}

function getLocationSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Approximate location' });
}

test.describe('Location Consent', () => {
  let page: Page;

  test.beforeEach(async ({ admin, server, openApp }) => {
    page = await openApp();
    await requestSignInCode(page, admin.contact);
    await enterReceivedCode(page, server, admin.contact);
  });

  test('Allow stores rounded coordinates', async ({ admin }) => {
    await setPortlandCoordinates(page);
    await getButton(page, 'Allow').click();

    await expect.poll(() => readNewestDevice(admin)).toMatchObject(sharedLocation);
  });

  test('a denied permission leads to Chats and stores no location', async ({ admin }) => {
    await denyLocationPermission(page);
    const report = page.waitForResponse('**/devices/location');
    await getButton(page, 'Allow').click();
    await report;

    await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
    expect(await readNewestDevice(admin)).toMatchObject(noLocation);
  });

  test('is not shown again after a relaunch', async () => {
    const report = page.waitForResponse('**/devices/location');
    await getButton(page, 'Skip').click();
    await report;
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
  });
});

test('turning the setting off erases the stored coordinates', async ({ admin, openApp }) => {
  const page = await openApp(admin);
  await setPortlandCoordinates(page);
  await openSettings(page);
  await getLocationSwitch(page).click();
  await expect.poll(() => readNewestDevice(admin)).toMatchObject(sharedLocation);

  await getLocationSwitch(page).click();

  await expect.poll(() => readNewestDevice(admin)).toMatchObject(noLocation);
});

test('a denial in Settings links to the system settings', async ({ admin, openApp }) => {
  const page = await openApp(admin);
  await denyLocationPermission(page);
  await openSettings(page);

  await getLocationSwitch(page).click();
  await getButton(page, 'Open system settings').click();

  expect(await page.evaluate(() => window.platform.links.systemSettingsOpenCount)).toBe(1);
  await expect(getLocationSwitch(page)).not.toBeChecked();
});
