import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
}

/** A tinted, announced message that stays on the screen. */
export function Notice({ icon, message, tone = 'primary' }: NoticeProps): ReactElement {
  const { backgroundClass, foreground } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      className={clsx('flex-row gap-2.5 rounded-input px-4 py-3', backgroundClass)}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="secondaryMedium" color={foreground} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
