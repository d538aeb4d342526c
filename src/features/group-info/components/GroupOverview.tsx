import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WallpaperRow } from '@features/wallpaper';
import type { Group } from '@shared/api';
import { Avatar, Card, IconTile, ListRow, ProfileHeader, Section } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useIsAdministrator } from '@shared/session';

import { describeRules } from '../services/describeRules';
import { MuteDurationRow } from './MuteDurationRow';
import { RuleRow } from './RuleRow';

/** Everything above the member list. */
export function GroupOverview({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation(['groupInfo', 'common']);
  const navigation = useAppNavigation();
  const isAdministrator = useIsAdministrator();
  const groupId = group.id;
  return (
    <View className="gap-5 pb-5">
      <ProfileHeader
        picture={<Avatar kind="group" id={groupId} name={group.name} size={84} />}
        title={group.name}
        subtitle={t('common:memberCount', { count: group.memberCount })}
      />
      <Card>
        <ListRow
          title={t('gallery')}
          subtitle={t('galleryHint')}
          leading={<IconTile icon="images-outline" />}
          onPress={() => navigation.navigate('Gallery', { groupId })}
        />
        <ListRow
          title={t('search')}
          leading={<IconTile icon="search-outline" />}
          onPress={() => navigation.navigate('Search', { groupId })}
        />
        <MuteDurationRow membership={group.membership} />
        <WallpaperRow groupId={groupId} />
        {isAdministrator && (
          <ListRow
            title={t('settings')}
            subtitle={t('settingsHint')}
            leading={<IconTile icon="shield-checkmark-outline" />}
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        )}
      </Card>
      <Section title={t('rules.title')}>
        <Card>
          {describeRules(group).map(rule => (
            <RuleRow key={rule.icon} {...rule} />
          ))}
        </Card>
      </Section>
    </View>
  );
}
