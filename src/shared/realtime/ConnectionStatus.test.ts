import { createErrorResponse } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(() => harness.signIn());

function recordProblems() {
  const problems = [];
  harness.services.connection.store.subscribe(({ problem }, previous) => {
    if (problem !== previous.problem) problems.push(problem);
  });
  return problems;
}

test('stays null during a brief reconnect', async () => {
  const problems = recordProblems();

  harness.transport.closeSocket();
  await advanceClock(10_000);

  expect(problems).toEqual([]);
});

test('is null on a return to the app after the socket was lost in the background', async () => {
  harness.platform.lifecycle.setForeground(false);
  harness.transport.setReachable(false);
  await advanceClock(60_000);

  harness.platform.lifecycle.setForeground(true);

  expect(harness.services.connection.store.getState().problem).toBeNull();
});

test('is offline until the network returns', async () => {
  const problems = recordProblems();

  await harness.setOnline(false);
  await advanceClock(10_000);
  await harness.setOnline(true);

  expect(problems).toEqual(['offline', null]);
});

test('is unreachable until the server returns', async () => {
  const problems = recordProblems();

  harness.transport.setReachable(false);
  await advanceClock(10_000);
  harness.transport.setReachable(true);
  await advanceClock(10_000);

  expect(problems).toEqual(['unreachable', null]);
});

test('is unreachable while the socket is open but requests answer 503', async () => {
  harness.server.interceptRequest = () => createErrorResponse(503, 'service_unavailable');

  void harness.services.sync.refreshGroups();
  await advanceClock(5_000);

  expect(harness.services.connection.store.getState().problem).toBe('unreachable');
});
