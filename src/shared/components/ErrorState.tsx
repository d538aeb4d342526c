import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorText } from '@shared/api';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** Defaults to an unreachable server. */
  error?: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = !error || (error instanceof ApiError && error.kind === 'unreachable');
  const title = t(isUnreachable ? 'errors.unreachable' : 'loadFailed');
  const message = isUnreachable ? t('unreachableAdvice') : getErrorText(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message={message}
      action={<Button label={t('actions.retry')} onPress={() => void onRetry()} />}
    />
  );
}
