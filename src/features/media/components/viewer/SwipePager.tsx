import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_GAP = 16;
const PAGE_THRESHOLD = 70;
const CLOSE_THRESHOLD = 120;
/** A release counts as the distance that its velocity would cover in this time. */
const FLING_SEC = 0.1;
const TIMING = { duration: 180 };

interface SwipePagerProps<Item> {
  items: Item[];
  index: number;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  renderItem: (item: Item, isCurrent: boolean) => ReactElement;
}

/** A horizontal swipe changes the page, and a vertical one closes. Three pages are mounted. */
export function SwipePager<Item extends { id: string }>(
  props: SwipePagerProps<Item>,
): ReactElement {
  const { items, index, isEnabled, onIndexChange, onClose, renderItem } = props;
  const pageStride = useWindowDimensions().width + PAGE_GAP;
  const lastIndex = items.length - 1;
  const offsetX = useSharedValue(-index * pageStride);
  const offsetY = useSharedValue(0);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const isHorizontal = useSharedValue(false);
  const offsetStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.3, 1 - Math.abs(offsetY.get()) / 500),
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  useEffect(() => {
    offsetX.set(withTiming(-index * pageStride, TIMING));
  }, [index, offsetX, pageStride]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .maxPointers(1)
        // Translation counts from activation, so the axis uses the touch's first position.
        .onBegin(({ absoluteX, absoluteY }) => touchStart.set({ x: absoluteX, y: absoluteY }))
        .onStart(({ absoluteX, absoluteY }) => {
          const { x, y } = touchStart.get();
          isHorizontal.set(Math.abs(absoluteX - x) > Math.abs(absoluteY - y));
        })
        .onUpdate(({ translationX, translationY }) => {
          if (!isHorizontal.get()) return offsetY.set(translationY);
          const isAtEdge = translationX > 0 ? index === 0 : index === lastIndex;
          offsetX.set(-index * pageStride + (isAtEdge ? translationX / 4 : translationX));
        })
        .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
          const distance = isHorizontal.get()
            ? translationX + velocityX * FLING_SEC
            : translationY + velocityY * FLING_SEC;
          const threshold = isHorizontal.get() ? PAGE_THRESHOLD : CLOSE_THRESHOLD;
          const isSwipe = isCompleted && Math.abs(distance) > threshold;
          if (isSwipe && !isHorizontal.get()) return scheduleOnRN(onClose);
          const step = isSwipe ? -Math.sign(distance) : 0;
          const nextIndex = Math.min(Math.max(index + step, 0), lastIndex);
          offsetX.set(withTiming(-nextIndex * pageStride, TIMING));
          offsetY.set(withTiming(0, TIMING));
          if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
        }),
    [
      index,
      isEnabled,
      isHorizontal,
      lastIndex,
      offsetX,
      offsetY,
      onClose,
      onIndexChange,
      pageStride,
      touchStart,
    ],
  );

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
          {items.slice(firstIndex, index + 2).map((item, offset) => (
            <View
              key={item.id}
              aria-hidden={firstIndex + offset !== index}
              className="absolute size-full"
              style={{ left: (firstIndex + offset) * pageStride }}
            >
              {renderItem(item, firstIndex + offset === index)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
