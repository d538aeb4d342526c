import '@test-utils/nativeLibraries';
// Transforms the app's modules before the first test's timeout starts.
import '@core/App';

jest.mock('../../../global.css', () => ({}));

/** Evaluates /index.ts in a fresh module registry, as a launch does. */
function launchEntry(operatingSystem) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = operatingSystem;
  jest.requireMock('react-native-blob-util').resetDisk();
  const registerComponent = jest.spyOn(reactNative.AppRegistry, 'registerComponent');

  jest.requireActual('../../../index');

  return {
    registration: registerComponent.mock.lastCall,
    notifee: jest.requireMock('@notifee/react-native').default,
    keychain: jest.requireMock('react-native-keychain'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['android', 'ios'])('a first launch on %s shows Welcome', async operatingSystem => {
  const [appName, getRootComponent] = launchEntry(operatingSystem).registration;
  const { createElement } = jest.requireActual('react');
  const { render } = jest.requireActual('@testing-library/react-native/pure');

  const screen = render(createElement(getRootComponent()));

  expect(appName).toBe('Porchlight');
  expect(await screen.findByLabelText('Invite code')).toBeTruthy();
  screen.unmount();
});

test('Android restores the session and registers its background tasks without a root', async () => {
  const { notifee, keychain } = launchEntry('android');

  await jest.advanceTimersByTimeAsync(0);

  expect(keychain.getGenericPassword).toHaveBeenCalledWith({ service: 'app.porchlight.token' });
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});
