import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Emoji, Message } from '@shared/api';

export type SheetName = 'actions' | 'reactions' | 'deletion';

/** The transient state of one Group Chat screen. Each row selects only what concerns it. */
export interface ChatState {
  sheet: { name: SheetName; rowKey: string } | null;
  /** The text is kept apart from the draft, which returns after the edit. */
  edit: { message: Message; text: string } | null;
  highlightedSequence: number | null;
  /** The user's unconfirmed reactions by message id. A null emoji is a removal. */
  pendingReactions: Record<string, { emoji: Emoji | null } | undefined>;
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>(() => ({
    sheet: null,
    edit: null,
    highlightedSequence: null,
    pendingReactions: {},
  }));
}
