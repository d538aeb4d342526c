import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getErrorText, type Message, type Quote } from '@shared/api';
import { showErrorToast } from '@shared/components';
import { useServices } from '@shared/services';
import { useDraft } from '@shared/sync';
import { countCodePoints, MAX_TEXT_LENGTH } from '@shared/utils/textLength';

import { editMessage } from '../services/messageRequests';
import { useChatContext } from './useChatContext';

interface ComposerState {
  text: string;
  /** Code points of the text that would be sent. */
  textLength: number;
  replyTo: Quote | null;
  editedMessage: Message | undefined;
  hasUnsavedEdit: boolean;
  canSubmit: boolean;
  changeText(text: string): void;
  submitText(): void;
  cancelReply(): void;
  cancelEdit(): void;
}

/** The composer holds the group's draft, or the message being edited while there is one. */
export function useComposer(groupId: string): ComposerState {
  const { api, drafts, events, outbox, sync, typing } = useServices();
  const { store } = useChatContext();
  const draft = useDraft(groupId);
  const edit = useStore(store, state => state.edit);

  const text = edit?.text ?? draft.text;
  const trimmedText = text.trim();
  const textLength = countCodePoints(trimmedText);
  const hasUnsavedEdit = edit !== null && trimmedText !== edit.message.text;
  const cancelEdit = (): void => store.setState({ edit: null });

  useEffect(
    () =>
      events.messageErased.subscribe(({ id, deletedAt }) => {
        if (deletedAt && store.getState().edit?.message.id === id) store.setState({ edit: null });
      }),
    [events, store],
  );

  const editMutation = useMutation({
    mutationFn: (change: { id: string; text: string }) => editMessage(api, change.id, change.text),
    onSuccess: message => {
      sync.applyMessage(message);
      if (store.getState().edit?.message.id === message.id) cancelEdit();
    },
    onError: error => showErrorToast(getErrorText(error)),
  });

  function changeText(nextText: string): void {
    if (edit) {
      store.setState({ edit: { ...edit, text: nextText } });
      return;
    }
    drafts.updateDraft(groupId, { text: nextText });
    if (nextText !== '') typing.sendTypingSignal(groupId);
  }

  function submitText(): void {
    if (!edit) {
      outbox.enqueueMessage({ groupId, text: trimmedText, replyTo: draft.replyTo });
      drafts.clearDraft(groupId);
    } else if (hasUnsavedEdit) {
      editMutation.mutate({ id: edit.message.id, text: trimmedText });
    } else {
      cancelEdit();
    }
  }

  return {
    text,
    textLength,
    replyTo: draft.replyTo,
    editedMessage: edit?.message,
    hasUnsavedEdit,
    canSubmit: textLength > 0 && textLength <= MAX_TEXT_LENGTH && !editMutation.isPending,
    changeText,
    submitText,
    cancelReply: () => drafts.updateDraft(groupId, { replyTo: null }),
    cancelEdit,
  };
}
