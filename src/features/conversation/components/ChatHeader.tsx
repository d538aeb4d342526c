import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, IconButton, ScreenHeader, Text } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useTypists } from '@shared/realtime';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import type { ChatGroup } from '../hooks/useChatGroup';

function Subtitle({ group }: { group: ChatGroup }): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const typistNames = useTypists(group.id).map(typist => typist.displayName);
  const [first, second] = typistNames;

  function getText(): string {
    if (typistNames.length > 2) return t('header.manyTypists', { count: typistNames.length });
    if (second !== undefined) return t('header.twoTypists', { first, second });
    if (first !== undefined) return t('header.oneTypist', { first });
    const members = t('common:memberCount', { count: group.memberCount });
    if (group.retentionDays === null) return members;
    const days = t('common:dayCount', { count: group.retentionDays });
    return t('header.membersAndRetention', { members, days });
  }

  return (
    <Text
      variant="caption"
      color={first ? 'primary' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {getText()}
    </Text>
  );
}

export function ChatHeader({ group }: { group: ChatGroup }): ReactElement {
  const { t } = useTranslation('conversation');
  const navigation = useAppNavigation();
  const groupId = group.id;
  return (
    <ScreenHeader
      trailing={
        <IconButton
          icon="search-outline"
          label={t('header.search')}
          onPress={() => navigation.navigate('Search', { groupId })}
        />
      }
    >
      <Pressable
        role="button"
        aria-label={t('header.openInfo', { name: group.name })}
        onPress={() => navigation.navigate('GroupInfo', { groupId })}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Avatar id={groupId} name={group.name} kind="group" />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {group.name}
          </Text>
          <Subtitle group={group} />
        </View>
      </Pressable>
    </ScreenHeader>
  );
}
