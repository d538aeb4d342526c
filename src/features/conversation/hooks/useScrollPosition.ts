import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Row } from '../services/RowBuilder';

/** Within this fraction of the list's height from its end, the list follows new messages. */
export const END_THRESHOLD = 0.1;

/** `far` is more than one screen above the end. */
type ScrollPosition = 'end' | 'near' | 'far';

interface ScrollPositionTracker {
  position: ScrollPosition;
  updatePosition(): void;
  /** Keeps the bottom edge of the content in view when the keyboard or composer resizes the list. */
  handleLayout(event: LayoutChangeEvent): void;
}

/** Returns undefined while `list` has no height. */
function measurePosition(list: FlashListRef<Row> | null): ScrollPosition | undefined {
  const height = list?.getWindowSize().height;
  if (!list || !height) return undefined;
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const screenCount = (contentHeight - list.getAbsoluteLastScrollOffset() - height) / height;
  if (screenCount > 1) return 'far';
  return screenCount > END_THRESHOLD ? 'near' : 'end';
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<Row> | null>,
  isScreenActive: boolean,
): ScrollPositionTracker {
  const [position, setPosition] = useState<ScrollPosition>('end');
  const heightRef = useRef(0);
  const wasAtEndRef = useRef(false);

  function updatePosition(): void {
    const measuredPosition = measurePosition(listRef.current);
    if (measuredPosition) setPosition(measuredPosition);
  }

  // An inactive list does not follow new messages. It catches up only if that skips none of them.
  const handleActivityChange = useEffectEvent((isActive: boolean) => {
    if (isActive && wasAtEndRef.current) {
      if (measurePosition(listRef.current) === 'far') setPosition('far');
      else listRef.current?.scrollToEnd({ animated: false });
    }
    wasAtEndRef.current = !isActive && position === 'end';
  });
  useEffect(() => handleActivityChange(isScreenActive), [isScreenActive]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isShrinking = layout.height > 0 && layout.height < heightRef.current;
    if (isShrinking && position === 'end') listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  return { position, updatePosition, handleLayout };
}
