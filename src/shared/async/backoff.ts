const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Returns 2, 4, 8 … 60 s for a `retryIndex` of 0, 1, 2 … */
export function getBackoffMs(retryIndex: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
}
