import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AdminGroup, GroupUpdate, MediaKind, PostingPolicy } from '@shared/api';
import {
  Avatar,
  Card,
  Chip,
  Icon,
  type IconName,
  IconTile,
  ListRow,
  Section,
  SegmentedControl,
  Text,
} from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { MEDIA_KINDS } from '@shared/utils/formatMediaKinds';

import { toggleItem } from '../services/directory';

const POSTING_POLICIES: readonly PostingPolicy[] = ['all', 'admins', 'selected'];

const mediaIcons: Record<MediaKind, IconName> = {
  photo: 'image-outline',
  video: 'videocam-outline',
  pdf: 'document-text-outline',
};

interface GroupRulesProps {
  group: AdminGroup;
  onChange: (rules: GroupUpdate) => void;
}

/** A group's name, posting policy, allowed media and retention. */
export function GroupRules({ group, onChange }: GroupRulesProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const { id: groupId, name, postingPolicy, allowedMedia, retentionDays } = group;
  return (
    <View className="gap-5 pb-5">
      <Card>
        <ListRow
          title={name}
          subtitle={t('common:memberCount', { count: group.members.length })}
          leading={
            <View className="py-1">
              <Avatar kind="group" id={groupId} name={name} size={48} />
            </View>
          }
          trailing={<Icon name="pencil" size={18} />}
          accessibilityLabel={`${name}, ${t('group.rename')}`}
          onPress={() => navigation.navigate('RenameGroup', { groupId })}
        />
      </Card>
      <Section title={t('group.posting')} footer={t(`group.policyHints.${postingPolicy}`)}>
        <SegmentedControl
          label={t('group.posting')}
          segments={POSTING_POLICIES.map(value => ({ value, label: t(`group.policies.${value}`) }))}
          value={postingPolicy}
          onChange={value => onChange({ postingPolicy: value })}
        />
      </Section>
      <Section
        title={t('group.media')}
        footer={allowedMedia.length === 0 ? t('group.textOnly') : undefined}
      >
        <View className="flex-row flex-wrap gap-2">
          {MEDIA_KINDS.map(kind => (
            <Chip
              key={kind}
              icon={mediaIcons[kind]}
              label={t(`group.mediaKinds.${kind}`)}
              isSelected={allowedMedia.includes(kind)}
              onPress={() => onChange({ allowedMedia: toggleItem(allowedMedia, kind) })}
              className="grow"
            />
          ))}
        </View>
      </Section>
      <Card>
        <ListRow
          title={t('retention.title')}
          subtitle={t('retention.hint')}
          leading={<IconTile icon="hourglass-outline" />}
          detail={
            <Text variant="bodyStrong" color="primary">
              {retentionDays === null
                ? t('retention.off')
                : t('common:dayCount', { count: retentionDays })}
            </Text>
          }
          onPress={() => navigation.navigate('GroupRetention', { groupId })}
        />
      </Card>
    </View>
  );
}
