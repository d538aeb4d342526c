import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorText } from '@shared/api';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Defaults to an unreachable server. */
  error?: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('loadFailed')}
      message={getErrorText(error ?? new ApiError('unreachable'))}
      action={<Button label={t('actions.retry')} onPress={() => void onRetry()} />}
    />
  );
}
