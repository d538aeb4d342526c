import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@shared/hooks';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = usePlatform();
  const isForeground = useSyncExternalStore(
    useCallback(listener => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
  return useIsFocused() && isForeground;
}
