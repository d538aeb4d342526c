import { createErrorResponse, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

function getSessionState() {
  return harness.services.session.store.getState();
}

function listSignOutAuthorizations() {
  return harness.transport.requests
    .filter(({ path }) => path === '/auth/sign-out')
    .map(({ authorization }) => authorization);
}

test('asks for location consent until it is answered, across a relaunch', async () => {
  await harness.services.session.startSession(harness.server.createSession());

  await harness.relaunch();

  expect(getSessionState().status).toBe('needsLocationConsent');
});

test('restores the session while offline', async () => {
  await harness.signIn();
  await harness.setOnline(false);

  await harness.relaunch();

  expect(getSessionState()).toMatchObject({ status: 'signedIn', user: { displayName: 'Ana' } });
});

test('erases a token that outlived a reinstall', async () => {
  harness.platform.tokenStore.token = 'old-token';

  await harness.launch();

  expect(getSessionState().status).toBe('signedOut');
  expect(harness.platform.tokenStore.token).toBeNull();
});

test('remembers the server address without its trailing slash', async () => {
  (await harness.launch()).session.setServerUrl('https://home.test/');

  await harness.relaunch();

  expect(getSessionState().serverUrl).toBe('https://home.test');
});

test('keeps the server address during a session', async () => {
  await harness.signIn();

  harness.services.session.setServerUrl('https://other.test');

  expect(getSessionState().serverUrl).toBe('https://porch.test');
});

test('follows a change of the own role', async () => {
  await harness.signIn();

  harness.server.user = { ...harness.server.user, role: 'admin' };
  harness.transport.sendToApp({ type: 'user.changed', data: { userId: OWN_USER_ID } });
  await advanceClock();

  expect(getSessionState().user.role).toBe('admin');
});

test.each([
  ['close code 4401', () => harness.transport.closeSocket(4401)],
  ['device.revoked', () => harness.transport.sendToApp({ type: 'device.revoked' })],
  [
    'a 401 response',
    () => {
      harness.server.interceptRequest = () => createErrorResponse(401, 'unauthorized');
      void harness.services.sync.refreshGroups();
    },
  ],
])('erases everything after %s', async (_name, revokeSession) => {
  const { cache, files, lifecycle, notifications, tokenStore } = harness.platform;
  await harness.signIn();
  lifecycle.setForeground(false);
  harness.server.postMessage('family', 'hello');
  harness.services.drafts.updateDraft('family', { text: 'draft' });
  harness.services.queryClient.setQueryData(['devices'], []);
  files.addFile('media/photo.jpg');
  await advanceClock();

  revokeSession();
  await advanceClock(120_000);

  expect(getSessionState()).toMatchObject({ status: 'signedOut', endReason: 'revoked' });
  expect(tokenStore.token).toBeNull();
  expect([...cache.entries.keys(), ...files.files.keys(), ...notifications.displayed]).toEqual([]);
  expect(harness.services.queryClient.getQueryData(['devices'])).toBeUndefined();
});

test('stays signed in after a 500 response and close code 1013', async () => {
  await harness.signIn();
  harness.server.interceptRequest = () => createErrorResponse(500, 'internal_error');

  harness.transport.closeSocket(1013);
  await advanceClock(10_000);

  expect(getSessionState().status).toBe('signedIn');
});

test('stores nothing from a response that arrives after sign-out', async () => {
  harness.server.postMessage('family', 'hello');
  const responses = harness.transport.holdPackets('GET /groups/family/messages');
  await harness.signIn();

  responses[0].deliver();
  await harness.services.session.signOut();
  await advanceClock();

  expect([...harness.platform.cache.entries.keys()]).toEqual([]);
});

test('ends the server session of an offline sign-out after a relaunch', async () => {
  await harness.signIn();
  await harness.setOnline(false);
  await harness.services.session.signOut();
  await harness.relaunch();
  expect(getSessionState()).toMatchObject({ status: 'signedOut', endReason: null });

  await harness.setOnline(true);

  expect(listSignOutAuthorizations()).toEqual(['Bearer token-1']);
  expect(harness.getCacheContents()).toBe('');
});

test('keeps a new session when the sign-out of the previous one answers 401', async () => {
  await harness.signIn();
  await harness.setOnline(false);
  await harness.services.session.signOut();
  await harness.services.session.startSession({
    ...harness.server.createSession(),
    token: 'token-2',
  });
  harness.server.interceptRequest = ({ path }) =>
    path === '/auth/sign-out' ? createErrorResponse(401, 'unauthorized') : undefined;

  await harness.setOnline(true);

  expect(listSignOutAuthorizations()).toEqual(['Bearer token-1']);
  expect(harness.platform.tokenStore.token).toBe('token-2');
});
