import { clsx } from 'clsx';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

interface GradientFillProps {
  /** The absolute position within the parent. */
  className: string;
  /** Returns an SVG gradient with `gradientId` as its id, in coordinates from 0 to 1. */
  renderGradient: (gradientId: string) => ReactElement;
}

/** A decorative rectangle filled with a gradient. It ignores touches. */
export function GradientFill({ className, renderGradient }: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className={clsx('pointer-events-none absolute', className)}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>{renderGradient(gradientId)}</Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
