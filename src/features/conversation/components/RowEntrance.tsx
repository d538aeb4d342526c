import { type ReactElement, type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { MessageRow } from '../services/RowBuilder';

const MAX_AGE_MS = 1500;
const RISE_DISTANCE = 10;

interface RowEntranceProps {
  row: MessageRow;
  children: ReactNode;
}

/** Fades in a message that was just sent. Rows are recycled, so `entering` cannot do this. */
export function RowEntrance({ row, children }: RowEntranceProps): ReactElement {
  const progress = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  const animateIfNew = useEffectEvent(() => {
    if (Math.abs(Date.now() - row.createdAtMs) > MAX_AGE_MS) return;
    progress.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 180 })));
  });
  useLayoutEffect(() => animateIfNew(), [row.key]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
