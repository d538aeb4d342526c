import { createErrorResponse, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { toQuote } from './messageMerge';

let app: ServicesHarness;
setUpHarness(harness => (app = harness));

describe('messages', () => {
  test('shows 120 missed messages and one that arrives during the sync, once each', async () => {
    await app.signIn();
    await app.openConversation();
    await app.setOnline(false);
    app.server.postNumberedMessages('family', 120);
    const responses = app.transport.holdPackets('GET /groups/family/changes');
    await app.setOnline(true);

    app.server.postMessage('family', '121');
    app.transport.stopHoldingPackets();
    responses[0].deliver();
    await advanceClock();

    expect(app.getDisplayedTexts()).toEqual(
      Array.from({ length: 121 }, (_, index) => `${index + 1}`),
    );
  });

  test('reads the message behind a revision gap', async () => {
    await app.signIn();
    await app.openConversation();
    app.transport.holdPackets('message.new');
    app.server.postMessage('family', 'dropped');
    app.transport.stopHoldingPackets();

    app.server.postMessage('family', 'delivered');
    await advanceClock();

    expect(app.getDisplayedTexts()).toEqual(['dropped', 'delivered']);
  });

  test('shows no incoming message ahead of a revision gap', async () => {
    await app.signIn();
    await app.openConversation();
    app.transport.holdPackets('message.new');
    app.server.postMessage('family', 'dropped');
    app.transport.holdPackets('GET /groups/family/changes');

    app.server.postMessage('family', 'delivered');
    await advanceClock();

    expect(app.getDisplayedTexts()).toEqual([]);
  });

  test('makes no request for consecutive frames', async () => {
    await app.signIn();
    app.transport.requests.length = 0;

    app.server.postNumberedMessages('family', 3);
    await advanceClock();

    expect(app.transport.requests).toEqual([]);
  });

  test('ignores an older revision of a message', async () => {
    const original = app.server.postMessage('family', 'at six');
    app.server.editMessage(original.id, 'at seven');
    await app.signIn();
    await app.openConversation();

    app.services.sync.applyMessage(original);
    await advanceClock();

    expect(app.getDisplayedTexts()).toEqual(['at seven']);
  });

  test('erases an old message that was deleted while the device was offline', async () => {
    const old = app.server.postMessage('family', 'a month old');
    app.server.postNumberedMessages('family', 10);
    await app.signIn();
    await app.setOnline(false);
    app.server.deleteMessage(old.id);

    await app.setOnline(true);

    const conversation = await app.openConversation();
    expect(conversation.store.getState().messages[0].deletedAt).toBe('2027-03-09T12:00:00.000Z');
    expect(app.getCacheContents()).not.toContain('a month old');
  });

  test('erases a deleted message outside the cached range from replies, drafts and the outbox', async () => {
    const quoted = app.server.postMessage('family', 'the secret');
    app.server.postNumberedMessages('family', 60);
    app.server.postMessage('family', 'reply', { replyToId: quoted.id });
    await app.signIn();
    app.transport.holdPackets('message.send');
    app.services.drafts.updateDraft('family', { text: 'about that', replyTo: toQuote(quoted) });
    app.services.outbox.enqueueMessage({
      groupId: 'family',
      text: 'yes',
      replyTo: toQuote(quoted),
    });
    const conversation = await app.openConversation();

    app.server.deleteMessage(quoted.id);
    await advanceClock();

    const deletedQuote = { text: null, deletedAt: '2027-03-09T12:00:00.000Z' };
    expect(conversation.store.getState().messages.at(-1).replyTo).toMatchObject(deletedQuote);
    expect(app.services.drafts.getDraft('family').replyTo).toMatchObject(deletedQuote);
    expect(app.getCacheContents()).not.toContain('the secret');
  });

  test('erases a deleted message from the quote in the preview without a request', async () => {
    const quoted = app.server.postMessage('family', 'the secret');
    app.server.postMessage('family', 'reply', { replyToId: quoted.id });
    await app.signIn();
    app.transport.holdPackets('GET /groups');

    app.server.deleteMessage(quoted.id);
    await advanceClock();

    expect(app.getCacheContents()).not.toContain('the secret');
  });

  test('reports a deleted message to the clean-up listeners', async () => {
    const message = app.server.postMessage('family', 'photo');
    await app.signIn();
    const erasedIds = [];
    app.services.events.messageErased.subscribe(({ id }) => erasedIds.push(id));

    app.server.deleteMessage(message.id);
    await advanceClock();

    expect(erasedIds).toEqual(['family-message-1']);
  });

  test('shows and sends messages while the disk is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await app.signIn();
    await app.openConversation();
    app.platform.cache.writeError = new Error('No space left on device');

    app.server.postMessage('family', 'incoming');
    app.services.outbox.enqueueMessage({ groupId: 'family', text: 'outgoing' });
    await advanceClock();

    expect(app.getDisplayedTexts()).toEqual(['incoming', 'outgoing']);
    warn.mockRestore();
  });

  test('caches 5,000 missed messages, and displays the first 500 in one batch per page', async () => {
    await app.signIn();
    const conversation = await app.openConversation();
    await app.setOnline(false);
    app.server.postNumberedMessages('family', 5000);
    const messageLists = new Set();
    conversation.store.subscribe(({ messages }) => messages.length && messageLists.add(messages));

    await app.setOnline(true);

    expect(app.getDisplayedTexts()).toHaveLength(500);
    expect(app.getDisplayedTexts()[0]).toBe('1');
    expect(messageLists.size).toBe(3);
    await app.setOnline(false);
    await conversation.loadLatest();
    expect(app.getDisplayedTexts().at(-1)).toBe('5000');
  });
});

describe('group list', () => {
  test('opens from the cache while offline', async () => {
    app.server.postMessage('family', 'hello');
    await app.signIn();
    await app.setOnline(false);

    await app.relaunch();

    expect(app.services.sync.store.getState().status).toBe('ready');
    expect(app.getGroup()).toMatchObject({ unreadCount: 1, lastMessage: { text: 'hello' } });
  });

  test('reports an error when the first load fails', async () => {
    app.transport.setReachable(false);

    await app.signIn();

    expect(app.services.sync.store.getState().status).toBe('error');
  });

  test('moves the group of a new message to the top', async () => {
    app.server.joinGroup('neighbours');
    await app.signIn();

    app.server.postMessage('neighbours', 'hello');
    await advanceClock();

    const groupIds = app.services.sync.store.getState().groups.map(({ id }) => id);
    expect(groupIds).toEqual(['neighbours', 'family']);
  });

  test('counts neither own nor deleted messages as unread', async () => {
    await app.signIn();

    const [first] = app.server.postNumberedMessages('family', 3);
    app.server.postMessage('family', 'mine', { senderId: OWN_USER_ID });
    app.server.deleteMessage(first.id);
    await advanceClock();

    expect(app.getGroup().unreadCount).toBe(2);
  });

  test('previews a deleted newest message as deleted after a relaunch', async () => {
    const newest = app.server.postMessage('family', 'oops');
    await app.signIn();
    app.server.deleteMessage(newest.id);
    await advanceClock();
    await app.setOnline(false);

    await app.relaunch();

    expect(app.getGroup().lastMessage).toMatchObject({
      text: null,
      deletedAt: '2027-03-09T12:00:00.000Z',
    });
  });

  test('erases the history, draft and outbox of a group that the user was removed from', async () => {
    app.server.postMessage('family', 'history');
    await app.signIn();
    await app.setOnline(false);
    app.services.drafts.updateDraft('family', { text: 'draft' });
    app.services.outbox.enqueueMessage({ groupId: 'family', text: 'queued' });
    app.server.leaveGroup('family');

    await app.setOnline(true);

    expect(app.getCacheContents()).not.toMatch(/history|draft|queued/);
    expect(app.platform.cache.entries.get('groups')).toBe('[]');
  });

  test('erases the draft of a group that the user left and rejoined while offline', async () => {
    await app.signIn();
    app.services.drafts.updateDraft('family', { text: 'draft' });
    await app.setOnline(false);
    await advanceClock(1000);
    app.server.joinGroup('family');

    await app.setOnline(true);

    expect(app.services.drafts.getDraft('family').text).toBe('');
  });

  test('keeps its cache when the server answers 500', async () => {
    await app.signIn();
    app.server.interceptRequest = () => createErrorResponse(500, 'internal_error');

    await app.services.sync.refreshGroups();

    expect(app.getGroup().name).toBe('family');
  });
});

describe('read markers', () => {
  test('sends only the last of several quick reads', async () => {
    const messages = app.server.postNumberedMessages('family', 3);
    await app.signIn();

    messages.forEach(message => app.services.sync.markRead('family', message));
    await advanceClock(500);

    const patches = app.transport.requests.filter(({ method }) => method === 'PATCH');
    expect(patches.map(({ body }) => body)).toEqual([{ lastReadMessageId: 'family-message-3' }]);
  });

  test('sends an offline read after a relaunch', async () => {
    const message = app.server.postMessage('family', 'hello');
    await app.signIn();
    await app.setOnline(false);
    app.services.sync.markRead('family', message);
    await app.relaunch();

    await app.setOnline(true);
    await advanceClock(500);

    expect(app.server.getGroup('family').unreadCount).toBe(0);
  });

  test('follows a read on another device', async () => {
    const [first] = app.server.postNumberedMessages('family', 3);
    await app.signIn();

    app.server.setReadMarker(first.id);
    await advanceClock();

    expect(app.getGroup().unreadCount).toBe(2);
  });
});

describe('drafts', () => {
  test('restores a draft after a relaunch', async () => {
    await app.signIn();
    app.services.drafts.updateDraft('family', { text: 'see you at' });

    await app.relaunch();

    expect(app.services.drafts.getDraft('family')).toEqual({ text: 'see you at', replyTo: null });
  });
});
