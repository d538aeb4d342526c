import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type {
  CacheEntry,
  CacheOperation,
  CacheRange,
  EncryptedCache,
  PreferenceStore,
  TokenStore,
} from '@platform';

// Each tab is one phone: sessionStorage belongs to a tab and survives its reloads, and it holds
// the name of the tab's IndexedDB database.

interface TabSchema extends DBSchema {
  cache: { key: string; value: CacheEntry };
  files: { key: string; value: { path: string; blob: Blob; modifiedAtMs: number } };
}

export type TabDatabase = IDBPDatabase<TabSchema>;

export function openTabDatabase(): Promise<TabDatabase> {
  const name = sessionStorage.getItem('databaseName') ?? `porchlight-${crypto.randomUUID()}`;
  sessionStorage.setItem('databaseName', name);
  return openDB<TabSchema>(name, 1, {
    upgrade: database => {
      database.createObjectStore('cache', { keyPath: 'key' });
      database.createObjectStore('files', { keyPath: 'path' });
    },
  });
}

export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export class BrowserTokenStore implements TokenStore {
  async readToken(): Promise<string | null> {
    return sessionStorage.getItem('token');
  }

  async writeToken(token: string): Promise<void> {
    sessionStorage.setItem('token', token);
  }

  async eraseToken(): Promise<void> {
    sessionStorage.removeItem('token');
  }
}

export class BrowserPreferenceStore implements PreferenceStore {
  async getItem(key: string): Promise<string | null> {
    return sessionStorage.getItem(`preferences/${key}`);
  }

  async setItem(key: string, value: string): Promise<void> {
    sessionStorage.setItem(`preferences/${key}`, value);
  }

  async removeItem(key: string): Promise<void> {
    sessionStorage.removeItem(`preferences/${key}`);
  }
}

/** Not encrypted. */
export class BrowserCache implements EncryptedCache {
  constructor(private readonly database: TabDatabase) {}

  async readValue(key: string): Promise<string | null> {
    return (await this.database.get('cache', key))?.value ?? null;
  }

  /** Reads only the entries that it returns, as the phone's indexed query does. */
  async readRange({ prefix, beforeKey, limit }: CacheRange): Promise<CacheEntry[]> {
    const { store } = this.database.transaction('cache');
    const upperKey = beforeKey ?? `${prefix}\uffff`;
    const range = IDBKeyRange.bound(prefix, upperKey, false, true);
    const excluded = limit && (await (await store.openKeyCursor(range, 'prev'))?.advance(limit));
    return store.getAll(excluded ? IDBKeyRange.bound(excluded.key, upperKey, true, true) : range);
  }

  async writeBatch(operations: CacheOperation[]): Promise<void> {
    const { store, done } = this.database.transaction('cache', 'readwrite');
    const requests = operations.map(operation => {
      if (operation.type === 'put')
        return store.put({ key: operation.key, value: operation.value });
      return store.delete(
        operation.type === 'delete' ? operation.key : createPrefixRange(operation.prefix),
      );
    });
    await Promise.all([...requests, done]);
  }

  eraseAll(): Promise<void> {
    return this.database.clear('cache');
  }
}
