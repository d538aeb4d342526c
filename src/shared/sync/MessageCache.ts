import type { CacheOperation, EncryptedCache } from '@platform';
import type { Message } from '@shared/api';
import { createPutOperation, readRecord, readRecords } from '@shared/cache';

import { getChangedQuotes, mergeMessage, withNewerQuote } from './messageMerge';

/** The cache holds every message from `oldestSequence` on, as of `syncedRevision` or later. */
export interface CachedRange {
  /** Zero once the group's first message is cached. */
  oldestSequence: number;
  /** No cached message has a higher sequence. */
  newestSequence: number;
  syncedRevision: number;
  hasLoadedHistory: boolean;
}

/** Pads `sequence` so that key order equals numeric order. */
function formatSequence(sequence: number): string {
  return String(sequence).padStart(16, '0');
}

export function getGroupKeyPrefix(groupId: string): string {
  return `group/${groupId}/`;
}

/** One group's messages in the encrypted cache, with an index from each message to its replies. */
export class MessageCache {
  private readonly prefix: string;

  constructor(
    private readonly cache: EncryptedCache,
    groupId: string,
  ) {
    this.prefix = getGroupKeyPrefix(groupId);
  }

  readCachedRange(): Promise<CachedRange | null> {
    return readRecord(this.cache, `${this.prefix}range`);
  }

  /** Returns the last `limit` messages below `beforeSequence`, which may be `Infinity`. */
  readMessages(beforeSequence: number, limit: number): Promise<Message[]> {
    return readRecords(this.cache, {
      prefix: `${this.prefix}message/`,
      beforeKey: Number.isFinite(beforeSequence) ? this.getMessageKey(beforeSequence) : undefined,
      limit,
    });
  }

  /**
   * Returns the batch that moves the cache from `range` to `nextRange`. It stores the `messages`
   * inside `nextRange`, and updates the cached quotes of all of them.
   */
  async prepareBatch(
    messages: Message[],
    range: CachedRange,
    nextRange: CachedRange,
  ): Promise<CacheOperation[]> {
    const updates = new Map<number, Message>();
    const storable = messages.filter(({ sequence }) => sequence >= nextRange.oldestSequence);
    await Promise.all(
      storable.map(async message => {
        const { sequence } = message;
        const mayBeCached = sequence >= range.oldestSequence && sequence <= range.newestSequence;
        const cached = mayBeCached ? await this.readMessage(sequence) : null;
        const merged = cached ? mergeMessage(cached, message) : message;
        if (merged !== cached) updates.set(sequence, merged);
      }),
    );
    await this.addQuoteUpdates(messages, updates);
    return [
      ...[...updates.values()].flatMap(message => this.createPutOperations(message)),
      createPutOperation(`${this.prefix}range`, nextRange),
    ];
  }

  private async addQuoteUpdates(messages: Message[], updates: Map<number, Message>): Promise<void> {
    await Promise.all(
      [...getChangedQuotes(messages).values()].map(async quote => {
        const prefix = this.getRepliesPrefix(quote.sequence);
        for (const sequence of await readRecords<number>(this.cache, { prefix })) {
          const reply = updates.get(sequence) ?? (await this.readMessage(sequence));
          const updated = reply && withNewerQuote(reply, quote);
          if (updated && updated !== reply) updates.set(sequence, updated);
        }
      }),
    );
  }

  private createPutOperations(message: Message): CacheOperation[] {
    const { sequence, replyTo } = message;
    const operations = [createPutOperation(this.getMessageKey(sequence), message)];
    if (replyTo) {
      const indexKey = this.getRepliesPrefix(replyTo.sequence) + formatSequence(sequence);
      operations.push(createPutOperation(indexKey, sequence));
    }
    return operations;
  }

  private readMessage(sequence: number): Promise<Message | null> {
    return readRecord(this.cache, this.getMessageKey(sequence));
  }

  private getMessageKey(sequence: number): string {
    return `${this.prefix}message/${formatSequence(sequence)}`;
  }

  private getRepliesPrefix(quotedSequence: number): string {
    return `${this.prefix}replies/${formatSequence(quotedSequence)}/`;
  }
}
