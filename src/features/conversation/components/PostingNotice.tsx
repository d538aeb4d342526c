import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@shared/components';

/** Replaces the composer when the group's posting policy excludes the user. */
export function PostingNotice(): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <View className="min-h-[60px] flex-row items-center justify-center gap-2 px-5 py-2">
      <Icon name="lock-closed-outline" size={16} color="textSecondary" />
      <Text variant="secondaryMedium" color="textSecondary" className="shrink">
        {t('composer.postingRestricted')}
      </Text>
    </View>
  );
}
