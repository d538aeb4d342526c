import { useEffectEvent, useLayoutEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { MessageRow } from '../services/RowBuilder';

const MAX_AGE_MS = 1500;
/** Above zero, so that the first frame already shows the message. */
const INITIAL_PROGRESS = 0.3;

/** Rises to 1 for a message that was just sent. Rows are recycled, so `entering` cannot do this. */
export function useRowEntrance(row: MessageRow): SharedValue<number> {
  const progress = useSharedValue(1);
  const animateIfNew = useEffectEvent(() => {
    if (Math.abs(Date.now() - row.createdAtMs) > MAX_AGE_MS) return;
    progress.set(
      withSequence(withTiming(INITIAL_PROGRESS, { duration: 0 }), withTiming(1, { duration: 180 })),
    );
  });
  useLayoutEffect(() => animateIfNew(), [row.key]);
  return progress;
}
