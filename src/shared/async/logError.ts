/** Logs the failure of background work that has no caller to reject. */
export function logError(error: unknown): void {
  console.warn('Background operation failed:', error);
}
