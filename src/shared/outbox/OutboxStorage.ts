import { createStore } from 'zustand/vanilla';

import type { EncryptedCache } from '@platform';
import { logError } from '@shared/async';
import { readRecords, writeRecord } from '@shared/cache';

import type { OutboxEntry } from './outboxEntry';

const KEY_PREFIX = 'outbox/';

/** The outbox entries in queue order. Each change is written to the cache as it is displayed. */
export class OutboxStorage {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private isOpen = false;

  constructor(private readonly cache: EncryptedCache) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  async open(): Promise<void> {
    this.isOpen = true;
    const entries = await readRecords<OutboxEntry>(this.cache, { prefix: KEY_PREFIX });
    entries.sort((first, second) => first.queueIndex - second.queueIndex);
    if (this.isOpen) this.store.setState({ entries });
  }

  /** Empties the list in memory and leaves the cache as it is. */
  close(): void {
    this.isOpen = false;
    this.store.setState({ entries: [] });
  }

  findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries.find(entry => entry.clientId === clientId);
  }

  appendEntry(fields: Omit<OutboxEntry, 'queueIndex'>): void {
    const entry = { ...fields, queueIndex: (this.entries.at(-1)?.queueIndex ?? 0) + 1 };
    this.commit(entry.clientId, entry, [...this.entries, entry]);
  }

  updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    const entry = this.findEntry(clientId);
    if (!entry) return;
    const updated = { ...entry, ...changes };
    const entries = this.entries.map(other => (other === entry ? updated : other));
    this.commit(clientId, updated, entries);
  }

  removeEntry(clientId: string): void {
    const entries = this.entries.filter(entry => entry.clientId !== clientId);
    this.commit(clientId, null, entries);
  }

  private commit(clientId: string, record: OutboxEntry | null, entries: OutboxEntry[]): void {
    if (!this.isOpen) return;
    // With a full disk the entry is still sent from memory.
    writeRecord(this.cache, KEY_PREFIX + clientId, record).catch(logError);
    this.store.setState({ entries });
  }
}
