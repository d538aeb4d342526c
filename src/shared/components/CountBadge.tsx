import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 999;

interface CountBadgeProps {
  count: number;
  isMuted?: boolean;
}

export function CountBadge({ count, isMuted = false }: CountBadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-[22px] min-w-[22px] items-center justify-center rounded-full px-1.5',
        isMuted ? 'bg-fill-strong' : 'bg-primary',
      )}
    >
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        color={isMuted ? 'text' : 'onPrimary'}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
