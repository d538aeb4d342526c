import type { AccessibilityProps } from 'react-native';

import { splitLinks } from '../services/messageText';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { getRowLabels, translateRowText as t } from '../services/translateRowText';
import { useChatContext } from './useChatContext';

/** Offers a row's gestures and links to screen readers as custom actions. */
export function useBubbleAccessibility(row: MessageRow): AccessibilityProps {
  const { actions, canPost } = useChatContext();
  const message = getRowMessage(row);
  if (message?.deletedAt) return {};

  const labels = getRowLabels();
  const handlers = new Map<string, () => void>();
  if (message) {
    if (canPost) handlers.set(labels.reply, () => actions.startReply(message));
    for (const { emoji, label } of labels.reactions) {
      handlers.set(label, () => actions.toggleReaction(message, emoji));
    }
  }
  for (const { url } of splitLinks(row.content.text ?? '')) {
    if (url) handlers.set(t('actions.openLink', { url }), () => actions.openLink(url));
  }
  handlers.set(labels.actions, () => actions.openSheet('actions', row.key));

  return {
    accessibilityActions: [...handlers.keys()].map(label => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => handlers.get(nativeEvent.actionName)?.(),
  };
}
