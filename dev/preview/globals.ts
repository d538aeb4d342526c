import type { Schemas } from '../api/DevApi';
import type { BrowserPlatform } from '../browser';

declare global {
  /** Set in the app's window, for the panel and for Playwright. */
  interface Window {
    platform: BrowserPlatform;
    /** Replaces the tab's session and skips Location Consent. */
    startSession(session: Schemas['Session']): Promise<void>;
  }
}

// React Native defines `global`, and its libraries read it.
Object.assign(globalThis, { global: globalThis });
