import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';

interface MediaHeaderProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function MediaHeader({ title, subtitle, trailing }: MediaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 py-1 pl-1.5 pr-3">
      <IconButton
        icon="close"
        color="text"
        label={t('actions.close')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="textSecondary"
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
