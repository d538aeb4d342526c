import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform as ReactNativePlatform } from 'react-native';

import type { MediaViews, Platform } from '@platform';

import { createBackgroundDelivery } from './backgroundDelivery';
import {
  clipboard,
  createNetworkState,
  getDeviceInformation,
  haptics,
  lifecycle,
  links,
  shareSheet,
} from './device';
import { NativeEncryptedCache } from './EncryptedCache';
import { createFileStore } from './fileStore';
import { createFileTransfer } from './fileTransfer';
import { imageEncoder } from './imageEncoder';
import { createCoarseLocation } from './location';
import { mediaPicker } from './mediaPicker';
import { createLocalNotifications } from './notifications';
import { PdfView } from './PdfView';
import { prepareStorage } from './prepareStorage';
import { createTokenStore } from './secrets';
import { VideoView } from './VideoView';

// Metro inlines named imports, so these getters defer both libraries until a viewer opens.
const mediaViews: MediaViews = {
  get VideoView() {
    return VideoView;
  },
  get PdfView() {
    return PdfView;
  },
};

/** Call once, while the entry file loads: notifee needs its handlers before the first event. */
export function createNativePlatform(createPushGateway: Platform['createPushGateway']): Platform {
  const storageReady = prepareStorage();
  return {
    tokenStore: createTokenStore(storageReady),
    cache: new NativeEncryptedCache(storageReady),
    preferences: AsyncStorage,
    network: createNetworkState(),
    lifecycle,
    links,
    device: getDeviceInformation(),
    clipboard,
    haptics,
    shareSheet,
    location: createCoarseLocation(),
    createPushGateway,
    notifications: createLocalNotifications(),
    backgroundDelivery: ReactNativePlatform.OS === 'android' ? createBackgroundDelivery() : null,
    mediaPicker,
    imageEncoder,
    files: createFileStore(storageReady),
    fileTransfer: createFileTransfer(storageReady),
    mediaViews,
  };
}
