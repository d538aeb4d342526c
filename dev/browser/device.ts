import type { NotificationPermission } from '@platform';

import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeCoarseLocation,
  FakeNetworkState,
} from '../fakes/device';
import { FakeLocalNotifications } from '../fakes/notifications';

export class BrowserNetworkState extends FakeNetworkState {
  constructor() {
    super();
    this.setOnline(navigator.onLine);
    window.addEventListener('online', () => this.setOnline(true));
    window.addEventListener('offline', () => this.setOnline(false));
  }
}

export class BrowserAppLifecycle extends FakeAppLifecycle {
  constructor() {
    super();
    this.setForeground(!document.hidden);
    document.addEventListener('visibilitychange', () => this.setForeground(!document.hidden));
  }
}

export class BrowserClipboard extends FakeClipboard {
  override copyText(text: string): void {
    super.copyText(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  }
}

/** Keeps the permission across reloads. */
export class BrowserCoarseLocation extends FakeCoarseLocation {
  override isGranted = sessionStorage.getItem('isLocationGranted') === 'true';

  override async requestPermission(): Promise<boolean> {
    const isGranted = await super.requestPermission();
    sessionStorage.setItem('isLocationGranted', String(isGranted));
    return isGranted;
  }
}

/** Keeps the permission across reloads. The preview's panel displays the tray. */
export class BrowserLocalNotifications extends FakeLocalNotifications {
  override permission = (sessionStorage.getItem('notificationPermission') ??
    'undetermined') as NotificationPermission;

  override async requestPermission(): Promise<NotificationPermission> {
    const permission = await super.requestPermission();
    sessionStorage.setItem('notificationPermission', permission);
    return permission;
  }
}
