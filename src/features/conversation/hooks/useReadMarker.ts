import { useCallback, useEffect, useState } from 'react';

import type { Message } from '@shared/api';
import { useServices } from '@shared/services';

import { getRowMessage, type Row } from '../services/RowBuilder';

/** Returns a callback for the visible rows. While `isEnabled`, the newest is marked as read. */
export function useReadMarker(isEnabled: boolean): (visibleRows: Row[]) => void {
  const { sync } = useServices();
  const [newestVisible, setNewestVisible] = useState<Message>();

  useEffect(() => {
    if (newestVisible && isEnabled) sync.markRead(newestVisible.groupId, newestVisible);
  }, [isEnabled, newestVisible, sync]);

  return useCallback(visibleRows => {
    setNewestVisible(visibleRows.map(getRowMessage).filter(Boolean).pop());
  }, []);
}
