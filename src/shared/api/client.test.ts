import { createErrorResponse } from '@test-utils/FakeChatServer';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { getErrorText } from './getErrorText';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

function getRejection(config = {}) {
  return harness.services.api.get('/me', config).catch(error => error);
}

test('exposes the details of a refusal', async () => {
  harness.server.interceptRequest = () => ({
    status: 429,
    data: { code: 'sign_in_locked', attemptsRemaining: 0 },
    headers: { 'retry-after': '900' },
  });

  expect(await getRejection()).toMatchObject({
    kind: 'refused',
    status: 429,
    code: 'sign_in_locked',
    retryAfterSeconds: 900,
    attemptsRemaining: 0,
  });
});

test('rejects an aborted request as cancelled', async () => {
  const controller = new AbortController();
  harness.transport.holdPackets('GET /me');
  const rejection = getRejection({ signal: controller.signal });

  controller.abort();

  expect(await rejection).toMatchObject({ kind: 'cancelled' });
});

test.each([
  [createErrorResponse(403, 'posting_forbidden'), "You can't post here"],
  [{ status: 502, data: '<html>Bad Gateway</html>' }, 'Server unreachable'],
  [{ status: 400, data: { code: 'unknown_code' } }, 'Something went wrong. Please try again.'],
])('describes %j as %j', async (response, text) => {
  harness.server.interceptRequest = () => response;

  expect(getErrorText(await getRejection())).toBe(text);
});

test('describes a failure without a network as offline', async () => {
  await harness.setOnline(false);

  expect(getErrorText(await getRejection())).toBe(
    'You’re offline. Check your connection and try again.',
  );
});
