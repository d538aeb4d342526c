export type Unsubscribe = () => void;

export interface NetworkState {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export interface DeviceInformation {
  operatingSystem: 'ios' | 'android';
  /** Device model, such as "Pixel 9". */
  label: string;
  /** ISO 3166-1 alpha-2 code, used to read national phone numbers. */
  regionCode: string;
  uses24HourClock: boolean;
  appVersion: string;
}

export interface Clipboard {
  copyText(text: string): void;
}

export type HapticKind = 'selection' | 'impact' | 'error';

export interface Haptics {
  triggerFeedback(kind: HapticKind): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface CoarseLocation {
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. Resolves to null without permission or without a fix before the timeout. */
  getCoordinates(): Promise<Coordinates | null>;
}
