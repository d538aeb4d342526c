import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Message, Reaction } from '@shared/api';
import { useRequiredContext } from '@shared/hooks';

import { applyReaction } from '../services/reactions';
import type { ChatStore } from '../store/chatStore';
import type { MessageActions } from './useMessageActions';

/** Every row re-renders when this value changes, so it holds nothing that changes per message. */
export interface ChatContextValue {
  groupId: string;
  userId: string;
  canPost: boolean;
  store: ChatStore;
  actions: MessageActions;
  showMessage(sequence: number): void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  return useRequiredContext(ChatContext, 'ChatContext');
}

/** Returns the reactions to `message`, with the user's unconfirmed one applied. */
export function useReactions(message: Message): Reaction[] {
  const { store, userId } = useChatContext();
  const pendingEmoji = useStore(store, state => state.pendingReactions[message.id]?.emoji);
  return applyReaction(message.reactions, userId, pendingEmoji);
}
