import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openSignOutSheet() {
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSignOutSheet();

  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});

test('closing a sheet exposes the screen to screen readers again', async () => {
  await openSignOutSheet();
  await pressControl('Cancel');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
