import type { MessageRejection } from '@shared/api';
import { getBackoffMs, Timer } from '@shared/async';
import type { ConnectionStatus, RealtimeClient } from '@shared/realtime';

import { needsUpload, type OutboxEntry } from './outboxEntry';
import type { OutboxStorage } from './OutboxStorage';

interface Attempt {
  clientId: string;
  sendCount: number;
  retryTimer: Timer;
}

/** Sends entries over the socket: one at a time per group, repeated until it is answered. */
export class MessageSender {
  private readonly attemptsByGroup = new Map<string, Attempt>();

  constructor(
    private readonly storage: OutboxStorage,
    private readonly realtime: RealtimeClient,
    private readonly connection: ConnectionStatus,
  ) {
    realtime.subscribe('message.rejected', ({ data }) => this.handleRejection(data));
  }

  /** Ends the attempts that are over, and starts the next entry of each idle group. */
  reconcile(): void {
    const sendable = this.realtime.isReady
      ? this.storage.entries.filter(entry => entry.state === 'pending' && !needsUpload(entry))
      : [];
    for (const [groupId, attempt] of this.attemptsByGroup) {
      if (sendable.some(({ clientId }) => clientId === attempt.clientId)) continue;
      attempt.retryTimer.cancel();
      this.attemptsByGroup.delete(groupId);
      this.connection.setFailing(`send/${groupId}`, false);
    }
    for (const entry of sendable) {
      if (this.attemptsByGroup.has(entry.groupId)) continue;
      const attempt = { clientId: entry.clientId, sendCount: 0, retryTimer: new Timer() };
      this.attemptsByGroup.set(entry.groupId, attempt);
      this.sendEntry(entry, attempt);
    }
  }

  private sendEntry(entry: OutboxEntry, attempt: Attempt): void {
    const { groupId, clientId, kind, text, replyTo, mediaId, viewOnce } = entry;
    // A missing ack is the first sign of a half-open socket.
    if (attempt.sendCount > 0) this.realtime.checkConnection();
    attempt.retryTimer.start(getBackoffMs(attempt.sendCount++), () =>
      this.sendEntry(entry, attempt),
    );
    this.realtime.sendFrame({
      type: 'message.send',
      data: { groupId, clientId, kind, text, replyToId: replyTo?.id ?? null, mediaId, viewOnce },
    });
  }

  private handleRejection({ clientId, status, code, retryAfterSeconds }: MessageRejection): void {
    const entry = this.storage.findEntry(clientId);
    if (entry?.state !== 'pending') return;
    if (status !== 429 && status < 500) {
      // The server purges an unsent upload after a day, so a retry must upload again.
      const mediaId = code === 'media_unavailable' ? null : entry.mediaId;
      return this.storage.updateEntry(clientId, { state: 'rejected', errorCode: code, mediaId });
    }
    const attempt = this.attemptsByGroup.get(entry.groupId);
    if (attempt?.clientId !== clientId) return;
    this.connection.setFailing(`send/${entry.groupId}`, status >= 500);
    if (retryAfterSeconds) {
      attempt.retryTimer.start(retryAfterSeconds * 1000, () => this.sendEntry(entry, attempt));
    }
  }
}
