import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionProblem } from '@shared/realtime';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing while the connection works. */
export function ConnectionBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const problem = useConnectionProblem();
  const text = problem && t(`connection.${problem}`);
  useAnnouncement(text);

  if (!text) return null;
  return (
    <View
      accessible
      role="status"
      className={clsx(
        'flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2',
        className,
      )}
    >
      <Icon
        name={problem === 'offline' ? 'cloud-offline-outline' : 'sync-outline'}
        size={16}
        color="warning"
      />
      <Text variant="captionStrong" color="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}
