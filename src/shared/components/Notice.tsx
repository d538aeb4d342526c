import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
}

/** A tinted message that stays on the screen. A warning is announced. */
export function Notice({ icon, message, tone = 'primary' }: NoticeProps): ReactElement {
  const { backgroundClass, foreground } = tones[tone];
  const isWarning = tone === 'warning';
  useAnnouncement(isWarning ? message : null);
  return (
    <View
      role={isWarning ? 'alert' : 'note'}
      className={clsx('flex-row gap-2.5 rounded-input px-4 py-3', backgroundClass)}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="secondaryMedium" color={foreground} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
