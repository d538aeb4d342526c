import { createStore } from 'zustand';

import type { Unsubscribe } from '@platform';
import { logError, Timer } from '@shared/async';
import { readRecords, writeRecord } from '@shared/cache';
import type { Services } from '@shared/services';

import type { MediaMessage } from './mediaMessage';
import { memoizeByServices } from './memoizeByServices';

const KEY_PREFIX = 'lease/';
/** Equals the server's lease duration. */
const LEASE_DURATION_MS = 10 * 60_000;

interface LeaseRecord {
  mediaId: string;
  leaseId: string;
  expiresAtMs: number;
}

/**
 * The leases of view-once media that was requested but has not arrived. The server records the
 * opening before it sends the first byte, so only the same lease can repeat the request. A lease is
 * in the encrypted cache until its media arrives, so that an app kill does not consume the view.
 */
class PendingLeases {
  /** Maps a media id to its lease id. */
  readonly store = createStore<Record<string, string | undefined>>(() => ({}));
  private readonly timersByMediaId = new Map<string, Timer>();

  constructor(private readonly services: Services) {}

  start(): Unsubscribe {
    const { events, session } = this.services;
    const subscriptions = [
      session.store.subscribe(({ deviceId }, previous) => {
        if (deviceId && deviceId !== previous.deviceId) this.restoreLeases().catch(logError);
      }),
      events.sessionEnded.subscribe(() => this.untrackAllLeases()),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.untrackAllLeases();
    };
  }

  findLeaseId(mediaId: string): string | undefined {
    return this.store.getState()[mediaId];
  }

  addLease({ media, viewOnceState }: MediaMessage, leaseId: string): void {
    // The server's time limit runs from the recorded opening, and a repeat does not extend it.
    if (viewOnceState !== 'unopened' && this.findLeaseId(media.id)) return;
    const record = { mediaId: media.id, leaseId, expiresAtMs: Date.now() + LEASE_DURATION_MS };
    this.trackLease(record);
    this.writeLease(media.id, record);
  }

  removeLease(mediaId: string): void {
    this.timersByMediaId.get(mediaId)?.cancel();
    if (!this.timersByMediaId.delete(mediaId)) return;
    this.store.setState({ [mediaId]: undefined });
    this.writeLease(mediaId, null);
  }

  private async restoreLeases(): Promise<void> {
    const { cache } = this.services.platform;
    for (const record of await readRecords<LeaseRecord>(cache, { prefix: KEY_PREFIX })) {
      if (record.expiresAtMs > Date.now()) this.trackLease(record);
      else this.writeLease(record.mediaId, null);
    }
  }

  private trackLease({ mediaId, leaseId, expiresAtMs }: LeaseRecord): void {
    const timer = this.timersByMediaId.get(mediaId) ?? new Timer();
    this.timersByMediaId.set(mediaId, timer);
    timer.start(expiresAtMs - Date.now(), () => this.removeLease(mediaId));
    this.store.setState({ [mediaId]: leaseId });
  }

  /** Empties the leases in memory and leaves the cache as it is. */
  private untrackAllLeases(): void {
    this.timersByMediaId.forEach(timer => timer.cancel());
    this.timersByMediaId.clear();
    this.store.setState({}, true);
  }

  private writeLease(mediaId: string, record: LeaseRecord | null): void {
    writeRecord(this.services.platform.cache, KEY_PREFIX + mediaId, record).catch(logError);
  }
}

export const getPendingLeases = memoizeByServices(services => new PendingLeases(services));

export function startPendingLeases(services: Services): Unsubscribe {
  return getPendingLeases(services).start();
}
