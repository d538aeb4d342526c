import { useEffect, useReducer } from 'react';

/** Returns the whole seconds until `deadlineMs`, and re-renders each second until it is reached. */
export function useCountdown(deadlineMs: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(rerender, 1000);
    return () => clearInterval(interval);
  }, [deadlineMs, isRunning]);
  return remainingSeconds;
}
