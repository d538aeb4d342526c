import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Group } from '@shared/api';
import { Avatar, CountBadge, Icon, MessagePreview, Text } from '@shared/components';
import { useDateFormats, useHasLargeText } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';
import { isMuted } from '@shared/sync';
import { getMessagePreview } from '@shared/utils/getMessagePreview';

import { useChatSummary } from '../hooks/useChatSummary';

interface ChatRowProps {
  group: Group;
  /** Re-renders the row as its timestamp and mute expire. */
  nowMs: number;
}

export const ChatRow = memo(function ChatRow({ group, nowMs }: ChatRowProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const { formatTimestamp } = useDateFormats();
  const summary = useChatSummary(group);
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const isGroupMuted = isMuted(group.membership, nowMs);
  const hasUnread = group.unreadCount > 0;
  const isHighlighted = hasUnread && !isGroupMuted;
  const timestamp = group.lastMessage && formatTimestamp(group.lastMessage.createdAt);
  const labelParts = [
    group.name,
    hasUnread && t('unread', { count: group.unreadCount }),
    isGroupMuted && t('muted'),
    `${summary.prefix ?? ''} ${getMessagePreview(summary.message).text}`.trim(),
    timestamp,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('GroupChat', { groupId: group.id })}
      className="mb-2.5 min-h-20 flex-row items-center gap-3 rounded-card bg-card p-3.5 active:bg-fill"
    >
      {!hasLargeText && <Avatar id={group.id} name={group.name} kind="group" size={52} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="rowTitle" numberOfLines={lineCount} className="shrink">
            {group.name}
          </Text>
          {isGroupMuted && <Icon name="notifications-off" size={14} color="textSecondary" />}
          <Text
            variant={isHighlighted ? 'captionStrong' : 'caption'}
            color={isHighlighted ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
            className="ml-auto shrink-0 pl-1"
          >
            {timestamp}
          </Text>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-2">
          <View className="flex-1">
            <MessagePreview {...summary} numberOfLines={lineCount} />
          </View>
          {hasUnread && <CountBadge count={group.unreadCount} isMuted={isGroupMuted} />}
        </View>
      </View>
    </Pressable>
  );
});
