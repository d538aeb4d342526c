import type {
  AppLifecycle,
  Clipboard,
  CoarseLocation,
  DeviceInformation,
  Haptics,
  Links,
  NetworkState,
  ShareSheet,
} from './device';
import type { FileStore, FileTransfer, ImageEncoder, MediaPicker, MediaViews } from './media';
import type {
  ActivitySource,
  BackgroundDelivery,
  LocalNotifications,
  PushGateway,
} from './notifications';
import type { EncryptedCache, PreferenceStore, TokenStore } from './storage';

export type * from './device';
export type * from './media';
export type * from './notifications';
export type * from './storage';

/** Every capability that needs a phone. An entry point hands one to `App`. */
export interface Platform {
  tokenStore: TokenStore;
  cache: EncryptedCache;
  preferences: PreferenceStore;
  network: NetworkState;
  lifecycle: AppLifecycle;
  links: Links;
  device: DeviceInformation;
  clipboard: Clipboard;
  haptics: Haptics;
  shareSheet: ShareSheet;
  location: CoarseLocation;
  createPushGateway: (activity: ActivitySource) => PushGateway;
  notifications: LocalNotifications;
  /** Null on iOS, which suspends every app in the background. */
  backgroundDelivery: BackgroundDelivery | null;
  mediaPicker: MediaPicker;
  imageEncoder: ImageEncoder;
  files: FileStore;
  fileTransfer: FileTransfer;
  mediaViews: MediaViews;
}
