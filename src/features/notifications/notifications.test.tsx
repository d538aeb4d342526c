import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openSettings() {
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Settings', 'tab');
}

describe('a tap', () => {
  test('opens its group from a cold start', async () => {
    await harness.signIn();
    harness.kill();
    harness.platform.notifications.tapNotification('family');

    await renderApp(harness);

    expect(screen.getByRole('button', { name: 'family, group info' })).toBeOnTheScreen();
  });

  test('stays on Chats when its group was removed', async () => {
    await harness.signIn();
    await renderApp(harness);

    await settleApp(() => harness.platform.notifications.tapNotification('deleted-group'));

    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('leads to the system settings when the permission is denied', async () => {
    harness.platform.notifications.permission = 'denied';
    await openSettings();

    await pressControl(/Notifications are off/);

    expect(harness.platform.links.systemSettingsOpenCount).toBe(1);
  });

  test('leads to the battery settings when they restrict the app', async () => {
    harness.platform.backgroundDelivery.hasBatteryRestriction = true;
    await openSettings();

    await pressControl(/Battery saving may delay them/);

    expect(harness.platform.backgroundDelivery.batterySettingsOpenCount).toBe(1);
  });

  test('asks for the permission before the user has a group', async () => {
    harness.server.leaveGroup('family');
    await openSettings();

    await pressControl(/Turn on notifications/);

    expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
  });

  test('states the limit of a phone without background delivery', async () => {
    harness.platform.backgroundDelivery = null;

    await openSettings();

    expect(screen.getByText('Limited on iPhone')).toBeOnTheScreen();
  });
});
