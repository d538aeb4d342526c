import { LegendList } from '@legendapp/list/react-native';
import { screen } from '@testing-library/react-native';

import { createErrorResponse, OTHER_USER_ID, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openChats() {
  await harness.signIn();
  await renderApp(harness);
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

test('a new message updates the preview and the unread count', async () => {
  await openChats();
  await settleApp(() => harness.server.postMessage('family', 'Bread is ready'));

  expect(getRow(/^family, 1 unread, Omar: Bread is ready/)).toBeVisible();
});

test('an own message is prefixed with "You"', async () => {
  harness.server.postMessage('family', 'On my way', { senderId: OWN_USER_ID });
  await openChats();

  expect(getRow(/^family, You: On my way/)).toBeVisible();
});

test('a deleted newest message reads "Message deleted" after a relaunch', async () => {
  const message = harness.server.postMessage('family', 'Oops');
  await harness.signIn();
  harness.server.deleteMessage(message.id);
  await harness.relaunch();
  await renderApp(harness);

  expect(getRow(/^family, Message deleted/)).toBeVisible();
});

test('a draft replaces the preview', async () => {
  await openChats();
  await settleApp(() => harness.services.drafts.updateDraft('family', { text: 'See you' }));

  expect(getRow(/^family, Draft: See you/)).toBeVisible();
});

test('a message queued offline is shown as sending, below the banner', async () => {
  await openChats();
  await settleApp(() => harness.setOnline(false), 1000);
  await settleApp(() =>
    harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'flour' }),
  );

  expect(getRow(/^family, Sending: flour/)).toBeVisible();
  expect(screen.getByText('Offline – messages will send when reconnected')).toBeVisible();
});

test('a message queued offline moves its group to the top', async () => {
  harness.server.joinGroup('cousins');
  harness.server.postMessage('cousins', 'Hello');
  await openChats();
  await settleApp(() => harness.setOnline(false), 1000);
  await settleApp(() =>
    harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'flour' }),
  );

  expect(screen.UNSAFE_getByType(LegendList).props.data).toEqual(['family', 'cousins']);
});

test('a refused message is shown as not sent', async () => {
  harness.server.joinGroup('family', { postingAllowed: false });
  await openChats();
  await settleApp(() =>
    harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'flour' }),
  );

  expect(getRow(/^family, Not sent: flour/)).toBeVisible();
});

test('a typing member replaces the preview', async () => {
  await openChats();
  const data = { groupId: 'family', userId: OTHER_USER_ID, displayName: 'Omar' };
  await settleApp(() => harness.transport.sendToApp({ type: 'typing.started', data }));

  expect(getRow(/^family, Omar is typing…/)).toBeVisible();
});

test('a muted group is marked', async () => {
  await openChats();
  await settleApp(() => harness.services.sync.updateMembership('family', { mute: 'always' }));

  expect(getRow(/^family, muted/)).toBeVisible();
});

test('Retry loads the groups after a failed first load', async () => {
  harness.server.interceptRequest = ({ path }) =>
    path === '/groups' ? createErrorResponse(503, 'service_unavailable') : undefined;
  await openChats();
  harness.server.interceptRequest = () => undefined;
  await pressControl('Retry');

  expect(getRow(/^family, No messages yet/)).toBeVisible();
});
