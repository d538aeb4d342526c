import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@shared/navigation';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen, with a back button. */
export function ScreenHeader({ title, children, trailing }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-0.5 py-1 pl-1 pr-3">
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {children}
        {title !== undefined && (
          <Text
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
