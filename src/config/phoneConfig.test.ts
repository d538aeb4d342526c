import { TurboModuleRegistry } from 'react-native';

import { getPhoneConfig } from './phoneConfig';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8080'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8080'],
  ['file:///Porchlight.app/main.jsbundle', 'http://localhost:8080'],
])('a debug build loaded from %s uses the server at %s', (scriptURL, defaultServerUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(getPhoneConfig()).toEqual({ defaultServerUrl, allowsInsecureServer: true });
});

test('a release build requires HTTPS', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(getPhoneConfig().allowsInsecureServer).toBe(false);
});
