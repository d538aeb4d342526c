import type {
  CacheEntry,
  CacheOperation,
  CacheRange,
  EncryptedCache,
  PreferenceStore,
  TokenStore,
} from '@platform';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async eraseToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeEncryptedCache implements EncryptedCache {
  readonly entries = new Map<string, string>();
  /** When set, `writeBatch` rejects with it, as on a full disk. */
  writeError: Error | null = null;

  async readValue(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async readRange({ prefix, beforeKey, limit = Infinity }: CacheRange): Promise<CacheEntry[]> {
    const matches = [...this.entries]
      .map(([key, value]) => ({ key, value }))
      .filter(({ key }) => key.startsWith(prefix) && (beforeKey === undefined || key < beforeKey))
      .sort((first, second) => (first.key < second.key ? -1 : 1));
    return matches.slice(Math.max(0, matches.length - limit));
  }

  async writeBatch(operations: CacheOperation[]): Promise<void> {
    if (this.writeError) throw this.writeError;
    for (const operation of operations) {
      if (operation.type === 'put') this.entries.set(operation.key, operation.value);
      else if (operation.type === 'delete') this.entries.delete(operation.key);
      else this.deletePrefix(operation.prefix);
    }
  }

  async eraseAll(): Promise<void> {
    this.entries.clear();
  }

  private deletePrefix(prefix: string): void {
    for (const key of this.entries.keys()) {
      if (key.startsWith(prefix)) this.entries.delete(key);
    }
  }
}

export class FakePreferenceStore implements PreferenceStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
