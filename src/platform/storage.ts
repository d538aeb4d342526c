/** Holds the session token in the OS keychain. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  eraseToken(): Promise<void>;
}

export interface CacheEntry {
  key: string;
  value: string;
}

export interface CacheRange {
  prefix: string;
  /** Exclusive upper bound, as a whole key. */
  beforeKey?: string;
  /** Keeps the last `limit` entries of the range. */
  limit?: number;
}

export type CacheOperation =
  | { type: 'put'; key: string; value: string }
  | { type: 'delete'; key: string }
  | { type: 'deletePrefix'; prefix: string };

/** Ordered key-value store, encrypted at rest. Keys are ASCII. Calls complete in call order. */
export interface EncryptedCache {
  readValue(key: string): Promise<string | null>;
  /** Returns entries in ascending key order. */
  readRange(range: CacheRange): Promise<CacheEntry[]>;
  /** Applies `operations` in order, in one transaction. */
  writeBatch(operations: CacheOperation[]): Promise<void>;
  eraseAll(): Promise<void>;
}

/** Unencrypted store that survives sign-out. It holds no message content. */
export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
