import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@shared/theme';

/** A house outline with a lit doorway. */
export function Logo({ size = 160 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const glowId = useId();
  const doorId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={colors.lampTo} stopOpacity={0.5} />
            <Stop offset="0.5" stopColor={colors.lampTo} stopOpacity={0.16} />
            <Stop offset="1" stopColor={colors.lampTo} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={doorId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.lampFrom} />
            <Stop offset="1" stopColor={colors.lampTo} />
          </LinearGradient>
        </Defs>
        <Circle cx={80} cy={88} r={72} fill={`url(#${glowId})`} />
        <Path d="M65 118V91a15 15 0 0 1 30 0v27z" fill={`url(#${doorId})`} />
        <Path
          d="M80 33 35 71v47h90V71z"
          fill="none"
          stroke={colors.primary}
          strokeWidth={7}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
