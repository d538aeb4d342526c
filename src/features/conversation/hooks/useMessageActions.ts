import { type RefObject, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Emoji, getErrorText, type Message, toApiError } from '@shared/api';
import { SerialQueue } from '@shared/async';
import { showErrorToast, showSuccessToast, type TextInputHandle } from '@shared/components';
import { useServices } from '@shared/services';
import { toQuote } from '@shared/sync';

import { saveReaction } from '../services/messageRequests';
import { applyReaction, findUserEmoji } from '../services/reactions';
import type { ChatState, ChatStore, SheetName } from '../store/chatStore';

export interface MessageActions {
  openSheet(name: SheetName, rowKey: string): void;
  closeSheet(): void;
  startReply(message: Message): void;
  startEdit(message: Message): void;
  copyText(text: string): void;
  openLink(url: string): void;
  /** Sets `emoji` as the user's reaction, or removes the reaction when it already is `emoji`. */
  toggleReaction(message: Message, emoji: Emoji): void;
}

/** Returns the same object on every render, so that rows can depend on it. */
export function useMessageActions(
  store: ChatStore,
  userId: string,
  inputRef: RefObject<TextInputHandle | null>,
): MessageActions {
  const { t } = useTranslation(['conversation', 'common']);
  const { api, drafts, platform, sync } = useServices();

  return useMemo(() => {
    const reactionQueue = new SerialQueue();

    function setPendingReaction(id: string, pending: ChatState['pendingReactions'][string]): void {
      store.setState(state => ({ pendingReactions: { ...state.pendingReactions, [id]: pending } }));
    }

    async function sendReaction(id: string, emoji: Emoji | null): Promise<void> {
      const pending = { emoji };
      setPendingReaction(id, pending);
      try {
        sync.applyMessage(await reactionQueue.enqueueTask(() => saveReaction(api, id, emoji)));
      } catch (error) {
        const isOffline = toApiError(error).kind === 'offline';
        showErrorToast(isOffline ? t('reactions.offline') : getErrorText(error));
      } finally {
        if (store.getState().pendingReactions[id] === pending) setPendingReaction(id, undefined);
      }
    }

    return {
      openSheet: (name, rowKey) => store.setState({ sheet: { name, rowKey } }),
      closeSheet: () => store.setState({ sheet: null }),
      startReply: message => {
        store.setState({ edit: null });
        drafts.updateDraft(message.groupId, { replyTo: toQuote(message) });
        inputRef.current?.focus();
      },
      startEdit: message => {
        store.setState({ edit: { message, text: message.text ?? '' } });
        inputRef.current?.focus();
      },
      copyText: text => {
        platform.clipboard.copyText(text);
        showSuccessToast(t('common:copied'));
      },
      openLink: url => {
        platform.links.openUrl(url).catch(() => showErrorToast(t('message.linkFailed')));
      },
      toggleReaction: (message, emoji) => {
        const pendingEmoji = store.getState().pendingReactions[message.id]?.emoji;
        const reactions = applyReaction(message.reactions, userId, pendingEmoji);
        platform.haptics.triggerFeedback('selection');
        void sendReaction(message.id, findUserEmoji(reactions, userId) === emoji ? null : emoji);
      },
    };
  }, [api, drafts, inputRef, platform, store, sync, t, userId]);
}
