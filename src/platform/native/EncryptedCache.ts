import { type DB, isSQLCipher, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { CacheEntry, CacheOperation, CacheRange, EncryptedCache } from '@platform';
import { SerialQueue } from '@shared/async';

import { deletePath, getPrivateDirectory } from './fileSystem';
import { eraseSecret, readSecret, secretNames, writeSecret } from './secrets';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const KEY_BYTES = 32;
/** Sorts after every ASCII character. */
const AFTER_ASCII = '\u0080';

function getDatabaseDirectory(): string {
  return `${getPrivateDirectory()}/database`;
}

/** Deletes the database first, since one whose key is lost can never be opened. */
async function createKey(): Promise<string> {
  await deletePath(getDatabaseDirectory());
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTES));
  const hexKey = Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
  await writeSecret(secretNames.cacheKey, hexKey);
  return hexKey;
}

async function openDatabase(): Promise<DB> {
  if (!isSQLCipher()) {
    throw new Error('op-sqlite ignores encryptionKey unless package.json enables sqlcipher');
  }
  const hexKey = (await readSecret(secretNames.cacheKey)) ?? (await createKey());
  const database = open({
    name: 'cache.sqlite',
    location: getDatabaseDirectory(),
    // SQLCipher uses this form as a raw key, which saves 256,000 PBKDF2 rounds on each launch.
    encryptionKey: `x'${hexKey}'`,
  });
  try {
    await database.execute('PRAGMA journal_mode = WAL');
    await database.execute(
      'CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}

function createStatement(operation: CacheOperation): SQLBatchTuple {
  switch (operation.type) {
    case 'put':
      return ['REPLACE INTO entries (key, value) VALUES (?, ?)', [operation.key, operation.value]];
    case 'delete':
      return ['DELETE FROM entries WHERE key = ?', [operation.key]];
    case 'deletePrefix':
      return [
        'DELETE FROM entries WHERE key >= ? AND key < ?',
        [operation.prefix, operation.prefix + AFTER_ASCII],
      ];
  }
}

/** One SQLCipher table, whose key is in the keychain. */
export class NativeEncryptedCache implements EncryptedCache {
  // op-sqlite lets a read overtake a batch that was issued before it.
  private readonly queue = new SerialQueue();
  private database: DB | null = null;

  constructor(storageReady: Promise<void>) {
    void this.queue.enqueueTask(() => storageReady);
  }

  readValue(key: string): Promise<string | null> {
    return this.enqueueQuery(async database => {
      const { rows } = await database.execute('SELECT value FROM entries WHERE key = ?', [key]);
      return rows[0] ? String(rows[0].value) : null;
    });
  }

  readRange({ prefix, beforeKey, limit = -1 }: CacheRange): Promise<CacheEntry[]> {
    const prefixEnd = prefix + AFTER_ASCII;
    const endKey = beforeKey !== undefined && beforeKey < prefixEnd ? beforeKey : prefixEnd;
    return this.enqueueQuery(async database => {
      const { rows } = await database.execute(
        'SELECT key, value FROM entries WHERE key >= ? AND key < ? ORDER BY key DESC LIMIT ?',
        [prefix, endKey, limit],
      );
      return rows.map(row => ({ key: String(row.key), value: String(row.value) })).reverse();
    });
  }

  writeBatch(operations: CacheOperation[]): Promise<void> {
    return this.enqueueQuery(async database => {
      // op-sqlite rejects an empty batch.
      if (operations.length > 0) await database.executeBatch(operations.map(createStatement));
    });
  }

  /** Destroys the key and the file, so it also recovers from a database that cannot be opened. */
  eraseAll(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      this.database?.close();
      this.database = null;
      await eraseSecret(secretNames.cacheKey);
      await deletePath(getDatabaseDirectory());
    });
  }

  private enqueueQuery<Result>(query: (database: DB) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      this.database ??= await openDatabase();
      return query(this.database);
    });
  }
}
