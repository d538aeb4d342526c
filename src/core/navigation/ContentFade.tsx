import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { GradientFill } from '@shared/components';
import { useTheme } from '@shared/theme';

/** Fades the content that scrolls behind the tab bar into the background. */
export function ContentFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <GradientFill
      className="inset-x-0 -top-4 bottom-0"
      renderGradient={gradientId => (
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.55" stopColor={colors.background} />
        </LinearGradient>
      )}
    />
  );
}
