/** Returns "1:05" for 65 seconds. */
export function formatDuration(durationSec: number): string {
  const secondCount = Math.round(durationSec);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
