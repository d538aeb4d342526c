import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  from: string;
  to: string;
}

/** Fills its parent with a diagonal gradient. The parent clips it with `overflow-hidden`. */
export const Gradient = memo(function Gradient({ from, to }: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
