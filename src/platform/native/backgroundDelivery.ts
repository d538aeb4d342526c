import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

import type { BackgroundDelivery, ServiceNotice } from '@platform';
import { SerialQueue } from '@shared/async';

import { commonAndroidOptions } from './notifications';

const SERVICE_ID = 'connection';

/** The service's type comes from AndroidManifest.xml. A repeated call only updates the notice. */
async function startService({ body, channelName }: ServiceNotice): Promise<void> {
  await notifee.createChannel({
    id: SERVICE_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: SERVICE_ID,
    body,
    android: {
      ...commonAndroidOptions,
      channelId: SERVICE_ID,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      importance: AndroidImportance.LOW,
      visibility: AndroidVisibility.SECRET,
    },
  });
}

export function createBackgroundDelivery(): BackgroundDelivery {
  // Android runs JavaScript timers in the background only while this headless task is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // A stop must not overtake a start that is still creating its channel.
  const queue = new SerialQueue();
  return {
    startService: notice => queue.enqueueTask(() => startService(notice)),
    stopService: () => queue.enqueueTask(() => notifee.stopForegroundService()),
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
