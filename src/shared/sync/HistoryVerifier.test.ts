import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

/** Caches "1", "2" and "3", then goes offline. */
beforeEach(async () => {
  harness.server.postNumberedMessages('family', 3);
  await harness.signIn();
  await harness.openConversation();
  await harness.setOnline(false);
});

function rollBackAndPost(texts: string[]) {
  harness.server.rollBackGroup('family', 1);
  texts.forEach(text => harness.server.postMessage('family', text, { id: text, clientId: text }));
}

test.each([
  ['below', ['a'], ['1', 'a']],
  ['equal to', ['a', 'b'], ['1', 'a', 'b']],
  ['above', ['a', 'b', 'c'], ['1', 'a', 'b', 'c']],
])(
  'adopts a rolled-back history whose revision is %s the cached one',
  async (_, texts, expected) => {
    rollBackAndPost(texts);

    await harness.setOnline(true);

    expect(harness.getDisplayedTexts()).toEqual(expected);
  },
);

test('sends a queued message to a rolled-back server', async () => {
  harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'queued' });
  rollBackAndPost(['a', 'b']);

  await harness.setOnline(true);
  await advanceClock(2000);

  expect(harness.getDisplayedTexts()).toEqual(['1', 'a', 'b', 'queued']);
});

test('repeats a verification that failed', async () => {
  rollBackAndPost(['a', 'b']);
  const responses = harness.transport.holdPackets('GET /groups/family/messages');
  await harness.setOnline(true);
  harness.transport.stopHoldingPackets();

  responses.forEach(response => response.fail());
  await advanceClock(2000);

  expect(harness.getDisplayedTexts()).toEqual(['1', 'a', 'b']);
});

test('keeps the displayed messages when the history has only grown', async () => {
  const conversation = harness.services.sync.getConversation('family');
  const [first] = conversation.store.getState().messages;
  harness.server.postMessage('family', '4');

  await harness.setOnline(true);

  expect(conversation.store.getState().messages[0]).toBe(first);
});
