import { useCallback, useEffect, useRef } from 'react';

import type { Message } from '@shared/api';
import { useServices } from '@shared/services';

import { getRowMessage, type Row } from '../services/RowBuilder';

/** Returns a callback for the visible rows. While `isEnabled`, the newest is marked as read. */
export function useReadMarker(isEnabled: boolean): (visibleRows: Row[]) => void {
  const { sync } = useServices();
  // A ref, so that scrolling does not render the list again.
  const newestVisibleRef = useRef<Message>(undefined);

  const markNewestRead = useCallback(() => {
    const message = newestVisibleRef.current;
    if (message && isEnabled) sync.markRead(message.groupId, message);
  }, [isEnabled, sync]);
  useEffect(markNewestRead, [markNewestRead]);

  return visibleRows => {
    newestVisibleRef.current = visibleRows.map(getRowMessage).filter(Boolean).pop();
    markNewestRead();
  };
}
