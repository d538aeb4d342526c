import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center gap-3 px-5 py-3">
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="grow"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
