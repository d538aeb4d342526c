import { useEffect, useReducer } from 'react';

import type { Media } from '@shared/api';
import { usePlatform } from '@shared/hooks';

import { getExpiryMs, getTimerDelayMs, isExpired } from '../services/mediaMessage';

/** Renders its caller again at the moment when `media` expires. */
export function useIsExpired(media: Media | undefined): boolean {
  const { lifecycle } = usePlatform();
  const [checkCount, checkExpiry] = useReducer((count: number) => count + 1, 0);
  const hasExpired = media !== undefined && isExpired(media, Date.now());
  const expiryMs = hasExpired || !media ? Infinity : getExpiryMs(media);

  useEffect(() => {
    if (expiryMs === Infinity) return undefined;
    const timeout = setTimeout(checkExpiry, getTimerDelayMs(expiryMs));
    // Timers do not run while the app is suspended.
    const unsubscribe = lifecycle.subscribe(() => checkExpiry());
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [checkCount, expiryMs, lifecycle]);

  return hasExpired;
}
