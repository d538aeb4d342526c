import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Row } from '../services/RowBuilder';

/** Within this fraction of the list's height from its end, the list follows new messages. */
export const END_THRESHOLD = 0.1;

/** `far` is more than one screen above the end. */
type ScrollPosition = 'end' | 'near' | 'far';

interface ScrollPositionTracker {
  position: ScrollPosition;
  updatePosition(): void;
}

/** `isFollowingPaused` is true while the list does not scroll to the rows that are appended. */
export function useScrollPosition(
  listRef: RefObject<LegendListRef | null>,
  rows: Row[],
  isFollowingPaused: boolean,
  isScreenActive: boolean,
): ScrollPositionTracker {
  const [position, setPosition] = useState<ScrollPosition>('end');

  function updatePosition(): void {
    const list = listRef.current;
    if (!list) return;
    const { distanceFromEnd, scrollLength, isFollowingEnd } = list.getState();
    if (isFollowingEnd && !isFollowingPaused) return setPosition('end');
    if (distanceFromEnd <= scrollLength) {
      return setPosition(distanceFromEnd > END_THRESHOLD * scrollLength ? 'near' : 'end');
    }
    setPosition('far');
    // After the pause the list would return to its end, and skip messages.
    if (isFollowingEnd) list.cancelScroll();
  }

  const handleRowsChange = useEffectEvent(() => isFollowingPaused && updatePosition());
  useEffect(() => void handleRowsChange(), [rows]);

  // Legend List resumes only if `isFollowingEnd`, which opening at an index does not set.
  const wasAtEndRef = useRef(false);
  const handleActivityChange = useEffectEvent(() => {
    if (wasAtEndRef.current && !isFollowingPaused && position === 'near') {
      void listRef.current?.scrollToEnd({ animated: false });
    }
    wasAtEndRef.current = !isScreenActive && position === 'end';
  });
  useEffect(() => handleActivityChange(), [isScreenActive]);

  return { position, updatePosition };
}
