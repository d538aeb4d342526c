import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, tones } from './tones';

interface IconHaloProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconHalo({ icon, tone = 'primary', size = 128 }: IconHaloProps): ReactElement {
  const { backgroundClass, foreground } = tones[tone];
  const innerSize = size * 0.7;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className={clsx('absolute inset-0 rounded-full opacity-40', backgroundClass)} />
      <View
        className={clsx('items-center justify-center rounded-full', backgroundClass)}
        style={{ width: innerSize, height: innerSize }}
      >
        <Icon name={icon} size={size * 0.31} color={foreground} />
      </View>
    </View>
  );
}
