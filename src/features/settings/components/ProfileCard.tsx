import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, Text } from '@shared/components';
import { formatContact } from '@shared/forms';
import { useAppNavigation } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { id, displayName, contact } = useCurrentUser();
  return (
    <Pressable
      role="button"
      aria-label={t('profile.editLabel', { name: displayName })}
      onPress={() => navigation.navigate('DisplayName')}
      className="flex-row items-center gap-3 rounded-card bg-card px-4 py-3.5 active:bg-fill"
    >
      <Avatar id={id} name={displayName} size={56} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {formatContact(contact)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Pressable>
  );
}
