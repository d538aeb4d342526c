import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTallWindow } from '@shared/hooks';

import type { IconName } from './Icon';
import { IconHalo } from './IconHalo';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

/** Centers itself in the free space of its parent. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const isTall = useIsTallWindow();
  return (
    <View className={clsx('grow items-center justify-center gap-2 px-4', isTall ? 'py-8' : 'py-2')}>
      <IconHalo icon={icon} tone={tone} size={isTall ? 128 : 88} />
      <Text role="heading" variant="heading" className="pt-3 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="max-w-[296px] text-center">
        {message}
      </Text>
      {action && <View className="min-w-40 pt-4">{action}</View>}
    </View>
  );
}
