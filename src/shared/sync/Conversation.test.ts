import { OTHER_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openWithHistory(messageCount: number) {
  harness.server.postNumberedMessages('family', messageCount);
  await harness.signIn();
  return harness.openConversation();
}

function getDisplayedRange() {
  const texts = harness.getDisplayedTexts();
  return { first: texts[0], last: texts.at(-1), count: texts.length };
}

test('is ready and empty in a group without messages', async () => {
  const conversation = await openWithHistory(0);

  expect(conversation.store.getState()).toMatchObject({ status: 'ready', hasOlder: false });
});

test('opens offline on the newest cached page only', async () => {
  await harness.signIn();
  harness.server.postNumberedMessages('family', 200);
  await advanceClock();
  await harness.setOnline(false);
  await harness.relaunch();

  await harness.openConversation();

  expect(getDisplayedRange()).toEqual({ first: '151', last: '200', count: 50 });
});

test('recovers from a failed first page on reconnect', async () => {
  const responses = harness.transport.holdPackets('GET /groups/family/messages');
  const conversation = await openWithHistory(3);
  responses.forEach(response => response.fail());
  await harness.setOnline(false);
  expect(conversation.store.getState().status).toBe('error');
  harness.transport.stopHoldingPackets();

  await harness.setOnline(true);

  expect(harness.getDisplayedTexts()).toEqual(['1', '2', '3']);
});

test('loads older pages until the first message', async () => {
  const conversation = await openWithHistory(120);

  await conversation.loadOlder();
  await conversation.loadOlder();

  expect(getDisplayedRange()).toEqual({ first: '1', last: '120', count: 120 });
  expect(conversation.store.getState().hasOlder).toBe(false);
});

test('keeps its messages and reports the error when an older page fails', async () => {
  const conversation = await openWithHistory(120);
  await harness.setOnline(false);

  await conversation.loadOlder();

  expect(conversation.store.getState()).toMatchObject({ status: 'ready', hasPageError: true });
});

test('applies a deletion that overtook a history page', async () => {
  const conversation = await openWithHistory(60);
  const responses = harness.transport.holdPackets('GET /groups/family/messages');
  void conversation.loadOlder();
  await advanceClock();
  harness.server.deleteMessage('family-message-1');
  await advanceClock();

  responses[0].deliver();
  await advanceClock();

  expect(harness.getDisplayedTexts().slice(0, 2)).toEqual([null, '2']);
});

test('replaces no message object when a new message arrives', async () => {
  const conversation = await openWithHistory(50);
  const previousMessages = conversation.store.getState().messages;

  harness.server.postMessage('family', 'new');
  await advanceClock();

  const { messages } = conversation.store.getState();
  const newObjects = messages.filter(message => !previousMessages.includes(message));
  expect(newObjects.map(({ text }) => text)).toEqual(['new']);
});

test('shows the new name of a renamed sender', async () => {
  const conversation = await openWithHistory(1);
  harness.services.sync.members.watchGroup('family');
  await advanceClock();

  harness.server.displayNames[OTHER_USER_ID] = 'Uncle Omar';
  harness.transport.sendToApp({ type: 'user.changed', data: { userId: OTHER_USER_ID } });
  await advanceClock();

  expect(conversation.store.getState().messages[0].senderName).toBe('Uncle Omar');
});

describe('while no screen shows it', () => {
  async function preloadWithHistory(messageCount: number) {
    harness.server.postNumberedMessages('family', messageCount);
    await harness.signIn();
    const conversation = harness.services.sync.getConversation('family');
    conversation.preload();
    await advanceClock();
    return conversation;
  }

  test('holds the newest cached page after a preload', async () => {
    await preloadWithHistory(120);

    expect(getDisplayedRange()).toEqual({ first: '71', last: '120', count: 50 });
  });

  test('holds the first history page when it arrives after the preload', async () => {
    const responses = harness.transport.holdPackets('GET /groups/family/messages');
    await preloadWithHistory(120);

    responses.forEach(response => response.deliver());
    await advanceClock();

    expect(getDisplayedRange()).toEqual({ first: '71', last: '120', count: 50 });
  });

  test('holds only the newest page after a long catch-up', async () => {
    await preloadWithHistory(0);
    await harness.setOnline(false);
    harness.server.postNumberedMessages('family', 600);

    await harness.setOnline(true);

    expect(getDisplayedRange()).toEqual({ first: '551', last: '600', count: 50 });
  });

  test('drops the older pages that the screen loaded', async () => {
    const conversation = await preloadWithHistory(120);
    const close = conversation.open();
    await conversation.loadOlder();

    close();

    expect(getDisplayedRange()).toEqual({ first: '71', last: '120', count: 50 });
  });

  test('returns from a distant page to the newest', async () => {
    const conversation = await preloadWithHistory(600);
    const close = conversation.open();
    await conversation.loadAround(30);

    close();
    await advanceClock();

    expect(getDisplayedRange()).toEqual({ first: '551', last: '600', count: 50 });
  });

  test('holds nothing after a sign-out', async () => {
    await preloadWithHistory(10);

    await harness.services.session.signOut();

    expect(harness.getDisplayedTexts()).toEqual([]);
  });
});

describe('loadAround', () => {
  test('extends the window to a nearby message', async () => {
    const conversation = await openWithHistory(300);

    await conversation.loadAround(180);

    expect(getDisplayedRange()).toEqual({ first: '151', last: '300', count: 150 });
  });

  test('detaches the window around a distant message', async () => {
    const conversation = await openWithHistory(1000);

    await conversation.loadAround(100);

    expect(getDisplayedRange()).toEqual({ first: '75', last: '124', count: 50 });
    expect(conversation.store.getState().hasNewer).toBe(true);
  });

  test('resolves to false and keeps the window when the message is not cached offline', async () => {
    const conversation = await openWithHistory(1000);
    await harness.setOnline(false);

    const isLoaded = await conversation.loadAround(100);

    expect(isLoaded).toBe(false);
    expect(getDisplayedRange()).toEqual({ first: '951', last: '1000', count: 50 });
  });

  test('reaches its target when the group list refreshes while the chat is opening', async () => {
    harness.server.postNumberedMessages('family', 1000);
    await harness.signIn();
    const conversation = harness.services.sync.getConversation('family');
    const responses = harness.transport.holdPackets('GET /groups/family/messages');
    conversation.open();
    const isLoaded = conversation.loadAround(100);
    await advanceClock();

    await harness.services.sync.refreshGroups();
    responses[0].deliver();

    expect(await isLoaded).toBe(true);
  });

  test('applies edits to a detached window, but appends no new message', async () => {
    const conversation = await openWithHistory(1000);
    await conversation.loadAround(100);

    harness.server.editMessage('family-message-124', 'edited');
    harness.server.postMessage('family', 'new');
    await advanceClock();

    expect(getDisplayedRange()).toEqual({ first: '75', last: 'edited', count: 50 });
  });

  test('follows new messages again after loading every newer page', async () => {
    const conversation = await openWithHistory(400);
    await conversation.loadAround(100);
    while (conversation.store.getState().hasNewer) await conversation.loadNewer();

    harness.server.postMessage('family', 'new');
    await advanceClock();

    expect(getDisplayedRange()).toEqual({ first: '75', last: 'new', count: 327 });
  });

  test('returns to the newest page', async () => {
    const conversation = await openWithHistory(1000);
    await conversation.loadAround(100);

    await conversation.loadLatest();

    expect(getDisplayedRange()).toEqual({ first: '951', last: '1000', count: 50 });
  });
});

describe('a full window of 500 messages', () => {
  async function openFullWindow() {
    const conversation = await openWithHistory(700);
    for (let pageCount = 1; pageCount < 10; pageCount++) await conversation.loadOlder();
    return conversation;
  }

  test('drops its newest messages when an older page loads', async () => {
    const conversation = await openFullWindow();

    await conversation.loadOlder();

    expect(getDisplayedRange()).toEqual({ first: '151', last: '450', count: 300 });
    expect(conversation.store.getState().hasNewer).toBe(true);
  });

  test('drops its oldest messages on the way back to the newest', async () => {
    const conversation = await openFullWindow();
    await conversation.loadOlder();

    while (conversation.store.getState().hasNewer) await conversation.loadNewer();

    expect(getDisplayedRange()).toEqual({ first: '401', last: '700', count: 300 });
  });

  test('leaves no gap when both ends load at once', async () => {
    const conversation = await openFullWindow();
    for (let pageCount = 0; pageCount < 2; pageCount++) await conversation.loadOlder();
    for (let pageCount = 0; pageCount < 3; pageCount++) await conversation.loadNewer();

    await Promise.all([conversation.loadOlder(), conversation.loadNewer()]);

    expect(getDisplayedRange()).toEqual({ first: '301', last: '650', count: 350 });
  });

  test('appends a live message', async () => {
    await openFullWindow();

    harness.server.postMessage('family', 'new');
    await advanceClock();

    expect(getDisplayedRange()).toEqual({ first: '201', last: 'new', count: 501 });
  });
});
