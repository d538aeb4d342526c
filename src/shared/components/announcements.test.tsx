import { AccessibilityInfo } from 'react-native';

import { enterText, pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { showSuccessToast } from './Toast';

const BANNER_DELAY_MS = 5000;
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

beforeEach(async () => {
  await harness.signIn();
  await renderApp(harness);
  announce.mockClear();
});

test('the offline banner is announced', async () => {
  await settleApp(() => harness.setOnline(false), BANNER_DELAY_MS);

  expect(announce).toHaveBeenCalledWith('Offline – messages will send when reconnected');
});

test('a toast is announced', async () => {
  await settleApp(() => showSuccessToast('Name saved'));

  expect(announce.mock.calls).toEqual([['Name saved']]);
});

test('a field error is announced', async () => {
  await pressControl('Settings', 'tab');
  await pressControl('Ana, change your name');
  await enterText('Display name', 'a'.repeat(41));
  await pressControl('Save');

  expect(announce.mock.calls).toEqual([['Use at most 40 characters.']]);
});
