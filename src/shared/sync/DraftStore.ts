import { createStore } from 'zustand/vanilla';

import type { EncryptedCache } from '@platform';
import type { Message, Quote } from '@shared/api';
import { logError } from '@shared/async';
import { readRecords, writeRecord } from '@shared/cache';

import { applyChangedQuotes, getChangedQuotes } from './messageMerge';

const KEY_PREFIX = 'draft/';

export interface Draft {
  text: string;
  replyTo: Quote | null;
}

export const EMPTY_DRAFT: Draft = { text: '', replyTo: null };

/** The unsent text and reply target of each group, by group id. */
export class DraftStore {
  readonly store = createStore<Record<string, Draft>>(() => ({}));
  private isStarted = false;

  constructor(private readonly cache: EncryptedCache) {}

  async start(): Promise<void> {
    this.isStarted = true;
    const records = await readRecords<[string, Draft]>(this.cache, { prefix: KEY_PREFIX });
    if (this.isStarted) this.store.setState(Object.fromEntries(records), true);
  }

  stop(): void {
    this.isStarted = false;
    this.store.setState({}, true);
  }

  getDraft(groupId: string): Draft {
    return this.store.getState()[groupId] ?? EMPTY_DRAFT;
  }

  updateDraft(groupId: string, changes: Partial<Draft>): void {
    if (!this.isStarted) return;
    const draft = { ...this.getDraft(groupId), ...changes };
    const isEmpty = draft.text === '' && draft.replyTo === null;
    this.store.setState({ [groupId]: isEmpty ? EMPTY_DRAFT : draft });
    writeRecord(this.cache, KEY_PREFIX + groupId, isEmpty ? null : [groupId, draft]).catch(
      logError,
    );
  }

  clearDraft(groupId: string): void {
    this.updateDraft(groupId, EMPTY_DRAFT);
  }

  /** Updates the reply targets that are among the edited or deleted `messages`. */
  updateQuotes(messages: Message[]): void {
    const changedQuotes = getChangedQuotes(messages);
    for (const [groupId, draft] of Object.entries(this.store.getState())) {
      const updated = applyChangedQuotes(draft, changedQuotes);
      if (updated !== draft) this.updateDraft(groupId, updated);
    }
  }
}
