import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, tones } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { backgroundClass, foreground } = tones[tone];
  return (
    <View className={clsx('size-[38px] items-center justify-center rounded-tile', backgroundClass)}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}
