import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { Message } from '@shared/api';
import { useServices } from '@shared/services';

import { getRowMessage, type Row } from '../services/RowBuilder';

/**
 * Returns the callback that receives the visible rows. The newest of them is marked as read, but
 * only while this screen is focused and the app is in the foreground.
 */
export function useReadMarker(isEnabled: boolean): (visibleRows: Row[]) => void {
  const { platform, sync } = useServices();
  const { lifecycle } = platform;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    useCallback(listener => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
  const [newestVisible, setNewestVisible] = useState<Message>();

  useEffect(() => {
    if (newestVisible && isEnabled && isFocused && isForeground) {
      sync.markRead(newestVisible.groupId, newestVisible);
    }
  }, [isEnabled, isFocused, isForeground, newestVisible, sync]);

  return useCallback(visibleRows => {
    setNewestVisible(visibleRows.map(getRowMessage).filter(Boolean).pop());
  }, []);
}
