import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { type Tone, tones } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const { backgroundClass, foreground } = tones[tone];
  return (
    <View className={clsx('rounded-full px-2.5 py-1', backgroundClass)}>
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
