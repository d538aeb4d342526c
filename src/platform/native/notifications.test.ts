import { setOperatingSystem } from '@test-utils/nativeLibraries';

import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createBackgroundDelivery } from './backgroundDelivery';
import { createLocalNotifications } from './notifications';

const ACTIVITY = { body: 'New activity', channelName: 'Messages', groupId: 'family' };
const NOTICE = { body: 'Connected', channelName: 'Connection' };

const getLastDisplayed = () => notifee.displayNotification.mock.lastCall[0];

describe('permission', () => {
  test.each([
    ['android', 33, AuthorizationStatus.DENIED, 'undetermined'],
    ['android', 32, AuthorizationStatus.DENIED, 'denied'],
    ['android', 33, AuthorizationStatus.AUTHORIZED, 'granted'],
    ['ios', 26, AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    ['ios', 26, AuthorizationStatus.DENIED, 'denied'],
  ])('%s %d with status %d is %s', async (name, version, authorizationStatus, expected) => {
    setOperatingSystem(name, version);
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

    expect(await createLocalNotifications().getPermission()).toBe(expected);
  });

  test("is denied once Android's prompt was declined", async () => {
    expect(await createLocalNotifications().requestPermission()).toBe('denied');
  });

  test('is denied while the activity channel is blocked', async () => {
    const authorizationStatus = AuthorizationStatus.AUTHORIZED;
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createLocalNotifications().getPermission()).toBe('denied');
  });
});

describe('activity', () => {
  async function showAndSubscribe() {
    const notifications = createLocalNotifications();
    await notifications.showNotification(ACTIVITY);
    const handler = jest.fn();
    notifications.onTap(handler);
    return { notifications, handler };
  }

  const emitEvent = (register, type) =>
    register.mock.lastCall[0]({ type, detail: { notification: getLastDisplayed() } });

  test('shows only the body, once per group, and opens the app on a tap', async () => {
    await createLocalNotifications().showNotification(ACTIVITY);

    expect(getLastDisplayed()).toMatchObject({
      id: 'family',
      body: 'New activity',
      android: { channelId: 'activity', pressAction: { id: 'default' } },
    });
    expect(getLastDisplayed()).not.toHaveProperty('title');
  });

  test('reports the launching tap once, although it also arrives as an event', async () => {
    notifee.getInitialNotification.mockImplementationOnce(async () => ({
      notification: getLastDisplayed(),
    }));
    const { handler } = await showAndSubscribe();
    expect(handler.mock.calls).toEqual([['family']]);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(handler.mock.calls).toEqual([['family']]);
  });

  test('reports taps on two notifications of one group', async () => {
    const { notifications, handler } = await showAndSubscribe();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    await notifications.showNotification(ACTIVITY);

    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    expect(handler.mock.calls).toEqual([['family'], ['family']]);
  });

  test('ignores a dismissal', async () => {
    const { handler } = await showAndSubscribe();

    await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('background delivery', () => {
  test('starts an ongoing foreground service', async () => {
    await createBackgroundDelivery().startService(NOTICE);

    expect(getLastDisplayed()).toMatchObject({
      body: 'Connected',
      android: { asForegroundService: true, ongoing: true, autoCancel: false },
    });
  });

  test('a stop waits for the start before it', async () => {
    const delivery = createBackgroundDelivery();

    await Promise.all([delivery.startService(NOTICE), delivery.stopService()]);

    expect(notifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
      notifee.displayNotification.mock.invocationCallOrder[0],
    );
  });
});
