import type { Unsubscribe } from './device';

export interface Wake {
  groupId: string;
}

export interface PushGateway {
  register(deviceId: string): Promise<void>;
  onWake(handler: (wake: Wake) => void): Unsubscribe;
}

/** Reports other members' new messages from the app's own socket. */
export interface ActivitySource {
  subscribe(listener: (wake: Wake) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ActivityNotification {
  body: string;
  /** Name of the Android channel in the system settings. */
  channelName: string;
  /** Travels in the notification's data and is never displayed. */
  groupId: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces an earlier notification of the same group. */
  showNotification(notification: ActivityNotification): Promise<void>;
  cancelNotification(groupId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onTap(handler: (groupId: string) => void): Unsubscribe;
}

export interface ServiceNotice {
  body: string;
  channelName: string;
}

/** Keeps the process, and so the socket, alive in the background. */
export interface BackgroundDelivery {
  startService(notice: ServiceNotice): Promise<void>;
  stopService(): Promise<void>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
