import { createStore } from 'zustand/vanilla';

import type { Typist } from '@shared/api';
import { Timer } from '@shared/async';

import type { RealtimeClient } from './RealtimeClient';

const SIGNAL_INTERVAL_MS = 3_000;
const TYPIST_EXPIRY_MS = 6_000;

export class TypingTracker {
  readonly store = createStore<{ typists: Typist[] }>(() => ({ typists: [] }));

  private readonly expiryTimers = new Map<string, Timer>();
  private lastSignal = { groupId: '', sentAtMs: 0 };

  constructor(private readonly realtime: RealtimeClient) {
    realtime.subscribe('typing.started', ({ data }) => this.addTypist(data));
    realtime.subscribe('message.new', ({ data: { message } }) =>
      this.removeTypist(message.groupId, message.senderId),
    );
    realtime.subscribe('message.ack', () => this.resetThrottle());
    realtime.readinessChanged.subscribe(() => this.removeAllTypists());
  }

  /** Tells the group that the user is typing, at most once per `SIGNAL_INTERVAL_MS`. */
  sendTypingSignal(groupId: string): void {
    const elapsedMs = Date.now() - this.lastSignal.sentAtMs;
    if (groupId === this.lastSignal.groupId && elapsedMs < SIGNAL_INTERVAL_MS) return;
    this.lastSignal = { groupId, sentAtMs: Date.now() };
    this.realtime.sendFrame({ type: 'typing.start', data: { groupId } });
  }

  private resetThrottle(): void {
    this.lastSignal.sentAtMs = 0;
  }

  private addTypist(typist: Typist): void {
    const key = `${typist.groupId}/${typist.userId}`;
    let timer = this.expiryTimers.get(key);
    if (!timer) {
      timer = new Timer();
      this.expiryTimers.set(key, timer);
      this.store.setState(({ typists }) => ({ typists: [...typists, typist] }));
    }
    timer.start(TYPIST_EXPIRY_MS, () => this.removeTypist(typist.groupId, typist.userId));
  }

  private removeTypist(groupId: string, userId: string): void {
    const key = `${groupId}/${userId}`;
    this.expiryTimers.get(key)?.cancel();
    if (!this.expiryTimers.delete(key)) return;
    this.store.setState(({ typists }) => ({
      typists: typists.filter(typist => typist.groupId !== groupId || typist.userId !== userId),
    }));
  }

  private removeAllTypists(): void {
    for (const { groupId, userId } of this.store.getState().typists) {
      this.removeTypist(groupId, userId);
    }
  }
}
