import { OTHER_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(() => harness.signIn());

const typist = { groupId: 'family', userId: OTHER_USER_ID, displayName: 'Omar' };

test('lists a typist for 6 seconds', async () => {
  harness.transport.sendToApp({ type: 'typing.started', data: typist });

  await advanceClock(5_999);
  expect(harness.services.typing.store.getState().typists).toEqual([typist]);
  await advanceClock(1);
  expect(harness.services.typing.store.getState().typists).toEqual([]);
});

test('removes a typist whose message arrives', async () => {
  harness.transport.sendToApp({ type: 'typing.started', data: typist });

  harness.server.postMessage('family', 'hello');
  await advanceClock();

  expect(harness.services.typing.store.getState().typists).toEqual([]);
});

test('sends one frame per 3 seconds of typing', async () => {
  for (let keystrokeCount = 0; keystrokeCount < 50; keystrokeCount++) {
    harness.services.typing.sendTypingSignal('family');
    await advanceClock(100);
  }

  expect(harness.transport.sentFrames.filter(({ type }) => type === 'typing.start')).toHaveLength(
    2,
  );
});
