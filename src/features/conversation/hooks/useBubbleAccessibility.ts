import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { splitLinks } from '../services/messageText';
import { REACTION_EMOJIS } from '../services/reactions';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { useChatContext } from './useChatContext';

/** Offers a row's gestures and links to screen readers as custom actions. */
export function useBubbleAccessibility(row: MessageRow): AccessibilityProps {
  const { t } = useTranslation('conversation');
  const { actions, canPost } = useChatContext();
  const message = getRowMessage(row);
  if (message?.deletedAt) return {};

  const handlers = new Map<string, () => void>();
  if (message) {
    if (canPost) handlers.set(t('actions.reply'), () => actions.startReply(message));
    for (const emoji of REACTION_EMOJIS) {
      handlers.set(t('reactions.react', { emoji }), () => actions.toggleReaction(message, emoji));
    }
  }
  for (const { url } of splitLinks(row.content.text ?? '')) {
    if (url) handlers.set(t('actions.openLink', { url }), () => actions.openLink(url));
  }
  handlers.set(t('actions.title'), () => actions.openSheet('actions', row.key));

  return {
    accessibilityActions: [...handlers.keys()].map(label => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => handlers.get(nativeEvent.actionName)?.(),
  };
}
