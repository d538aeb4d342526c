import { OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { createSocketPushGateway } from './socketPushGateway';

const FAMILY_NOTIFICATION = {
  body: 'New activity',
  channelName: 'New activity',
  groupId: 'family',
};

let app: ServicesHarness;
setUpHarness(harness => (app = harness));

async function getTray() {
  await advanceClock();
  return app.platform.notifications.displayed;
}

describe('with the socket gateway, in the background', () => {
  beforeEach(async () => {
    app.platform.createPushGateway = createSocketPushGateway;
    app.server.postMessage('family', 'earlier');
    await app.signIn();
    app.platform.lifecycle.setForeground(false);
  });

  test('shows "New activity" for a message from another member', async () => {
    app.server.postMessage('family', 'the secret');

    expect(await getTray()).toEqual([FAMILY_NOTIFICATION]);
  });

  test('shows it for a message missed during a reconnect', async () => {
    app.transport.closeSocket();
    app.server.postMessage('family', 'missed');

    await advanceClock(2000);

    expect(await getTray()).toEqual([FAMILY_NOTIFICATION]);
  });

  test.each([
    ['an own message', () => app.server.postMessage('family', 'mine', { senderId: OWN_USER_ID })],
    ['a reaction', () => app.server.setReaction('family-message-1', '👍')],
    ['an edit', () => app.server.editMessage('family-message-1', 'edited')],
    ['a reconnect without new messages', () => app.transport.closeSocket()],
    ['a relaunch with unread messages', () => app.relaunch()],
  ])('shows nothing for %s', async (_name, act) => {
    await act();
    await advanceClock(2000);

    expect(await getTray()).toEqual([]);
  });

  test('shows nothing for a muted group', async () => {
    await app.services.sync.updateMembership('family', { mute: 'always' });

    app.server.postMessage('family', 'hello');

    expect(await getTray()).toEqual([]);
  });

  test('shows nothing after a return to the foreground', async () => {
    app.platform.lifecycle.setForeground(true);

    app.server.postMessage('family', 'hello');

    expect(await getTray()).toEqual([]);
  });

  test('cancels the notification when the group is read on another device', async () => {
    const message = app.server.postMessage('family', 'hello');
    await advanceClock();

    app.server.setReadMarker(message.id);

    expect(await getTray()).toEqual([]);
  });
});

describe('with another gateway', () => {
  test('registers the device', async () => {
    await app.signIn();

    expect(app.platform.pushGateway.registeredDeviceIds).toEqual(['device-1']);
  });

  test('ignores a wake while signed out', async () => {
    await app.launch();
    app.platform.lifecycle.setForeground(false);

    app.platform.pushGateway.triggerWake({ groupId: 'family' });

    expect(await getTray()).toEqual([]);
  });
});

describe('permission', () => {
  test('is requested when the first group appears', async () => {
    app.server.leaveGroup('family');
    await app.signIn();
    expect(app.platform.notifications.permission).toBe('undetermined');

    app.server.joinGroup('family');
    await advanceClock();

    expect(app.platform.notifications.permission).toBe('granted');
  });

  test('is not requested again after a dismissed prompt', async () => {
    await app.signIn();
    app.platform.notifications.permission = 'undetermined';

    await app.relaunch();

    expect(app.platform.notifications.permission).toBe('undetermined');
  });
});

describe('background delivery', () => {
  test('runs from sign-in until sign-out', async () => {
    await app.signIn();
    expect(app.platform.backgroundDelivery.notice?.channelName).toBe('Background connection');

    await app.services.session.signOut();

    expect(app.platform.backgroundDelivery.notice).toBeNull();
  });

  test('starts only once a denied permission is granted in the system settings', async () => {
    const { backgroundDelivery, lifecycle, notifications } = app.platform;
    notifications.permission = 'denied';
    await app.signIn();
    expect(backgroundDelivery.notice).toBeNull();

    lifecycle.setForeground(false);
    notifications.permission = 'granted';
    lifecycle.setForeground(true);
    await advanceClock();

    expect(backgroundDelivery.notice?.channelName).toBe('Background connection');
  });
});
