import type { Root } from 'react-dom/client';

import { App } from '@core/App';
import { getServices } from '@core/services';

import { DevApi, type Schemas } from '../api/DevApi';
import { waitUntil } from '../api/waitUntil';
import { createBrowserPlatform } from '../browser';
import { testLogins, type TestLoginKey } from '../testLogins';

const config = { defaultServerUrl: window.location.origin, allowsInsecureServer: true };

function signInTestLogin(key: string, device: Schemas['NewDevice']): Promise<Schemas['Session']> {
  if (!(key in testLogins)) {
    throw new Error(`Unknown login "${key}". Use ${Object.keys(testLogins).join(' or ')}.`);
  }
  const { contact } = testLogins[key as TestLoginKey];
  return new DevApi(config.defaultServerUrl).signIn(contact, { device });
}

/**
 * Renders the app with the browser's stand-ins. `parameters` may hold `login` (a key of
 * `testLogins`), `link` (the URL that launches the app) and `os=ios`.
 */
export async function startApp(root: Root, parameters: URLSearchParams): Promise<void> {
  const platform = await createBrowserPlatform();
  platform.links.initialUrl = parameters.get('link');
  if (parameters.get('os') === 'ios') {
    const device = { ...platform.device, operatingSystem: 'ios', label: 'iPhone 16' };
    Object.assign(platform, { device, backgroundDelivery: null });
  }

  const { session } = getServices(platform, config);
  async function startSession(newSession: Schemas['Session']): Promise<void> {
    await waitUntil(
      async () => session.store.getState().status !== 'restoring',
      'the stored session',
    );
    await session.signOut();
    await session.startSession(newSession);
    await session.setLocationConsent(false);
  }

  const login = parameters.get('login');
  if (login) {
    const { operatingSystem, label } = platform.device;
    await startSession(await signInTestLogin(login, { platform: operatingSystem, label }));
  }
  Object.assign(window, { platform, startSession });
  root.render(<App platform={platform} config={config} />);
}
