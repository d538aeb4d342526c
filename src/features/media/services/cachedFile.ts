import { getExpiryMs, type MediaMessage } from './mediaMessage';

export type CacheVariant = 'thumbnail' | 'photo';

/** Everything that decides whether a file may stay. Its name encodes it, so no index is kept. */
export interface CachedFile {
  groupId: string;
  messageId: string;
  /** Infinity for media that never expires. */
  expiryMs: number;
  variant: CacheVariant;
}

const FILE_NAME_PATTERN = /^([^_]+)_([^_]+)_(\d+|Infinity)_(thumbnail|photo)\.jpg/;

export function formatCacheFileName(message: MediaMessage, variant: CacheVariant): string {
  return `${message.groupId}_${message.id}_${getExpiryMs(message.media)}_${variant}.jpg`;
}

export function parseCacheFileName(name: string): CachedFile | null {
  const [, groupId, messageId, expiry, variant] = FILE_NAME_PATTERN.exec(name) ?? [];
  if (!groupId || !messageId) return null;
  return { groupId, messageId, expiryMs: Number(expiry), variant: variant as CacheVariant };
}
