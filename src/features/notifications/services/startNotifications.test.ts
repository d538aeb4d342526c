import { OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { createSocketPushGateway } from './socketPushGateway';

const FAMILY_NOTIFICATION = {
  body: 'New activity',
  channelName: 'New activity',
  groupId: 'family',
};

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function getTray() {
  await advanceClock();
  return harness.platform.notifications.displayed;
}

describe('with the socket gateway, in the background', () => {
  beforeEach(async () => {
    harness.platform.createPushGateway = createSocketPushGateway;
    harness.server.postMessage('family', 'earlier');
    await harness.signIn();
    harness.platform.lifecycle.setForeground(false);
  });

  test('shows "New activity" for a message from another member', async () => {
    harness.server.postMessage('family', 'the secret');

    expect(await getTray()).toEqual([FAMILY_NOTIFICATION]);
  });

  test('shows it for a message missed during a reconnect', async () => {
    harness.transport.closeSocket();
    harness.server.postMessage('family', 'missed');

    await advanceClock(2000);

    expect(await getTray()).toEqual([FAMILY_NOTIFICATION]);
  });

  test.each([
    [
      'an own message',
      () => harness.server.postMessage('family', 'mine', { senderId: OWN_USER_ID }),
    ],
    ['a reaction', () => harness.server.setReaction('family-message-1', '👍')],
    ['an edit', () => harness.server.editMessage('family-message-1', 'edited')],
    ['a reconnect without new messages', () => harness.transport.closeSocket()],
    ['a relaunch with unread messages', () => harness.relaunch()],
  ])('shows nothing for %s', async (_name, act) => {
    await act();
    await advanceClock(2000);

    expect(await getTray()).toEqual([]);
  });

  test('shows nothing for a muted group', async () => {
    await harness.services.sync.updateMembership('family', { mute: 'always' });

    harness.server.postMessage('family', 'hello');

    expect(await getTray()).toEqual([]);
  });

  test('shows nothing after a return to the foreground', async () => {
    harness.platform.lifecycle.setForeground(true);

    harness.server.postMessage('family', 'hello');

    expect(await getTray()).toEqual([]);
  });

  test('cancels the notification when the group is read on another device', async () => {
    const message = harness.server.postMessage('family', 'hello');
    await advanceClock();

    harness.server.setReadMarker(message.id);

    expect(await getTray()).toEqual([]);
  });
});

describe('with another gateway', () => {
  test('registers the device', async () => {
    await harness.signIn();

    expect(harness.platform.pushGateway.registeredDeviceIds).toEqual(['device-1']);
  });

  test('ignores a wake while signed out', async () => {
    await harness.launch();
    harness.platform.lifecycle.setForeground(false);

    harness.platform.pushGateway.triggerWake({ groupId: 'family' });

    expect(await getTray()).toEqual([]);
  });
});

describe('permission', () => {
  test('is requested when the first group appears', async () => {
    harness.server.leaveGroup('family');
    await harness.signIn();
    expect(harness.platform.notifications.permission).toBe('undetermined');

    harness.server.joinGroup('family');
    await advanceClock();

    expect(harness.platform.notifications.permission).toBe('granted');
  });

  test('is not requested again after a dismissed prompt', async () => {
    await harness.signIn();
    harness.platform.notifications.permission = 'undetermined';

    await harness.relaunch();

    expect(harness.platform.notifications.permission).toBe('undetermined');
  });
});

describe('background delivery', () => {
  test('runs from sign-in until sign-out', async () => {
    await harness.signIn();
    expect(harness.platform.backgroundDelivery.notice?.channelName).toBe('Background connection');

    await harness.services.session.signOut();

    expect(harness.platform.backgroundDelivery.notice).toBeNull();
  });

  test('starts only once a denied permission is granted in the system settings', async () => {
    const { backgroundDelivery, lifecycle, notifications } = harness.platform;
    notifications.permission = 'denied';
    await harness.signIn();
    expect(backgroundDelivery.notice).toBeNull();

    lifecycle.setForeground(false);
    notifications.permission = 'granted';
    lifecycle.setForeground(true);
    await advanceClock();

    expect(backgroundDelivery.notice?.channelName).toBe('Background connection');
  });
});
