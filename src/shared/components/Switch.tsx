import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx('h-11 justify-center', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'h-[30px] w-[50px] flex-row rounded-full p-[3px]',
          isOn ? 'bg-primary' : 'bg-fill-strong',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className={clsx('size-6 rounded-full', isOn ? 'bg-on-primary' : 'bg-outline')} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
