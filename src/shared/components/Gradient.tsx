import { memo, type ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { GradientFill } from './GradientFill';

interface GradientProps {
  from: string;
  to: string;
}

/** Fills its parent with a diagonal gradient. The parent clips it with `overflow-hidden`. */
export const Gradient = memo(function Gradient({ from, to }: GradientProps): ReactElement {
  return (
    <GradientFill
      className="inset-0"
      renderGradient={gradientId => (
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      )}
    />
  );
});
