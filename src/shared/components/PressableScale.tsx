import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESS_TIMING = { duration: 120 };

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
}

/** A button whose content shrinks while pressed. `className` positions it; a child draws it. */
export function PressableScale({ children, ...props }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      {...props}
    >
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </Pressable>
  );
}
