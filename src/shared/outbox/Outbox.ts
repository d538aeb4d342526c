import { v4 as createUuid } from 'uuid';

import type { Platform } from '@platform';
import type { Message, Quote } from '@shared/api';
import { logError, Timer } from '@shared/async';
import type { ConnectionStatus, RealtimeClient } from '@shared/realtime';
import type { SessionManager } from '@shared/session';
import { applyChangedQuotes, getChangedQuotes } from '@shared/sync';

import { AttachmentUploader } from './AttachmentUploader';
import { MessageSender } from './MessageSender';
import {
  type Attachment,
  getFilePaths,
  needsUpload,
  OUTBOX_DIRECTORY,
  type OutboxEntry,
} from './outboxEntry';
import { OutboxStorage } from './OutboxStorage';

const PENDING_TIMEOUT_MS = 10 * 60_000;

interface OutgoingMessage {
  groupId: string;
  attachment?: Attachment;
  text?: string | null;
  replyTo?: Quote | null;
  viewOnce?: boolean;
}

interface OutboxDependencies {
  platform: Platform;
  session: SessionManager;
  realtime: RealtimeClient;
  connection: ConnectionStatus;
}

/** The durable queue of the user's unsent messages. */
export class Outbox {
  readonly store: OutboxStorage['store'];
  readonly progressStore: AttachmentUploader['progressStore'];

  private readonly storage: OutboxStorage;
  private readonly sender: MessageSender;
  private readonly uploader: AttachmentUploader;
  private readonly timeoutTimer = new Timer();

  constructor(private readonly dependencies: OutboxDependencies) {
    const { platform, session, realtime, connection } = dependencies;
    const reconcile = (): void => this.reconcile();
    const storage = new OutboxStorage(platform.cache);
    this.storage = storage;
    this.sender = new MessageSender(storage, realtime, connection);
    this.uploader = new AttachmentUploader({
      platform,
      session,
      storage,
      onAttemptFailed: reconcile,
    });
    this.store = storage.store;
    this.progressStore = this.uploader.progressStore;
    storage.store.subscribe(reconcile);
    realtime.readinessChanged.subscribe(reconcile);
  }

  async start(): Promise<void> {
    // An upload that an app kill interrupted gets a full timeout again.
    this.uploader.lastProgressMs = Date.now();
    await this.storage.open();
    await this.deleteOrphanedFiles().catch(logError);
  }

  stop(): void {
    this.storage.close();
  }

  /** Takes ownership of an attachment's files, and returns the entry's `clientId`. */
  enqueueMessage(message: OutgoingMessage): string {
    const clientId = createUuid();
    this.storage.appendEntry({
      clientId,
      groupId: message.groupId,
      kind: message.attachment?.kind ?? 'text',
      text: message.text || null,
      replyTo: message.replyTo ?? null,
      viewOnce: message.viewOnce ?? false,
      attachment: message.attachment ?? null,
      mediaId: null,
      createdAt: new Date().toISOString(),
      state: 'pending',
      errorCode: null,
      pendingSinceMs: Date.now(),
    });
    return clientId;
  }

  retryEntry(clientId: string): void {
    const changes = { state: 'pending', errorCode: null, pendingSinceMs: Date.now() } as const;
    this.storage.updateEntry(clientId, changes);
  }

  /** Removes the entry and its files, cancelling its upload. */
  discardEntry(clientId: string): void {
    const entry = this.storage.findEntry(clientId);
    if (!entry) return;
    this.storage.removeEntry(clientId);
    this.deleteFiles(getFilePaths(entry)).catch(logError);
  }

  discardGroup(groupId: string): void {
    // Newest first, so that no removal starts the entry behind it.
    for (const entry of [...this.storage.entries].reverse()) {
      if (entry.groupId === groupId) this.discardEntry(entry.clientId);
    }
  }

  /** Removes the entries that `messages` confirm, and updates the quotes of the others. */
  applyMessages(messages: Message[]): void {
    if (this.storage.entries.length === 0) return;
    const userId = this.dependencies.session.store.getState().user?.id;
    for (const message of messages) {
      if (message.senderId === userId) this.discardEntry(message.clientId);
    }
    const changedQuotes = getChangedQuotes(messages);
    for (const entry of this.storage.entries) {
      const { replyTo } = applyChangedQuotes(entry, changedQuotes);
      if (replyTo !== entry.replyTo) this.storage.updateEntry(entry.clientId, { replyTo });
    }
  }

  /** Updates timeouts, sends and uploads from the entries and the connection. */
  reconcile(): void {
    const pending = this.storage.entries.filter(({ state }) => state === 'pending');
    const overdue = pending.filter(entry => this.getDeadlineMs(entry) <= Date.now());
    // The update calls this method again.
    if (overdue[0]) return this.storage.updateEntry(overdue[0].clientId, { state: 'failed' });

    this.sender.reconcile();
    this.uploader.reconcile(this.dependencies.connection.isOnline);
    const nextDeadlineMs = Math.min(...pending.map(entry => this.getDeadlineMs(entry)));
    if (nextDeadlineMs === Infinity) this.timeoutTimer.cancel();
    else this.timeoutTimer.start(nextDeadlineMs - Date.now(), () => this.reconcile());
  }

  private getDeadlineMs(entry: OutboxEntry): number {
    if (!needsUpload(entry)) return entry.pendingSinceMs + PENDING_TIMEOUT_MS;
    // A transfer has its own stall timeout, and the later uploads are queued.
    if (this.uploader.isTransferring && this.dependencies.connection.isOnline) return Infinity;
    return Math.max(entry.pendingSinceMs, this.uploader.lastProgressMs) + PENDING_TIMEOUT_MS;
  }

  /** Deletes the files left by an app kill just before an enqueue or just after a send. */
  private async deleteOrphanedFiles(): Promise<void> {
    const files = await this.dependencies.platform.files.listFiles(OUTBOX_DIRECTORY);
    const ownedPaths = this.storage.entries.flatMap(getFilePaths);
    const paths = files.map(({ name }) => `${OUTBOX_DIRECTORY}/${name}`);
    await this.deleteFiles(
      paths.filter(path => !ownedPaths.some(ownedPath => ownedPath.startsWith(path))),
    );
  }

  private async deleteFiles(paths: string[]): Promise<void> {
    await Promise.all(paths.map(path => this.dependencies.platform.files.deletePath(path)));
  }
}
