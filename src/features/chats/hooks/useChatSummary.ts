import { useTranslation } from 'react-i18next';

import type { Group } from '@shared/api';
import { useOutboxEntries } from '@shared/outbox';
import { useTypists } from '@shared/realtime';
import { useSession } from '@shared/session';
import { useDraft } from '@shared/sync';
import type { ColorToken } from '@shared/theme';
import type { PreviewSource } from '@shared/utils/getMessagePreview';

/** The second line of a row in Chats. */
export interface ChatSummary {
  message: PreviewSource;
  prefix?: string;
  prefixColor?: ColorToken;
  color?: ColorToken;
}

function createTextSource(text: string): PreviewSource {
  return { kind: 'text', text, viewOnce: false };
}

/** In order of priority: an unsent message, typing, a draft, a queued message, the last message. */
export function useChatSummary({ id, lastMessage, unreadCount }: Group): ChatSummary {
  const { t } = useTranslation('chats');
  const userId = useSession(state => state.user?.id);
  const typists = useTypists(id);
  const draft = useDraft(id);
  const entries = useOutboxEntries(id);

  const failedEntry = entries.find(entry => entry.state !== 'pending');
  if (failedEntry) {
    return { message: failedEntry, prefix: t('prefix.failed'), prefixColor: 'danger' };
  }
  if (typists[0]) {
    const text = t('typing', { count: typists.length, name: typists[0].displayName });
    return { message: createTextSource(text), color: 'primary' };
  }
  if (draft.text.trim() !== '' && unreadCount === 0) {
    const message = createTextSource(draft.text);
    return { message, prefix: t('prefix.draft'), prefixColor: 'primary' };
  }
  const pendingEntry = entries.at(-1);
  if (pendingEntry) return { message: pendingEntry, prefix: t('prefix.pending') };
  if (!lastMessage) return { message: createTextSource(t('noMessages')) };
  if (lastMessage.deletedAt) return { message: lastMessage };
  return {
    message: lastMessage,
    prefix:
      lastMessage.senderId === userId
        ? t('prefix.own')
        : t('prefix.sender', { name: lastMessage.senderName.split(' ')[0] }),
    color: unreadCount > 0 ? 'text' : 'textSecondary',
  };
}
