import { type TurboModule, TurboModuleRegistry } from 'react-native';

import type { AppConfig } from './appConfig';

/** The server that a release build offers on Welcome. When empty, the invitation link names it. */
const RELEASE_SERVER_URL: `https://${string}` | '' = '';

/** The default `API_PORT` of `npm run dev`. */
const DEV_SERVER_PORT = 8080;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the name by which this device reaches the machine that runs Metro. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return /^https?:\/\/([^:/]+)/.exec(sourceCode.getConstants().scriptURL)?.[1] ?? 'localhost';
}

export function getPhoneConfig(): AppConfig {
  return __DEV__
    ? {
        defaultServerUrl: `http://${getMetroHost()}:${DEV_SERVER_PORT}`,
        allowsInsecureServer: true,
      }
    : { defaultServerUrl: RELEASE_SERVER_URL, allowsInsecureServer: false };
}
