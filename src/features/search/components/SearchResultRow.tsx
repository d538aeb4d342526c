import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Avatar, Text } from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';
import { foldText, splitSearchTerms } from '@shared/utils/foldText';
import { getMessagePreview } from '@shared/utils/getMessagePreview';

import type { SearchResult } from '../hooks/useMessageSearch';
import { Excerpt } from './Excerpt';

interface SearchResultRowProps extends SearchResult {
  query: string;
  isInsideGroup: boolean;
}

export function SearchResultRow({
  message,
  group,
  query,
  isInsideGroup,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  const { formatTimestamp } = useDateFormats();
  const preview = getMessagePreview(message);
  const sender = message.senderId === group.membership.userId ? t('you') : message.senderName;
  const fileName = message.media?.fileName ?? '';
  const isFileNameShown =
    fileName !== preview.text &&
    splitSearchTerms(query).some(term => foldText(fileName).includes(term));

  function openMessage(): void {
    const params = { groupId: group.id, targetSequence: message.sequence };
    Keyboard.dismiss();
    if (isInsideGroup) navigation.popTo('GroupChat', params);
    else navigation.push('GroupChat', params);
  }

  return (
    <Pressable
      role="button"
      onPress={openMessage}
      className="flex-row gap-3 px-4 py-3 active:bg-fill"
    >
      <Avatar id={message.senderId} name={message.senderName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondaryStrong" numberOfLines={1} className="shrink grow">
            {isInsideGroup ? sender : t('senderInGroup', { sender, group: group.name })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTimestamp(message.createdAt)}
          </Text>
        </View>
        <Excerpt text={preview.text} icon={preview.icon} query={query} />
        {isFileNameShown && <Excerpt text={fileName} icon="attach" query={query} />}
      </View>
    </Pressable>
  );
}
