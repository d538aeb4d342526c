import { createErrorResponse, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { toQuote } from './messageMerge';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

describe('messages', () => {
  test('shows 120 missed messages and one that arrives during the sync, once each', async () => {
    await harness.signIn();
    await harness.openConversation();
    await harness.setOnline(false);
    harness.server.postNumberedMessages('family', 120);
    const responses = harness.transport.holdPackets('GET /groups/family/changes');
    await harness.setOnline(true);

    harness.server.postMessage('family', '121');
    harness.transport.stopHoldingPackets();
    responses[0].deliver();
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual(
      Array.from({ length: 121 }, (_, index) => `${index + 1}`),
    );
  });

  test('reads the message behind a revision gap', async () => {
    await harness.signIn();
    await harness.openConversation();
    harness.transport.holdPackets('message.new');
    harness.server.postMessage('family', 'dropped');
    harness.transport.stopHoldingPackets();

    harness.server.postMessage('family', 'delivered');
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual(['dropped', 'delivered']);
  });

  test('shows no incoming message ahead of a revision gap', async () => {
    await harness.signIn();
    await harness.openConversation();
    harness.transport.holdPackets('message.new');
    harness.server.postMessage('family', 'dropped');
    harness.transport.holdPackets('GET /groups/family/changes');

    harness.server.postMessage('family', 'delivered');
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual([]);
  });

  test('makes no request for consecutive frames', async () => {
    await harness.signIn();
    harness.transport.requests.length = 0;

    harness.server.postNumberedMessages('family', 3);
    await advanceClock();

    expect(harness.transport.requests).toEqual([]);
  });

  test('ignores an older revision of a message', async () => {
    const original = harness.server.postMessage('family', 'at six');
    harness.server.editMessage(original.id, 'at seven');
    await harness.signIn();
    await harness.openConversation();

    harness.services.sync.applyMessage(original);
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual(['at seven']);
  });

  test('erases an old message that was deleted while the device was offline', async () => {
    const old = harness.server.postMessage('family', 'a month old');
    harness.server.postNumberedMessages('family', 10);
    await harness.signIn();
    await harness.setOnline(false);
    harness.server.deleteMessage(old.id);

    await harness.setOnline(true);

    const conversation = await harness.openConversation();
    expect(conversation.store.getState().messages[0].deletedAt).toBe('2027-03-09T12:00:00.000Z');
    expect(harness.getCacheContents()).not.toContain('a month old');
  });

  test('erases a deleted message outside the cached range from replies, drafts and the outbox', async () => {
    const quoted = harness.server.postMessage('family', 'the secret');
    harness.server.postNumberedMessages('family', 60);
    harness.server.postMessage('family', 'reply', { replyToId: quoted.id });
    await harness.signIn();
    harness.transport.holdPackets('message.send');
    harness.services.drafts.updateDraft('family', { text: 'about that', replyTo: toQuote(quoted) });
    harness.services.outbox.enqueueMessage({
      groupId: 'family',
      text: 'yes',
      replyTo: toQuote(quoted),
    });
    const conversation = await harness.openConversation();

    harness.server.deleteMessage(quoted.id);
    await advanceClock();

    const deletedQuote = { text: null, deletedAt: '2027-03-09T12:00:00.000Z' };
    expect(conversation.store.getState().messages.at(-1).replyTo).toMatchObject(deletedQuote);
    expect(harness.services.drafts.getDraft('family').replyTo).toMatchObject(deletedQuote);
    expect(harness.getCacheContents()).not.toContain('the secret');
  });

  test('erases a deleted message from the quote in the preview without a request', async () => {
    const quoted = harness.server.postMessage('family', 'the secret');
    harness.server.postMessage('family', 'reply', { replyToId: quoted.id });
    await harness.signIn();
    harness.transport.holdPackets('GET /groups');

    harness.server.deleteMessage(quoted.id);
    await advanceClock();

    expect(harness.getCacheContents()).not.toContain('the secret');
  });

  test('reports a deleted message to the clean-up listeners', async () => {
    const message = harness.server.postMessage('family', 'photo');
    await harness.signIn();
    const erasedIds = [];
    harness.services.events.messageErased.subscribe(({ id }) => erasedIds.push(id));

    harness.server.deleteMessage(message.id);
    await advanceClock();

    expect(erasedIds).toEqual(['family-message-1']);
  });

  test('shows and sends messages while the disk is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await harness.signIn();
    await harness.openConversation();
    harness.platform.cache.writeError = new Error('No space left on device');

    harness.server.postMessage('family', 'incoming');
    harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'outgoing' });
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual(['incoming', 'outgoing']);
    warn.mockRestore();
  });

  test('caches 5,000 missed messages, and displays the first 500 in one batch per page', async () => {
    await harness.signIn();
    const conversation = await harness.openConversation();
    await harness.setOnline(false);
    harness.server.postNumberedMessages('family', 5000);
    const messageLists = new Set();
    conversation.store.subscribe(({ messages }) => messages.length && messageLists.add(messages));

    await harness.setOnline(true);

    expect(harness.getDisplayedTexts()).toHaveLength(500);
    expect(harness.getDisplayedTexts()[0]).toBe('1');
    expect(messageLists.size).toBe(3);
    await harness.setOnline(false);
    await conversation.loadLatest();
    expect(harness.getDisplayedTexts().at(-1)).toBe('5000');
  });
});

describe('group list', () => {
  test('opens from the cache while offline', async () => {
    harness.server.postMessage('family', 'hello');
    await harness.signIn();
    await harness.setOnline(false);

    await harness.relaunch();

    expect(harness.services.sync.store.getState().status).toBe('ready');
    expect(harness.getGroup()).toMatchObject({ unreadCount: 1, lastMessage: { text: 'hello' } });
  });

  test('reports an error when the first load fails', async () => {
    harness.transport.setReachable(false);

    await harness.signIn();

    expect(harness.services.sync.store.getState().status).toBe('error');
  });

  test('moves the group of a new message to the top', async () => {
    harness.server.joinGroup('neighbours');
    await harness.signIn();

    harness.server.postMessage('neighbours', 'hello');
    await advanceClock();

    const groupIds = harness.services.sync.store.getState().groups.map(({ id }) => id);
    expect(groupIds).toEqual(['neighbours', 'family']);
  });

  test('counts neither own nor deleted messages as unread', async () => {
    await harness.signIn();

    const [first] = harness.server.postNumberedMessages('family', 3);
    harness.server.postMessage('family', 'mine', { senderId: OWN_USER_ID });
    harness.server.deleteMessage(first.id);
    await advanceClock();

    expect(harness.getGroup().unreadCount).toBe(2);
  });

  test('previews a deleted newest message as deleted after a relaunch', async () => {
    const newest = harness.server.postMessage('family', 'oops');
    await harness.signIn();
    harness.server.deleteMessage(newest.id);
    await advanceClock();
    await harness.setOnline(false);

    await harness.relaunch();

    expect(harness.getGroup().lastMessage).toMatchObject({
      text: null,
      deletedAt: '2027-03-09T12:00:00.000Z',
    });
  });

  test('erases the history, draft and outbox of a group that the user was removed from', async () => {
    harness.server.postMessage('family', 'history');
    await harness.signIn();
    await harness.setOnline(false);
    harness.services.drafts.updateDraft('family', { text: 'draft' });
    harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'queued' });
    harness.server.leaveGroup('family');

    await harness.setOnline(true);

    expect(harness.getCacheContents()).not.toMatch(/history|draft|queued/);
    expect(harness.platform.cache.entries.get('groups')).toBe('[]');
  });

  test('erases the draft of a group that the user left and rejoined while offline', async () => {
    await harness.signIn();
    harness.services.drafts.updateDraft('family', { text: 'draft' });
    await harness.setOnline(false);
    await advanceClock(1000);
    harness.server.joinGroup('family');

    await harness.setOnline(true);

    expect(harness.services.drafts.getDraft('family').text).toBe('');
  });

  test('keeps its cache when the server answers 500', async () => {
    await harness.signIn();
    harness.server.interceptRequest = () => createErrorResponse(500, 'internal_error');

    await harness.services.sync.refreshGroups();

    expect(harness.getGroup().name).toBe('family');
  });
});

describe('read markers', () => {
  test('sends only the last of several quick reads', async () => {
    const messages = harness.server.postNumberedMessages('family', 3);
    await harness.signIn();

    messages.forEach(message => harness.services.sync.markRead('family', message));
    await advanceClock(500);

    const patches = harness.transport.requests.filter(({ method }) => method === 'PATCH');
    expect(patches.map(({ body }) => body)).toEqual([{ lastReadMessageId: 'family-message-3' }]);
  });

  test('sends an offline read after a relaunch', async () => {
    const message = harness.server.postMessage('family', 'hello');
    await harness.signIn();
    await harness.setOnline(false);
    harness.services.sync.markRead('family', message);
    await harness.relaunch();

    await harness.setOnline(true);
    await advanceClock(500);

    expect(harness.server.getGroup('family').unreadCount).toBe(0);
  });

  test('follows a read on another device', async () => {
    const [first] = harness.server.postNumberedMessages('family', 3);
    await harness.signIn();

    harness.server.setReadMarker(first.id);
    await advanceClock();

    expect(harness.getGroup().unreadCount).toBe(2);
  });
});

describe('drafts', () => {
  test('restores a draft after a relaunch', async () => {
    await harness.signIn();
    harness.services.drafts.updateDraft('family', { text: 'see you at' });

    await harness.relaunch();

    expect(harness.services.drafts.getDraft('family')).toEqual({
      text: 'see you at',
      replyTo: null,
    });
  });
});
