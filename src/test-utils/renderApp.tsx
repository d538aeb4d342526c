import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@core/App';

import { advanceClock, type ServicesHarness, TEST_CONFIG } from './ServicesHarness';

/** Long enough for a query's notification and a sheet's mount; shorter than any product timer. */
const SETTLE_MS = 50;

/** Runs `action`, advances the fake clock by `durationMs` and applies the resulting renders. */
export async function settleApp(action?: () => unknown, durationMs = SETTLE_MS): Promise<void> {
  await act(async () => {
    await action?.();
    await advanceClock();
  });
  await act(() => advanceClock(durationMs));
}

/** Renders the whole app, with the real navigator, on the services of `harness`. */
export async function renderApp(harness: ServicesHarness): Promise<void> {
  await harness.launch();
  render(<App platform={harness.platform} config={TEST_CONFIG} />);
  await settleApp();
}

/** Presses the last match, since a sheet renders after the screen that it covers. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settleApp();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
