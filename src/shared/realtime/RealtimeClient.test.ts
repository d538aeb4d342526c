import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(() => harness.signIn());

test('authenticates in its first frame', () => {
  expect(harness.transport.sentFrames).toEqual([
    { type: 'session.authenticate', data: { token: 'token-1' } },
  ]);
});

test('reconnects after 2, 4, 8, 16, 32, 60 and 60 seconds', async () => {
  const startMs = Date.now();

  harness.transport.setReachable(false);
  await advanceClock(182_000);

  const attemptTimesSec = harness.transport.connectTimesMs.map(timeMs => (timeMs - startMs) / 1000);
  expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('reconnects at once when the app returns to the foreground', async () => {
  harness.platform.lifecycle.setForeground(false);
  harness.transport.closeSocket();

  harness.platform.lifecycle.setForeground(true);
  await advanceClock();

  expect(harness.services.realtime.isReady).toBe(true);
});

test('keeps one socket while heartbeats are answered', async () => {
  await advanceClock(300_000);

  expect(harness.transport.connectTimesMs).toHaveLength(1);
});

test('replaces a socket that does not answer the heartbeat', async () => {
  harness.transport.holdPackets('pong');

  await advanceClock(37_000);

  expect(harness.transport.connectTimesMs).toHaveLength(2);
});
