import type { Platform } from '@platform';
import packageJson from '../../package.json';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeCoarseLocation,
  FakeLinks,
  FakeNetworkState,
  FakeShareSheet,
} from './device';
import { FakeFileStore, FakeFileTransfer } from './files';
import { FakeImageEncoder, FakeMediaPicker, FakeMediaViews } from './media';
import { FakeBackgroundDelivery, FakeLocalNotifications, FakePushGateway } from './notifications';
import { FakeEncryptedCache, FakePreferenceStore, FakeTokenStore } from './storage';

export * from './device';
export * from './files';
export * from './media';
export * from './notifications';
export * from './storage';

export interface FakePlatform extends Platform {
  tokenStore: FakeTokenStore;
  cache: FakeEncryptedCache;
  preferences: FakePreferenceStore;
  network: FakeNetworkState;
  lifecycle: FakeAppLifecycle;
  links: FakeLinks;
  clipboard: FakeClipboard;
  shareSheet: FakeShareSheet;
  location: FakeCoarseLocation;
  /** The gateway that `createPushGateway` returns. */
  pushGateway: FakePushGateway;
  notifications: FakeLocalNotifications;
  backgroundDelivery: FakeBackgroundDelivery;
  mediaPicker: FakeMediaPicker;
  imageEncoder: FakeImageEncoder;
  files: FakeFileStore;
  fileTransfer: FakeFileTransfer;
  mediaViews: FakeMediaViews;
}

/** Creates an in-memory Android phone: online, in the foreground and signed out. */
export function createFakePlatform(): FakePlatform {
  const files = new FakeFileStore();
  const pushGateway = new FakePushGateway();
  return {
    tokenStore: new FakeTokenStore(),
    cache: new FakeEncryptedCache(),
    preferences: new FakePreferenceStore(),
    network: new FakeNetworkState(),
    lifecycle: new FakeAppLifecycle(),
    links: new FakeLinks(),
    device: {
      operatingSystem: 'android',
      label: 'Pixel 9',
      regionCode: 'US',
      uses24HourClock: false,
      appVersion: packageJson.version,
    },
    clipboard: new FakeClipboard(),
    haptics: { triggerFeedback: () => undefined },
    shareSheet: new FakeShareSheet(),
    location: new FakeCoarseLocation(),
    pushGateway,
    createPushGateway: () => pushGateway,
    notifications: new FakeLocalNotifications(),
    backgroundDelivery: new FakeBackgroundDelivery(),
    mediaPicker: new FakeMediaPicker(files),
    imageEncoder: new FakeImageEncoder(files),
    files,
    fileTransfer: new FakeFileTransfer(files),
    mediaViews: new FakeMediaViews(),
  };
}
