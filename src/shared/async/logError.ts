import { ApiError } from '@shared/api';

/** Logs the failure of background work that has no caller to reject. A cancellation is none. */
export function logError(error: unknown): void {
  if (error instanceof ApiError && error.kind === 'cancelled') return;
  console.warn('Background operation failed:', error);
}
