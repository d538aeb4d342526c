import type {
  ActivityNotification,
  BackgroundDelivery,
  LocalNotifications,
  NotificationPermission,
  PushGateway,
  ServiceNotice,
  Unsubscribe,
  Wake,
} from '@platform';
import { Emitter } from './Emitter';

export class FakePushGateway implements PushGateway {
  readonly registeredDeviceIds: string[] = [];
  private readonly wakes = new Emitter<Wake>();

  onWake = this.wakes.subscribe;

  async register(deviceId: string): Promise<void> {
    this.registeredDeviceIds.push(deviceId);
  }

  triggerWake(wake: Wake): void {
    this.wakes.emit(wake);
  }
}

export class FakeLocalNotifications implements LocalNotifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  grantsOnRequest = true;
  /** The notification tray, oldest first. */
  displayed: ActivityNotification[] = [];
  private readonly taps = new Emitter<string>();
  private launchGroupId: string | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.grantsOnRequest ? 'granted' : 'denied';
    }
    return this.permission;
  }

  async showNotification(notification: ActivityNotification): Promise<void> {
    if (this.permission === 'denied') return;
    this.displayed = [...this.listOtherGroups(notification.groupId), notification];
  }

  async cancelNotification(groupId: string): Promise<void> {
    this.displayed = this.listOtherGroups(groupId);
  }

  async cancelAllNotifications(): Promise<void> {
    this.displayed = [];
  }

  onTap(handler: (groupId: string) => void): Unsubscribe {
    if (this.launchGroupId !== null) handler(this.launchGroupId);
    this.launchGroupId = null;
    return this.taps.subscribe(handler);
  }

  /** Before the app subscribes, this is the tap that launches it. */
  tapNotification(groupId: string): void {
    this.displayed = this.listOtherGroups(groupId);
    if (this.taps.listenerCount === 0) this.launchGroupId = groupId;
    this.taps.emit(groupId);
  }

  private listOtherGroups(groupId: string): ActivityNotification[] {
    return this.displayed.filter(notification => notification.groupId !== groupId);
  }
}

export class FakeBackgroundDelivery implements BackgroundDelivery {
  /** Null while the service is stopped. */
  notice: ServiceNotice | null = null;
  hasBatteryRestriction = false;
  batterySettingsOpenCount = 0;

  async startService(notice: ServiceNotice): Promise<void> {
    this.notice = notice;
  }

  async stopService(): Promise<void> {
    this.notice = null;
  }

  async isBatteryRestricted(): Promise<boolean> {
    return this.hasBatteryRestriction;
  }

  async openBatterySettings(): Promise<void> {
    this.batterySettingsOpenCount += 1;
  }
}
