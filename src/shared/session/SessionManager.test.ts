import { createErrorResponse, OWN_USER_ID } from '@test-utils/FakeChatServer';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let app: ServicesHarness;
setUpHarness(harness => (app = harness));

function getSessionState() {
  return app.services.session.store.getState();
}

function listSignOutAuthorizations() {
  return app.transport.requests
    .filter(({ path }) => path === '/auth/sign-out')
    .map(({ authorization }) => authorization);
}

test('asks for location consent until it is answered, across a relaunch', async () => {
  await app.services.session.startSession(app.server.createSession());

  await app.relaunch();

  expect(getSessionState().status).toBe('needsLocationConsent');
});

test('restores the session while offline', async () => {
  await app.signIn();
  await app.setOnline(false);

  await app.relaunch();

  expect(getSessionState()).toMatchObject({ status: 'signedIn', user: { displayName: 'Ana' } });
});

test('erases a token that outlived a reinstall', async () => {
  app.platform.tokenStore.token = 'old-token';

  await app.launch();

  expect(getSessionState().status).toBe('signedOut');
  expect(app.platform.tokenStore.token).toBeNull();
});

test('remembers the server address without its trailing slash', async () => {
  (await app.launch()).session.setServerUrl('https://home.test/');

  await app.relaunch();

  expect(getSessionState().serverUrl).toBe('https://home.test');
});

test('keeps the server address during a session', async () => {
  await app.signIn();

  app.services.session.setServerUrl('https://other.test');

  expect(getSessionState().serverUrl).toBe('https://porch.test');
});

test('follows a change of the own role', async () => {
  await app.signIn();

  app.server.user = { ...app.server.user, role: 'admin' };
  app.transport.sendToApp({ type: 'user.changed', data: { userId: OWN_USER_ID } });
  await advanceClock();

  expect(getSessionState().user.role).toBe('admin');
});

test.each([
  ['close code 4401', () => app.transport.closeSocket(4401)],
  ['device.revoked', () => app.transport.sendToApp({ type: 'device.revoked' })],
  [
    'a 401 response',
    () => {
      app.server.interceptRequest = () => createErrorResponse(401, 'unauthorized');
      void app.services.sync.refreshGroups();
    },
  ],
])('erases everything after %s', async (_name, revokeSession) => {
  const { cache, files, lifecycle, notifications, tokenStore } = app.platform;
  await app.signIn();
  lifecycle.setForeground(false);
  app.server.postMessage('family', 'hello');
  app.services.drafts.updateDraft('family', { text: 'draft' });
  app.services.queryClient.setQueryData(['devices'], []);
  files.addFile('media/photo.jpg');
  await advanceClock();

  revokeSession();
  await advanceClock(120_000);

  expect(getSessionState()).toMatchObject({ status: 'signedOut', endReason: 'revoked' });
  expect(tokenStore.token).toBeNull();
  expect([...cache.entries.keys(), ...files.files.keys(), ...notifications.displayed]).toEqual([]);
  expect(app.services.queryClient.getQueryData(['devices'])).toBeUndefined();
});

test('stays signed in after a 500 response and close code 1013', async () => {
  await app.signIn();
  app.server.interceptRequest = () => createErrorResponse(500, 'internal_error');

  app.transport.closeSocket(1013);
  await advanceClock(10_000);

  expect(getSessionState().status).toBe('signedIn');
});

test('stores nothing from a response that arrives after sign-out', async () => {
  app.server.postMessage('family', 'hello');
  const responses = app.transport.holdPackets('GET /groups/family/messages');
  await app.signIn();

  responses[0].deliver();
  await app.services.session.signOut();
  await advanceClock();

  expect([...app.platform.cache.entries.keys()]).toEqual([]);
});

test('ends the server session of an offline sign-out after a relaunch', async () => {
  await app.signIn();
  await app.setOnline(false);
  await app.services.session.signOut();
  await app.relaunch();
  expect(getSessionState()).toMatchObject({ status: 'signedOut', endReason: null });

  await app.setOnline(true);

  expect(listSignOutAuthorizations()).toEqual(['Bearer token-1']);
  expect(app.getCacheContents()).toBe('');
});

test('keeps a new session when the sign-out of the previous one answers 401', async () => {
  await app.signIn();
  await app.setOnline(false);
  await app.services.session.signOut();
  await app.services.session.startSession({ ...app.server.createSession(), token: 'token-2' });
  app.server.interceptRequest = ({ path }) =>
    path === '/auth/sign-out' ? createErrorResponse(401, 'unauthorized') : undefined;

  await app.setOnline(true);

  expect(listSignOutAuthorizations()).toEqual(['Bearer token-1']);
  expect(app.platform.tokenStore.token).toBe('token-2');
});

test.each([
  ['admin.changed', 'admin'],
  ['devices.changed', 'devices'],
] as const)('on %s invalidates only the %s queries', async (type, root) => {
  await app.signIn();
  const { queryClient } = app.services;
  ['admin', 'devices'].forEach(key => queryClient.setQueryData([key, 'list'], []));

  app.transport.sendToApp({ type });
  await advanceClock();

  const staleQueries = queryClient.getQueryCache().findAll({ stale: true });
  expect(staleQueries.map(({ queryKey }) => queryKey)).toEqual([[root, 'list']]);
});
