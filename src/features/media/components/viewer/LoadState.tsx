import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError, getErrorText } from '@shared/api';
import { Button, EmptyState, ErrorState, Spinner, Text, useAnnouncement } from '@shared/components';

export function LoadingOverlay(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="size-14 items-center justify-center rounded-full bg-media-overlay">
        <Spinner color="onMedia" />
      </View>
    </View>
  );
}

interface LoadFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces media that failed to load. */
export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation('media');
  const code = error instanceof ApiError ? error.code : undefined;
  const title = getErrorText(error);
  if (code === 'view_once_opened') {
    return <EmptyState icon="eye-outline" title={title} message={t('viewer.alreadyOpened')} />;
  }
  if (code === 'media_expired') {
    return <EmptyState icon="hourglass-outline" title={title} message={t('viewer.expired')} />;
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}

/** Floats over a thumbnail whose full-size photo failed to load. */
export function LoadFailureBanner({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorText(error);
  useAnnouncement(message);
  return (
    <View className="absolute inset-x-4 bottom-2 flex-row items-center gap-3 rounded-card bg-card py-2 pl-4 pr-2">
      <Text role="alert" variant="secondary" className="flex-1">
        {message}
      </Text>
      <Button isCompact variant="secondary" label={t('actions.retry')} onPress={onRetry} />
    </View>
  );
}
