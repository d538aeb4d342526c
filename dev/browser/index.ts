import { createSocketPushGateway } from '@features/notifications';
import type { Platform } from '@platform';

import { createFakePlatform, type FakePlatform } from '../fakes';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserFileTransfer } from './BrowserFileTransfer';
import { BrowserImageEncoder } from './BrowserImageEncoder';
import { BrowserMediaPicker } from './BrowserMediaPicker';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserVideoView } from './BrowserVideoView';
import {
  BrowserAppLifecycle,
  BrowserClipboard,
  BrowserCoarseLocation,
  BrowserLocalNotifications,
  BrowserNetworkState,
} from './device';
import {
  BrowserCache,
  BrowserPreferenceStore,
  BrowserTokenStore,
  openTabDatabase,
} from './storage';

type ControllableCapability =
  | 'network'
  | 'lifecycle'
  | 'links'
  | 'clipboard'
  | 'shareSheet'
  | 'location'
  | 'notifications'
  | 'backgroundDelivery';

export type BrowserPlatform = Omit<Platform, ControllableCapability> &
  Pick<FakePlatform, ControllableCapability> & {
    files: BrowserFileStore;
    mediaPicker: BrowserMediaPicker;
  };

/** Capabilities that a browser lacks (links, the share sheet) stay fakes that record. */
export async function createBrowserPlatform(): Promise<BrowserPlatform> {
  const database = await openTabDatabase();
  const files = new BrowserFileStore(database);
  return {
    ...createFakePlatform(),
    tokenStore: new BrowserTokenStore(),
    cache: new BrowserCache(database),
    preferences: new BrowserPreferenceStore(),
    network: new BrowserNetworkState(),
    lifecycle: new BrowserAppLifecycle(),
    clipboard: new BrowserClipboard(),
    location: new BrowserCoarseLocation(),
    createPushGateway: createSocketPushGateway,
    notifications: new BrowserLocalNotifications(),
    mediaPicker: new BrowserMediaPicker(files),
    imageEncoder: new BrowserImageEncoder(files),
    files,
    fileTransfer: new BrowserFileTransfer(files),
    mediaViews: { VideoView: BrowserVideoView, PdfView: BrowserPdfView },
  };
}
