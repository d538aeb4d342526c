import { createStore } from 'zustand';

import type { Unsubscribe } from '@platform';
import { Timer } from '@shared/async';
import type { Services } from '@shared/services';

import type { MediaMessage } from './mediaMessage';

/** Equals the server's lease duration. */
const LEASE_DURATION_MS = 10 * 60_000;

/**
 * The leases of view-once media that was requested but has not arrived, in memory only. The server
 * records the opening before it sends the first byte, so only the same lease can repeat the request.
 */
export class PendingLeases {
  /** Maps a media id to its lease id. */
  readonly store = createStore<Record<string, string | undefined>>(() => ({}));
  private readonly timersByMediaId = new Map<string, Timer>();

  findLeaseId(mediaId: string): string | undefined {
    return this.store.getState()[mediaId];
  }

  addLease({ media, viewOnceState }: MediaMessage, leaseId: string): void {
    const timer = this.timersByMediaId.get(media.id) ?? new Timer();
    this.timersByMediaId.set(media.id, timer);
    // The server's time limit runs from the recorded opening, and a repeat does not extend it.
    if (viewOnceState === 'unopened' || !timer.isRunning) {
      timer.start(LEASE_DURATION_MS, () => this.removeLease(media.id));
    }
    this.store.setState({ [media.id]: leaseId });
  }

  removeLease(mediaId: string): void {
    this.timersByMediaId.get(mediaId)?.cancel();
    if (this.timersByMediaId.delete(mediaId)) this.store.setState({ [mediaId]: undefined });
  }

  removeAllLeases(): void {
    [...this.timersByMediaId.keys()].forEach(mediaId => this.removeLease(mediaId));
  }
}

const leasesByServices = new WeakMap<Services, PendingLeases>();

export function getPendingLeases(services: Services): PendingLeases {
  const leases = leasesByServices.get(services) ?? new PendingLeases();
  leasesByServices.set(services, leases);
  return leases;
}

export function startPendingLeases(services: Services): Unsubscribe {
  const leases = getPendingLeases(services);
  const unsubscribe = services.events.sessionEnded.subscribe(() => leases.removeAllLeases());
  return () => {
    unsubscribe();
    leases.removeAllLeases();
  };
}
