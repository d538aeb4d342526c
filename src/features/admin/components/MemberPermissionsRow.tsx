import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { GroupMember, MemberPermissions } from '@shared/api';
import { Avatar, Switch, Text } from '@shared/components';
import { useHasLargeText, usePersonName } from '@shared/hooks';

const COLUMN_CLASSES = 'w-[62px] items-center';

/** The headings above the switches of `MemberPermissionsRow`. */
export function PermissionHeadings({ hasPostColumn }: { hasPostColumn: boolean }): ReactElement {
  const { t } = useTranslation('admin');
  const labels = hasPostColumn ? [t('group.post'), t('group.download')] : [t('group.download')];
  return (
    <View aria-hidden className="flex-row pr-1.5">
      {labels.map(label => (
        <View key={label} className={COLUMN_CLASSES}>
          <Text
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={1.15}
            className="w-20 text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MemberPermissionsRowProps {
  member: GroupMember;
  hasPostColumn: boolean;
  onChange: (permissions: MemberPermissions) => void;
  onPress: () => void;
}

export function MemberPermissionsRow({
  member,
  hasPostColumn,
  onChange,
  onPress,
}: MemberPermissionsRowProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { userId, displayName: name, status } = member;
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row items-center pr-2.5">
      <Pressable
        role="button"
        aria-label={t('group.memberOptions', { name })}
        onPress={onPress}
        className="min-h-[62px] flex-1 flex-row items-center gap-3 py-2 pl-4 pr-1 active:opacity-60"
      >
        {!hasLargeText && <Avatar id={userId} name={name} isInactive={status === 'deactivated'} />}
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={2}>
            {usePersonName(userId, name)}
          </Text>
          {status !== 'active' && (
            <Text variant="secondary" color="textSecondary">
              {t(`common:statuses.${status}`)}
            </Text>
          )}
        </View>
      </Pressable>
      {/* The key stops the switches from animating when the row is recycled for another member. */}
      <View key={userId} className="flex-row">
        {hasPostColumn && (
          <View className={COLUMN_CLASSES}>
            <Switch
              label={t('group.canPost', { name })}
              isOn={member.canPost}
              onChange={canPost => onChange({ canPost })}
            />
          </View>
        )}
        <View className={COLUMN_CLASSES}>
          <Switch
            label={t('group.canDownload', { name })}
            isOn={member.canDownload}
            onChange={canDownload => onChange({ canDownload })}
          />
        </View>
      </View>
    </View>
  );
}
