import { createErrorResponse, OTHER_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let app: ServicesHarness;
setUpHarness(harness => (app = harness));
beforeEach(() => app.signIn());

describe('socket', () => {
  test('authenticates in its first frame', () => {
    expect(app.transport.sentFrames).toEqual([
      { type: 'session.authenticate', data: { token: 'token-1' } },
    ]);
  });

  test('reconnects after 2, 4, 8, 16, 32, 60 and 60 seconds', async () => {
    const startMs = Date.now();

    app.transport.setReachable(false);
    await advanceClock(182_000);

    const attemptTimesSec = app.transport.connectTimesMs.map(timeMs => (timeMs - startMs) / 1000);
    expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('reconnects at once when the app returns to the foreground', async () => {
    app.platform.lifecycle.setForeground(false);
    app.transport.closeSocket();

    app.platform.lifecycle.setForeground(true);
    await advanceClock();

    expect(app.services.realtime.isReady).toBe(true);
  });

  test('keeps one socket while heartbeats are answered', async () => {
    await advanceClock(300_000);

    expect(app.transport.connectTimesMs).toHaveLength(1);
  });

  test('replaces a socket that does not answer the heartbeat', async () => {
    app.transport.holdPackets('pong');

    await advanceClock(37_000);

    expect(app.transport.connectTimesMs).toHaveLength(2);
  });
});

describe('connection problem', () => {
  function recordProblems() {
    const problems = [];
    app.services.connection.store.subscribe(({ problem }, previous) => {
      if (problem !== previous.problem) problems.push(problem);
    });
    return problems;
  }

  test('stays null during a brief reconnect', async () => {
    const problems = recordProblems();

    app.transport.closeSocket();
    await advanceClock(10_000);

    expect(problems).toEqual([]);
  });

  test('is null on a return to the app after the socket was lost in the background', async () => {
    app.platform.lifecycle.setForeground(false);
    app.transport.setReachable(false);
    await advanceClock(60_000);

    app.platform.lifecycle.setForeground(true);

    expect(app.services.connection.store.getState().problem).toBeNull();
  });

  test('is offline until the network returns', async () => {
    const problems = recordProblems();

    await app.setOnline(false);
    await advanceClock(10_000);
    await app.setOnline(true);

    expect(problems).toEqual(['offline', null]);
  });

  test('is unreachable until the server returns', async () => {
    const problems = recordProblems();

    app.transport.setReachable(false);
    await advanceClock(10_000);
    app.transport.setReachable(true);
    await advanceClock(10_000);

    expect(problems).toEqual(['unreachable', null]);
  });

  test('is unreachable while the socket is open but requests answer 503', async () => {
    app.server.interceptRequest = () => createErrorResponse(503, 'service_unavailable');

    void app.services.sync.refreshGroups();
    await advanceClock(5_000);

    expect(app.services.connection.store.getState().problem).toBe('unreachable');
  });
});

describe('typing', () => {
  const typist = { groupId: 'family', userId: OTHER_USER_ID, displayName: 'Omar' };

  test('lists a typist for 6 seconds', async () => {
    app.transport.sendToApp({ type: 'typing.started', data: typist });

    await advanceClock(5_999);
    expect(app.services.typing.store.getState().typists).toEqual([typist]);
    await advanceClock(1);
    expect(app.services.typing.store.getState().typists).toEqual([]);
  });

  test('removes a typist whose message arrives', async () => {
    app.transport.sendToApp({ type: 'typing.started', data: typist });

    app.server.postMessage('family', 'hello');
    await advanceClock();

    expect(app.services.typing.store.getState().typists).toEqual([]);
  });

  test('sends one frame per 3 seconds of typing', async () => {
    for (let keystrokeCount = 0; keystrokeCount < 50; keystrokeCount++) {
      app.services.typing.notifyTyping('family');
      await advanceClock(100);
    }

    expect(app.transport.sentFrames.filter(({ type }) => type === 'typing.start')).toHaveLength(2);
  });
});
