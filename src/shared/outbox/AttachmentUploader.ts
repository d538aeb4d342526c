import { createStore } from 'zustand/vanilla';

import type { Platform } from '@platform';
import { type ApiError, isRetryable, toApiError } from '@shared/api';
import { getBackoffMs, Timer } from '@shared/async';
import type { SessionManager } from '@shared/session';

import { type Attachment, needsUpload, type OutboxEntry } from './outboxEntry';
import type { OutboxStorage } from './OutboxStorage';
import { uploadAttachment } from './uploadAttachment';

const STALL_TIMEOUT_MS = 90_000;

export interface UploadProgress {
  clientId: string | null;
  /** From 0 to 1. */
  fraction: number;
}

/** All attempts to upload one entry. */
interface Upload {
  clientId: string;
  /** Null between attempts. */
  controller: AbortController | null;
  failureCount: number;
  maxFraction: number;
}

interface UploaderDependencies {
  platform: Platform;
  session: SessionManager;
  storage: OutboxStorage;
  /** Called when an attempt has failed and its retry is scheduled. */
  onAttemptFailed: () => void;
}

/** Uploads attachments one at a time, in queue order. */
export class AttachmentUploader {
  readonly progressStore = createStore<UploadProgress>(() => ({ clientId: null, fraction: 0 }));
  /** When an upload last exceeded the progress of all its earlier attempts. */
  lastProgressMs = 0;

  /** Measures the stall timeout during an attempt, and the backoff between attempts. */
  private readonly timer = new Timer();
  private upload: Upload | null = null;

  constructor(private readonly dependencies: UploaderDependencies) {}

  get isTransferring(): boolean {
    return Boolean(this.upload?.controller);
  }

  /** Cancels the upload that can no longer continue, and starts the next one. */
  reconcile(isOnline: boolean): void {
    const waiting = this.dependencies.storage.entries.filter(
      entry => isOnline && entry.state === 'pending' && needsUpload(entry),
    );
    if (waiting.some(({ clientId }) => clientId === this.upload?.clientId)) return;
    this.endAttempt();
    this.upload = null;
    const [entry] = waiting;
    if (!entry?.attachment) return;
    this.upload = { clientId: entry.clientId, controller: null, failureCount: 0, maxFraction: 0 };
    void this.runAttempt(this.upload, entry, entry.attachment);
  }

  private endAttempt(): void {
    if (!this.upload) return;
    const { controller } = this.upload;
    this.upload.controller = null;
    controller?.abort();
    this.timer.cancel();
    this.progressStore.setState({ clientId: null, fraction: 0 });
  }

  private async runAttempt(
    upload: Upload,
    entry: OutboxEntry,
    attachment: Attachment,
  ): Promise<void> {
    const { platform, session, storage, onAttemptFailed } = this.dependencies;
    const controller = new AbortController();
    upload.controller = controller;
    const onProgress = (fraction: number): void => {
      if (upload.controller === controller) this.recordProgress(upload, fraction);
    };
    onProgress(0);

    const request = { ...session.getRemoteSource('/media'), signal: controller.signal, onProgress };
    const result = await uploadAttachment(platform, request, entry.groupId, attachment).catch(
      (error: unknown): ApiError => toApiError(error),
    );
    if (upload.controller !== controller) return;
    upload.controller = null;
    this.timer.cancel();
    this.progressStore.setState({ clientId: null, fraction: 0 });

    if ('id' in result) {
      this.lastProgressMs = Date.now();
      const uploaded = { mediaId: result.id, pendingSinceMs: Date.now(), errorCode: null };
      storage.updateEntry(entry.clientId, uploaded);
    } else if (result.status === 401) {
      await session.endRevokedSession();
    } else if (isRetryable(result)) {
      const backoffMs = getBackoffMs(upload.failureCount++);
      const delayMs = Math.max(backoffMs, (result.retryAfterSeconds ?? 0) * 1000);
      this.timer.start(delayMs, () => void this.runAttempt(upload, entry, attachment));
      if (result.code === 'storage_full') {
        storage.updateEntry(entry.clientId, { errorCode: result.code });
      }
      onAttemptFailed();
    } else {
      const fallbackCode = result.status === 413 ? 'media_too_large' : 'invalid_request';
      const errorCode = result.code ?? fallbackCode;
      storage.updateEntry(entry.clientId, { state: 'rejected', errorCode });
    }
  }

  private recordProgress(upload: Upload, fraction: number): void {
    if (fraction > upload.maxFraction) {
      upload.maxFraction = fraction;
      this.lastProgressMs = Date.now();
    }
    this.timer.start(STALL_TIMEOUT_MS, () => upload.controller?.abort());
    this.progressStore.setState({ clientId: upload.clientId, fraction });
  }
}
