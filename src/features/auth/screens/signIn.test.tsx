import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, type FakeResponse } from '@test-utils/FakeChatServer';
import { enterText, pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const LINK = 'porchlight://join?server=https%3A%2F%2Fmoreno.test&code=K7QM4XPD';
const WRONG_CODE = { status: 422, data: { code: 'code_invalid', attemptsRemaining: 4 } };

let harness: ServicesHarness;
let responses: Record<string, FakeResponse>;

setUpHarness(newHarness => {
  harness = newHarness;
  responses = {
    '/healthz': { status: 200, data: { status: 'ok' } },
    '/invitations/check': { status: 204 },
    '/auth/code': { status: 202 },
    '/auth/verify': { status: 200, data: harness.server.createSession() },
  };
  harness.server.interceptRequest = ({ path }) => responses[path];
});

function createRateLimit(code: 'sign_in_locked' | 'code_resend_too_soon', seconds: number) {
  return { ...createErrorResponse(429, code), headers: { 'retry-after': String(seconds) } };
}

function listRequestBodies(path: string) {
  return harness.transport.requests
    .filter(request => request.path === path)
    .map(({ body }) => body);
}

function getServerUrl() {
  return harness.services.session.store.getState().serverUrl;
}

async function requestCode(contact = 'ana@example.org') {
  await renderApp(harness);
  await pressControl('Sign in');
  await enterText('Phone number or e-mail', contact);
  await pressControl('Send code');
}

describe('Welcome', () => {
  test('sends nothing while the invite code is incomplete', async () => {
    await renderApp(harness);
    await enterText('Invite code', 'K7Q');
    await enterText('Phone number or e-mail', 'ana@example.org');
    await pressControl('Continue');

    expect(screen.getByText('An invite code has 8 letters and digits.')).toBeVisible();
    expect(harness.transport.requests).toEqual([]);
  });

  test('reads a national phone number in the region of the device', async () => {
    await requestCode('(202) 555-0143');

    expect(listRequestBodies('/auth/code')).toEqual([{ contact: '+12025550143' }]);
  });

  test('says when the server is unreachable', async () => {
    harness.transport.isReachable = false;
    await requestCode();

    expect(screen.getByText('Server unreachable')).toBeVisible();
  });

  test('says how long a lock still lasts', async () => {
    responses['/auth/code'] = createRateLimit('sign_in_locked', 421);
    await requestCode();

    expect(screen.getByText('Too many wrong codes. Try again in 8 minutes.')).toBeVisible();
  });

  test('continues to Code Entry when a code was sent less than a minute ago', async () => {
    responses['/auth/code'] = createRateLimit('code_resend_too_soon', 42);
    await requestCode();

    expect(screen.getByRole('button', { name: 'Resend code in 0:42' })).toBeDisabled();
  });

  test('says why a revoked session ended', async () => {
    await harness.signIn();
    await renderApp(harness);
    await settleApp(() => harness.transport.closeSocket(4401));

    expect(screen.getByText(/This phone was signed out/)).toBeVisible();
  });
});

describe('server address', () => {
  async function saveAddress(address: string) {
    await renderApp(harness);
    await pressControl('Server porch.test. Change');
    await enterText('Address', address);
    await pressControl('Save');
  }

  test('a saved address is shown on Welcome', async () => {
    await saveAddress('Moreno.test/');

    expect(screen.getByRole('button', { name: 'Server moreno.test. Change' })).toBeVisible();
  });

  test('an HTTP address is refused without a request', async () => {
    await saveAddress('http://moreno.test');

    expect(screen.getByText(/must start with https/)).toBeVisible();
    expect(harness.transport.requests).toEqual([]);
  });

  test('the address of another web site is not saved', async () => {
    responses['/healthz'] = { status: 200, data: '<html></html>' };
    await saveAddress('moreno.test');

    expect(screen.getByText(/No Porchlight server answered/)).toBeVisible();
    expect(getServerUrl()).toBe('https://porch.test');
  });
});

describe('invitation links', () => {
  test('a launch link fills in the code and shows the host', async () => {
    harness.platform.links.initialUrl = LINK;
    await renderApp(harness);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
    expect(screen.getByText(/You’re invited to moreno\.test/)).toBeVisible();
  });

  test('a link received on Code Entry returns to Welcome', async () => {
    await requestCode();
    await settleApp(() => harness.platform.links.receiveUrl(LINK));

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
  });

  test('a link pasted as the invite code is opened', async () => {
    await renderApp(harness);
    await enterText('Invite code', `Join us: ${LINK}`);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
  });

  test('a link alone neither changes nor contacts a server', async () => {
    harness.platform.links.initialUrl = LINK;
    await renderApp(harness);

    expect(getServerUrl()).toBe('https://porch.test');
    expect(harness.transport.requests).toEqual([]);
  });

  test('Continue adopts the server of the link', async () => {
    harness.platform.links.initialUrl = LINK;
    await renderApp(harness);
    await enterText('Phone number or e-mail', 'ana@example.org');
    await pressControl('Continue');

    expect(getServerUrl()).toBe('https://moreno.test');
  });

  test('a link never redirects a signed-in app', async () => {
    await harness.signIn();
    await renderApp(harness);
    await settleApp(() => harness.platform.links.receiveUrl(LINK));

    expect(screen.getByText(/You’re already signed in/)).toBeOnTheScreen();
    expect(getServerUrl()).toBe('https://porch.test');
  });

  test('the launch link is not applied again after a sign-out', async () => {
    harness.platform.links.initialUrl = LINK;
    await renderApp(harness);
    await settleApp(() => harness.signIn());
    await settleApp(() => harness.services.session.signOut());

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('');
  });
});

describe('Code Entry', () => {
  test('a code that autofill delivers twice is submitted once', async () => {
    await requestCode();
    const field = screen.getByLabelText('6-digit code');
    await settleApp(() => {
      fireEvent.changeText(field, '042 917');
      fireEvent.changeText(field, '042917');
    });

    expect(listRequestBodies('/auth/verify')).toEqual([
      {
        contact: 'ana@example.org',
        code: '042917',
        device: { platform: 'android', label: 'Pixel 9' },
      },
    ]);
  });

  test('a wrong code is cleared, and the remaining attempts are shown', async () => {
    responses['/auth/verify'] = WRONG_CODE;
    await requestCode();
    await enterText('6-digit code', '111111');

    expect(screen.getByText('That code wasn’t right. 4 tries left.')).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('a code that did not reach the server can be retried without typing', async () => {
    await requestCode();
    harness.transport.isReachable = false;
    await enterText('6-digit code', '042917');
    harness.transport.isReachable = true;
    await pressControl('Retry');

    expect(screen.getByText('Help keep your account safe')).toBeVisible();
  });

  test('resending is locked after 59 seconds', async () => {
    await requestCode();
    await settleApp(undefined, 59_100);

    expect(screen.getByRole('button', { name: 'Resend code in 0:01' })).toBeDisabled();
  });

  test('a code can be resent after 60 seconds', async () => {
    await requestCode();
    await settleApp(undefined, 60_100);
    await pressControl('Resend code');

    expect(listRequestBodies('/auth/code')).toHaveLength(2);
  });

  test('a lock counts down', async () => {
    responses['/auth/verify'] = createRateLimit('sign_in_locked', 900);
    await requestCode();
    await enterText('6-digit code', '111111');
    await settleApp(undefined, 61_100);

    expect(screen.getByText('Try again in 13:59')).toBeVisible();
  });

  test('the field returns when the lock ends', async () => {
    responses['/auth/verify'] = createRateLimit('sign_in_locked', 5);
    await requestCode();
    await enterText('6-digit code', '111111');
    await settleApp(undefined, 5100);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});
