import type {
  AppLifecycle,
  Clipboard,
  CoarseLocation,
  Coordinates,
  Links,
  NetworkState,
  ShareSheet,
  Unsubscribe,
} from '@platform';
import { Emitter } from './Emitter';

export class FakeNetworkState implements NetworkState {
  isOnline = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private state: 'foreground' | 'background' = 'foreground';
  private readonly changes = new Emitter<boolean>();

  subscribe = this.changes.subscribe;

  isForeground(): boolean {
    return this.state === 'foreground';
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground()) return;
    this.state = isForeground ? 'foreground' : 'background';
    this.changes.emit(isForeground);
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;
  private readonly incomingUrls = new Emitter<string>();

  subscribe = this.incomingUrls.subscribe;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  /** Delivers `url` to the running app, as a tap on a link in another app does. */
  receiveUrl(url: string): void {
    this.incomingUrls.emit(url);
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeCoarseLocation implements CoarseLocation {
  isGranted = false;
  /** The user's answer to the permission prompt. */
  grantsOnRequest = true;
  coordinates: Coordinates | null = { latitude: 48.8566, longitude: 2.3522 };

  async requestPermission(): Promise<boolean> {
    this.isGranted = this.grantsOnRequest;
    return this.isGranted;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    return this.isGranted ? this.coordinates : null;
  }
}
