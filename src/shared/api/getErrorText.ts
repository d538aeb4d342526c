import i18next from 'i18next';

import { ApiError } from './ApiError';

/** Returns the sentence that tells the user why an operation failed. */
export function getErrorText(error: unknown): string {
  const defaultValue = i18next.t('errors.unexpected');
  if (!(error instanceof ApiError)) return defaultValue;
  if (error.code) return i18next.t(`errors.${error.code}`, { defaultValue });
  if (error.kind === 'offline') return i18next.t('errors.offline');
  return error.kind === 'unreachable' ? i18next.t('errors.unreachable') : defaultValue;
}
