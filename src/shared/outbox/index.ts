export { useOutboxEntries, useOutboxGroupIds, useUploadProgress } from './hooks';
export { Outbox } from './Outbox';
export { getFilePaths, OUTBOX_DIRECTORY } from './outboxEntry';
export type { Attachment, OutboxEntry } from './outboxEntry';
