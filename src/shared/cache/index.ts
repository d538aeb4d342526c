import type { CacheOperation, CacheRange, EncryptedCache } from '@platform';

export async function readRecord<Value>(cache: EncryptedCache, key: string): Promise<Value | null> {
  const json = await cache.readValue(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export async function readRecords<Value>(
  cache: EncryptedCache,
  range: CacheRange,
): Promise<Value[]> {
  const entries = await cache.readRange(range);
  return entries.map(entry => JSON.parse(entry.value) as Value);
}

export function createPutOperation(key: string, record: unknown): CacheOperation {
  return { type: 'put', key, value: JSON.stringify(record) };
}

/** Writes `record` as JSON, or deletes `key` when `record` is null. */
export function writeRecord(cache: EncryptedCache, key: string, record: unknown): Promise<void> {
  return cache.writeBatch([
    record === null ? { type: 'delete', key } : createPutOperation(key, record),
  ]);
}
