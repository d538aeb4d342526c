import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { enterText, pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import * as bubbleAccessibility from '../hooks/useBubbleAccessibility';

/** Longer than the list's minimum view time and the read marker's delay. */
const READ_DELAY_MS = 3000;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openChat() {
  await harness.signIn();
  await renderApp(harness);
  await pressControl(/^family/);
}

async function runAccessibilityAction(bubbleLabel: RegExp, actionName: string) {
  const event = { nativeEvent: { actionName } };
  await settleApp(() =>
    fireEvent(screen.getByLabelText(bubbleLabel), 'accessibilityAction', event),
  );
}

describe('with a full window of 500 messages', () => {
  /** Opens the chat, and returns a function that lists the texts of the rows rendered since. */
  async function openLongChat() {
    const lastMessage = harness.server.postNumberedMessages('family', 500).at(-1)!;
    harness.server.setReadMarker(lastMessage.id);
    await openChat();
    await settleApp(undefined, READ_DELAY_MS);
    const messages = harness.server.listMessages('family').slice(0, -50);
    const olderPage = { status: 200, data: { messages, revision: 500, hasMore: false } };
    harness.server.interceptRequest = ({ params }) =>
      params.beforeSequence ? olderPage : undefined;
    await settleApp(() => void harness.services.sync.getConversation('family').loadOlder());
    await settleApp(undefined, READ_DELAY_MS);
    expect(harness.getDisplayedTexts()).toHaveLength(500);
    // Every render of a row calls this hook once.
    const hook = jest.spyOn(bubbleAccessibility, 'useBubbleAccessibility').mockClear();
    return () => hook.mock.calls.map(([row]) => row.content.text);
  }

  test('an incoming message renders only its own row', async () => {
    const listRenderedTexts = await openLongChat();

    await settleApp(() => harness.server.postMessage('family', 'new'), READ_DELAY_MS);

    expect(listRenderedTexts()).toEqual(['new']);
  });

  test('a keystroke renders no row', async () => {
    const listRenderedTexts = await openLongChat();

    await enterText('Message', 'a');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a');
    expect(listRenderedTexts()).toEqual([]);
  });

  test('fewer than 40 rows are mounted', async () => {
    await openLongChat();

    expect(screen.getAllByLabelText(/^Omar, \d+,/).length).toBeLessThan(40);
  });
});

describe('the read marker', () => {
  function getReadSequence() {
    return harness.server.getGroup('family').membership.lastReadSequence;
  }

  async function receiveInBackground() {
    await openChat();
    await settleApp(() => harness.platform.lifecycle.setForeground(false));
    await settleApp(() => harness.server.postMessage('family', 'Hello'), READ_DELAY_MS);
    await settleApp(undefined, READ_DELAY_MS);
    expect(screen.getByLabelText(/^Omar, Hello/)).toBeOnTheScreen();
  }

  test('stays while the app is in the background', async () => {
    await receiveInBackground();

    expect(getReadSequence()).toBe(0);
  });

  test('moves to the visible message when the app returns to the foreground', async () => {
    await receiveInBackground();

    await settleApp(() => harness.platform.lifecycle.setForeground(true), READ_DELAY_MS);

    expect(getReadSequence()).toBe(1);
  });
});

describe('accessibility actions', () => {
  beforeEach(async () => {
    harness.server.postMessage('family', 'Map: https://example.org/lake');
    await openChat();
  });

  test('Reply quotes the message in the composer', async () => {
    await runAccessibilityAction(/^Omar, Map/, 'Reply');

    expect(screen.getByText('Replying to Omar')).toBeOnTheScreen();
  });

  test('a reaction shows before the server answers', async () => {
    harness.transport.holdPackets('PUT /messages/family-message-1/reaction');

    await runAccessibilityAction(/^Omar, Map/, 'React with 🙏');

    expect(screen.getByRole('button', { name: 'Reactions: 🙏 1' })).toBeOnTheScreen();
  });

  test('a link opens', async () => {
    const openUrl = jest.spyOn(harness.platform.links, 'openUrl');

    await runAccessibilityAction(/^Omar, Map/, 'Open https://example.org/lake');

    expect(openUrl.mock.calls).toEqual([['https://example.org/lake']]);
  });
});

test('Copy keeps the line breaks of the text', async () => {
  harness.server.postMessage('family', 'flour\neggs');
  await openChat();
  await runAccessibilityAction(/^Omar, flour/, 'Message actions');

  await pressControl('Copy');

  expect(harness.platform.clipboard.text).toBe('flour\neggs');
});

test('a refused edit keeps its text in the composer and says why', async () => {
  harness.server.postMessage('family', 'Lunch at 1', { senderId: OWN_USER_ID });
  harness.server.interceptRequest = ({ path }) =>
    path.startsWith('/messages/') ? createErrorResponse(403, 'edit_window_closed') : undefined;
  await openChat();
  await runAccessibilityAction(/^You, Lunch at 1/, 'Message actions');
  await pressControl('Edit');
  await enterText('Message', 'Lunch at 2');

  await pressControl('Save edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Lunch at 2');
  expect(screen.getByText('Messages can only be edited for 24 hours.')).toBeOnTheScreen();
});

test('the deletion of a message that is being edited removes its text from the composer', async () => {
  const message = harness.server.postMessage('family', 'Lunch at 1', { senderId: OWN_USER_ID });
  await openChat();
  await runAccessibilityAction(/^You, Lunch at 1/, 'Message actions');
  await pressControl('Edit');

  await settleApp(() => harness.server.deleteMessage(message.id));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('sending removes the unread divider', async () => {
  harness.server.postNumberedMessages('family', 2);
  await openChat();
  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();

  await enterText('Message', 'Count me in');
  await pressControl('Send');

  expect(screen.queryByText('2 unread messages')).toBeNull();
});

test('text of only whitespace cannot be sent', async () => {
  await openChat();

  await enterText('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('a message that was offline for 10 minutes', () => {
  beforeEach(async () => {
    await openChat();
    await settleApp(() => harness.setOnline(false));
    await enterText('Message', 'Who has the key?');
    await pressControl('Send');
    await settleApp(undefined, 10 * 60 * 1000);
    await settleApp(() => harness.setOnline(true));
  });

  test('is sent by a tap', async () => {
    await pressControl('Not sent. Tap to retry');

    expect(screen.getByLabelText(/^You, Who has the key\?, .*, Sent$/)).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    await pressControl('Discard');
    await pressControl('Discard message');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});
