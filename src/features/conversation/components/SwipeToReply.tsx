import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@shared/components';
import { usePlatform } from '@shared/hooks';

const REPLY_THRESHOLD = 60;
const MAX_OFFSET = 84;
const ENTRANCE_DISTANCE = 14;
const ACTIVATION_OFFSET = 14;
/** Below `ACTIVATION_OFFSET`, so that a diagonal drag scrolls the list. */
const VERTICAL_TOLERANCE = 10;

function ReplyIndicator({ offset }: { offset: SharedValue<number> }): ReactElement {
  const style = useAnimatedStyle(() => {
    const progress = clamp(offset.get() / REPLY_THRESHOLD, 0, 1);
    return {
      opacity: progress,
      // Cancels the row's translation.
      transform: [{ translateX: -offset.get() }, { scale: 0.6 + 0.4 * progress }],
    };
  });
  return (
    <Animated.View style={[styles.indicator, style]}>
      <View className="size-9 items-center justify-center rounded-full bg-primary-tint">
        <Icon name="arrow-undo" size={18} />
      </View>
    </Animated.View>
  );
}

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  /** Below 1, fades and lowers the children. One animated view per row serves both effects. */
  entranceProgress: SharedValue<number>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row's view. Calls `onReply` when the user releases it past `REPLY_THRESHOLD` to the right. */
export function SwipeToReply({
  isEnabled,
  onReply,
  entranceProgress,
  style,
  children,
}: SwipeToReplyProps): ReactElement {
  const { haptics } = usePlatform();
  const [isSwiping, setIsSwiping] = useState(false);
  const touchStartX = useSharedValue(0);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    opacity: entranceProgress.get(),
    transform: [
      { translateX: offset.get() },
      { translateY: (1 - entranceProgress.get()) * ENTRANCE_DISTANCE },
    ],
  }));
  const signalThreshold = useCallback(() => haptics.triggerFeedback('selection'), [haptics]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX(ACTIVATION_OFFSET)
        .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
        // `translationX` counts from activation, so the distance uses the touch's first position.
        .onBegin(({ absoluteX }) => touchStartX.set(absoluteX))
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ absoluteX }) => {
          const distance = clamp(absoluteX - touchStartX.get(), 0, MAX_OFFSET);
          if (distance > REPLY_THRESHOLD && offset.get() <= REPLY_THRESHOLD) {
            scheduleOnRN(signalThreshold);
          }
          offset.set(distance);
        })
        .onEnd(({ absoluteX }, isCompleted) => {
          if (isCompleted && absoluteX - touchStartX.get() > REPLY_THRESHOLD) scheduleOnRN(onReply);
          offset.set(withTiming(0, { duration: 160 }));
          scheduleOnRN(setIsSwiping, false);
        }),
    [isEnabled, offset, onReply, signalThreshold, touchStartX],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View role="article" style={[style, offsetStyle]}>
        {isSwiping && <ReplyIndicator offset={offset} />}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 16, justifyContent: 'center' },
});
