import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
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

export function useScrollPosition(
  listRef: RefObject<FlashListRef<Row> | null>,
): ScrollPositionTracker {
  const [position, setPosition] = useState<ScrollPosition>('end');
  const heightRef = useRef(0);

  const updatePosition = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const { height } = list.getWindowSize();
    if (height === 0) return;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const screenCount = (contentHeight - list.getAbsoluteLastScrollOffset() - height) / height;
    if (screenCount > 1) setPosition('far');
    else setPosition(screenCount > END_THRESHOLD ? 'near' : 'end');
  }, [listRef]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isShrinking = layout.height > 0 && layout.height < heightRef.current;
    if (isShrinking && position === 'end') listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  return { position, updatePosition, handleLayout };
}
