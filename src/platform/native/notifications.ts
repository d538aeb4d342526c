import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { ActivityNotification, LocalNotifications, NotificationPermission } from '@platform';
import { logError } from '@shared/async';
import { palettes } from '@shared/theme';

const ACTIVITY_CHANNEL_ID = 'activity';
const PROMPT_SHOWN_KEY = 'notificationPromptShown';
/** Android 13, the first version with a notification prompt. */
const PROMPT_API_LEVEL = 33;

export const commonAndroidOptions: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: palettes.light.primary,
  // A tap opens the app only with this id.
  pressAction: { id: 'default' },
};

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(ACTIVITY_CHANNEL_ID)) ? 'denied' : 'granted';
  }
  // Android also reports DENIED before its first prompt.
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= PROMPT_API_LEVEL;
  return hasPrompt && !(await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  return getPermission();
}

async function showNotification(notification: ActivityNotification): Promise<void> {
  const { body, channelName, groupId } = notification;
  await notifee.createChannel({
    id: ACTIVITY_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: groupId,
    body,
    data: { groupId, tapId: createUuid() },
    android: {
      ...commonAndroidOptions,
      channelId: ACTIVITY_CHANNEL_ID,
      // Android 7 has no channels, and reads these from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  });
}

export function createLocalNotifications(): LocalNotifications {
  const tapHandlers = new Set<(groupId: string) => void>();
  let lastTapId: unknown;

  // The tap that launches the app can arrive both as an event and as the initial notification.
  function reportTap(notification: Notification | undefined): void {
    const { groupId, tapId } = notification?.data ?? {};
    if (typeof groupId !== 'string' || tapId === lastTapId || tapHandlers.size === 0) return;
    lastTapId = tapId;
    tapHandlers.forEach(handler => handler(groupId));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    showNotification,
    cancelNotification: groupId => notifee.cancelNotification(groupId),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onTap: handler => {
      tapHandlers.add(handler);
      notifee.getInitialNotification().then(initial => reportTap(initial?.notification), logError);
      return () => void tapHandlers.delete(handler);
    },
  };
}
