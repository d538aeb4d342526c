import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform, Share } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type {
  AppLifecycle,
  Clipboard,
  DeviceInformation,
  Haptics,
  Links,
  NetworkState,
  ShareSheet,
} from '@platform';

export function createNetworkState(): NetworkState {
  // The default probe contacts a Google host, and says nothing about a server on the home network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

/** iOS is `inactive` under a system prompt or the app switcher, which counts as foreground. */
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe: listener => {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

export function getDeviceInformation(): DeviceInformation {
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    label: getModel(),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    appVersion: getVersion(),
  };
}

export const clipboard: Clipboard = { copyText: text => NativeClipboard.setString(text) };

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  error: 'notificationError',
} as const;

export const haptics: Haptics = { triggerFeedback: kind => trigger(HAPTIC_TYPES[kind]) };

export const shareSheet: ShareSheet = {
  shareText: async text => {
    await Share.share({ message: text });
  },
};
