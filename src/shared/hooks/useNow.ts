import { useEffect, useState } from 'react';

import { usePlatform } from './usePlatform';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs: number): number {
  const { lifecycle } = usePlatform();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);
  return nowMs;
}
