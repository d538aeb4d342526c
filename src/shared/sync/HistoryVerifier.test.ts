import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let app: ServicesHarness;
setUpHarness(harness => (app = harness));

/** Caches "1", "2" and "3", then goes offline. */
beforeEach(async () => {
  app.server.postNumberedMessages('family', 3);
  await app.signIn();
  await app.openConversation();
  await app.setOnline(false);
});

function rollBackAndPost(texts: string[]) {
  app.server.rollBackGroup('family', 1);
  texts.forEach(text => app.server.postMessage('family', text, { id: text, clientId: text }));
}

test.each([
  ['below', ['a'], ['1', 'a']],
  ['equal to', ['a', 'b'], ['1', 'a', 'b']],
  ['above', ['a', 'b', 'c'], ['1', 'a', 'b', 'c']],
])(
  'adopts a rolled-back history whose revision is %s the cached one',
  async (_, texts, expected) => {
    rollBackAndPost(texts);

    await app.setOnline(true);

    expect(app.getDisplayedTexts()).toEqual(expected);
  },
);

test('sends a queued message to a rolled-back server', async () => {
  app.services.outbox.enqueueMessage({ groupId: 'family', text: 'queued' });
  rollBackAndPost(['a', 'b']);

  await app.setOnline(true);
  await advanceClock(2000);

  expect(app.getDisplayedTexts()).toEqual(['1', 'a', 'b', 'queued']);
});

test('repeats a verification that failed', async () => {
  rollBackAndPost(['a', 'b']);
  const responses = app.transport.holdPackets('GET /groups/family/messages');
  await app.setOnline(true);
  app.transport.stopHoldingPackets();

  responses.forEach(response => response.fail());
  await advanceClock(2000);

  expect(app.getDisplayedTexts()).toEqual(['1', 'a', 'b']);
});

test('keeps the displayed messages when the history has only grown', async () => {
  const conversation = app.services.sync.getConversation('family');
  const [first] = conversation.store.getState().messages;
  app.server.postMessage('family', '4');

  await app.setOnline(true);

  expect(conversation.store.getState().messages[0]).toBe(first);
});
