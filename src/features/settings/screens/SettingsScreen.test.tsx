import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openSettings() {
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Settings', 'tab');
}

async function editName(name: string) {
  await openSettings();
  await pressControl('Ana, change your name');
  await enterText('Display name', name);
}

describe('display name', () => {
  test('a name of 41 characters is refused', async () => {
    await editName('a'.repeat(41));
    await pressControl('Save');

    expect(screen.getByText('Use at most 40 characters.')).toBeVisible();
  });

  test('a failed save keeps the typed name and says why', async () => {
    await editName('Ana Sol');
    await settleApp(() => harness.setOnline(false));
    await pressControl('Save');

    expect(screen.getByText(/You’re offline/)).toBeVisible();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana Sol');
  });

  test('leaving with an unsaved name asks first', async () => {
    await editName('Ana Sol');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('e-mail reminder', () => {
  test('is suggested on iOS', async () => {
    harness.platform.device.operatingSystem = 'ios';
    await openSettings();

    expect(screen.getByText(/Suggested on iPhone/)).toBeVisible();
  });

  test('is not suggested on Android', async () => {
    await openSettings();

    expect(screen.queryByText(/Suggested on iPhone/)).toBeNull();
  });

  test('is disabled for an account with a phone number', async () => {
    harness.server.user.contact = '+12025550143';
    await openSettings();

    expect(screen.getByRole('switch', { name: 'E-mail reminder' })).toBeDisabled();
  });

  test('returns to off when it cannot be saved', async () => {
    await openSettings();
    await settleApp(() => harness.setOnline(false));
    await pressControl('E-mail reminder', 'switch');

    expect(screen.getByRole('switch', { name: 'E-mail reminder' })).not.toBeChecked();
  });
});

describe('sign-out', () => {
  test('warns about unsent messages', async () => {
    await openSettings();
    await settleApp(() => harness.setOnline(false));
    await settleApp(() =>
      harness.services.outbox.enqueueMessage({ groupId: 'family', text: 'Hi' }),
    );
    await pressControl('Sign out');

    expect(screen.getByText('1 message hasn’t been sent and will be lost.')).toBeOnTheScreen();
  });

  test('works offline', async () => {
    await openSettings();
    await settleApp(() => harness.setOnline(false));
    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByLabelText('Invite code')).toBeVisible();
    expect(harness.platform.tokenStore.token).toBeNull();
  });
});
