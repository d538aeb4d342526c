import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@shared/theme';

/** Fades the content that scrolls behind the tab bar into the background. */
export function ContentFade(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 -top-4 bottom-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
