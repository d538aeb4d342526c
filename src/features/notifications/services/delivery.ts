import i18next from 'i18next';

import type { Services } from '@shared/services';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Runs Android's foreground service exactly while it can lead to a notification. */
export async function updateBackgroundDelivery({ platform, session }: Services): Promise<void> {
  const { backgroundDelivery, lifecycle, notifications } = platform;
  if (!backgroundDelivery) return;
  const permission = await notifications.getPermission();
  if (permission !== 'granted' || session.store.getState().status !== 'signedIn') {
    await backgroundDelivery.stopService();
  } else if (lifecycle.isForeground()) {
    // Android refuses to start a foreground service from the background.
    await backgroundDelivery.startService({
      body: i18next.t('notifications:service.body'),
      channelName: i18next.t('notifications:service.channelName'),
    });
  }
}

export async function requestPermission(services: Services): Promise<void> {
  const { notifications, preferences } = services.platform;
  await preferences.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await notifications.requestPermission();
  await updateBackgroundDelivery(services);
}

/** Prompts at most once per installation. Settings offers the prompt again. */
export async function requestPermissionOnce(services: Services): Promise<void> {
  const { notifications, preferences } = services.platform;
  if (await preferences.getItem(PERMISSION_REQUESTED_KEY)) return;
  if ((await notifications.getPermission()) === 'undetermined') await requestPermission(services);
}
