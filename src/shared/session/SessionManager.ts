import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform, RemoteSource } from '@platform';
import { type Credentials, formatAuthorization, type Session, type User } from '@shared/api';
import { logError, SerialQueue } from '@shared/async';
import { readRecord, writeRecord } from '@shared/cache';

import type { PendingSignOut, SignOutQueue } from './SignOutQueue';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';

export type SessionStatus = 'restoring' | 'signedOut' | 'needsLocationConsent' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  serverUrl: string;
  user: User | null;
  deviceId: string | null;
  /** Null until the user has answered Location Consent on this device. */
  locationConsent: boolean | null;
  /** Set when the server, not the user, ended the last session. */
  endReason: 'revoked' | null;
}

type SessionRecord = Pick<SessionState, 'serverUrl' | 'user' | 'deviceId' | 'locationConsent'>;

/** The work that lasts for one session. */
export interface SessionRuntime {
  /** Loads cached data and connects. */
  start(): Promise<void>;
  /** Cancels requests and timers synchronously; resolves when features have cleaned up. */
  stop(): Promise<void>;
}

interface SessionDependencies {
  platform: Platform;
  defaultServerUrl: string;
  signOutQueue: SignOutQueue;
  runtime: SessionRuntime;
}

function getActiveStatus(locationConsent: boolean | null): SessionStatus {
  return locationConsent === null ? 'needsLocationConsent' : 'signedIn';
}

export class SessionManager {
  readonly store: StoreApi<SessionState>;
  private readonly transitions = new SerialQueue();
  private token: string | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    this.store = createStore<SessionState>(() => ({
      status: 'restoring',
      serverUrl: dependencies.defaultServerUrl,
      user: null,
      deviceId: null,
      locationConsent: null,
      endReason: null,
    }));
  }

  getCredentials(): Credentials {
    return { serverUrl: this.store.getState().serverUrl, token: this.token };
  }

  /** Returns the URL and headers of an API `path`, for transfers that bypass the API client. */
  getRemoteSource(path: string): RemoteSource {
    const { serverUrl, token } = this.getCredentials();
    return {
      url: serverUrl + path,
      headers: token ? { Authorization: formatAuthorization(token) } : {},
    };
  }

  /** Resumes the stored session without a network request. */
  restoreSession(): Promise<void> {
    return this.transitions.enqueueTask(async () => {
      // Storage that is unreadable now may be readable on the next launch, so nothing is erased.
      await this.loadStoredSession().catch(logError);
      if (!this.token) this.store.setState({ status: 'signedOut' });
    });
  }

  /** Has no effect during a session, whose token must reach only the server that issued it. */
  setServerUrl(url: string): void {
    if (this.token) return;
    const serverUrl = url.replace(/\/+$/, '');
    this.store.setState({ serverUrl });
    this.dependencies.platform.preferences.setItem(SERVER_URL_KEY, serverUrl).catch(logError);
  }

  startSession({ token, user, device }: Session): Promise<void> {
    const { cache, tokenStore } = this.dependencies.platform;
    return this.transitions.enqueueTask(async () => {
      if (this.token) throw new Error('startSession was called during an active session');
      const { serverUrl } = this.store.getState();
      const record = { serverUrl, user, deviceId: device.id, locationConsent: null };
      await this.eraseLocalData();
      await writeRecord(cache, SESSION_KEY, record);
      await tokenStore.writeToken(token);
      await this.activateSession(token, record);
    });
  }

  async setLocationConsent(locationConsent: boolean): Promise<void> {
    await this.updateRecord({ locationConsent, status: 'signedIn' });
  }

  setUser(user: User): void {
    if (user.id === this.store.getState().user?.id) this.updateRecord({ user }).catch(logError);
  }

  clearEndReason(): void {
    this.store.setState({ endReason: null });
  }

  /** Ends the session on this device at once, and on the server as soon as it is reachable. */
  async signOut(): Promise<void> {
    const { serverUrl, deviceId } = this.store.getState();
    if (!this.token || !deviceId) return;
    await this.endSession(null, [{ serverUrl, deviceId, token: this.token }]);
  }

  /** Ends the session after a 401 response or close code 4401. */
  async endRevokedSession(): Promise<void> {
    if (this.token) await this.endSession('revoked', []);
  }

  private async loadStoredSession(): Promise<void> {
    const { cache, preferences, tokenStore } = this.dependencies.platform;
    const serverUrl = await preferences.getItem(SERVER_URL_KEY);
    if (serverUrl) this.store.setState({ serverUrl });
    const [token, record] = await Promise.all([
      tokenStore.readToken(),
      readRecord<SessionRecord>(cache, SESSION_KEY),
    ]);
    if (token && record) await this.activateSession(token, record);
    // One without the other remains after an interrupted erase or a reinstall.
    else if (token || record) await this.eraseLocalData();
    this.dependencies.signOutQueue.flush();
  }

  private async activateSession(token: string, record: SessionRecord): Promise<void> {
    this.token = token;
    this.store.setState({ ...record, endReason: null });
    await this.dependencies.runtime.start().catch(logError);
    if (this.token) this.store.setState({ status: getActiveStatus(record.locationConsent) });
  }

  private async updateRecord(changes: Partial<SessionState>): Promise<void> {
    if (!this.token) return;
    this.store.setState(changes);
    const { serverUrl, user, deviceId, locationConsent } = this.store.getState();
    const record: SessionRecord = { serverUrl, user, deviceId, locationConsent };
    await writeRecord(this.dependencies.platform.cache, SESSION_KEY, record);
  }

  private endSession(
    endReason: SessionState['endReason'],
    signOuts: PendingSignOut[],
  ): Promise<void> {
    this.token = null;
    this.store.setState({
      status: 'signedOut',
      endReason,
      user: null,
      deviceId: null,
      locationConsent: null,
    });
    const stopped = this.dependencies.runtime.stop();
    return this.transitions.enqueueTask(async () => {
      await stopped;
      await this.eraseLocalData(signOuts).catch(logError);
    });
  }

  /** Erases the token, cache, outbox, drafts, files and notifications. */
  private async eraseLocalData(newSignOuts: PendingSignOut[] = []): Promise<void> {
    const { platform, signOutQueue } = this.dependencies;
    const earlierSignOuts = await signOutQueue.readPending().catch(() => []);
    await Promise.all([
      platform.tokenStore.eraseToken().catch(logError),
      platform.files.eraseAll().catch(logError),
      platform.notifications.cancelAllNotifications().catch(logError),
    ]);
    // The session record goes last: while it remains, the next launch repeats this erase.
    await platform.cache.eraseAll();
    await signOutQueue.enqueueAll([...earlierSignOuts, ...newSignOuts]);
  }
}
