import type { ErrorCode, MediaKind, MessageKind, Quote } from '@shared/api';

/** The `FileStore` directory of the files that the outbox owns. */
export const OUTBOX_DIRECTORY = 'outbox';

export interface Attachment {
  kind: MediaKind;
  /** A `FileStore` path in `OUTBOX_DIRECTORY`. */
  path: string;
  /** The `FileStore` path of a video's JPEG frame. */
  thumbnailPath?: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
}

export interface OutboxEntry {
  clientId: string;
  groupId: string;
  kind: MessageKind;
  text: string | null;
  replyTo: Quote | null;
  viewOnce: boolean;
  attachment: Attachment | null;
  /** Set once the attachment is uploaded. */
  mediaId: string | null;
  /** ISO 8601 time on the device's clock, for display only. */
  createdAt: string;
  /** `failed` timed out; `rejected` was refused by the server. Both wait for the user. */
  state: 'pending' | 'failed' | 'rejected';
  errorCode: ErrorCode | null;
  /** Orders the entries independently of the device's clock. */
  queueIndex: number;
  /** When the entry was last enqueued, retried by the user or fully uploaded. */
  pendingSinceMs: number;
}

export function needsUpload(entry: OutboxEntry): boolean {
  return entry.attachment !== null && entry.mediaId === null;
}

export function getFilePaths({ attachment }: Pick<OutboxEntry, 'attachment'>): string[] {
  return [attachment?.path, attachment?.thumbnailPath].filter(path => path !== undefined);
}
