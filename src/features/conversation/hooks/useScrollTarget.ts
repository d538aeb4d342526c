import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@shared/components';
import type { RootRoutes } from '@shared/navigation';
import type { ConversationView } from '@shared/sync';

import { getRowMessage, type Row, type UnreadRange } from '../services/RowBuilder';
import type { ChatStore } from '../store/chatStore';

/** The row at which the list mounts: the last one, the unread divider or a message's sequence. */
type Anchor = 'latest' | 'unread' | number;

interface ScrollTargetOptions {
  conversation: ConversationView;
  rows: Row[];
  unread: UnreadRange | null;
  /** A new object on each navigation, also to the same `targetSequence`. */
  routeParams: RootRoutes['GroupChat'];
  store: ChatStore;
}

export interface ScrollTarget {
  listRef: RefObject<LegendListRef | null>;
  /** Changes when the list must mount again at `initialIndex`, as after loading a distant page. */
  listKey: string;
  /** Undefined starts the list at its end. */
  initialIndex: number | undefined;
  /** True while the page of the opening position is loading. */
  isLocating: boolean;
  showMessage(sequence: number): void;
  showLatest(): void;
}

function findAnchorIndex(rows: readonly Row[], anchor: Anchor): number {
  if (anchor === 'latest') return -1;
  return rows.findIndex(row =>
    anchor === 'unread' ? row.type === 'unread' : getRowMessage(row)?.sequence === anchor,
  );
}

/** Decides where the list opens, and moves it to a message or to the latest one. */
export function useScrollTarget({
  conversation: { loadAround, loadLatest, hasNewer },
  rows,
  unread,
  routeParams,
  store,
}: ScrollTargetOptions): ScrollTarget {
  const { t } = useTranslation('conversation');
  const listRef = useRef<LegendListRef>(null);
  const [{ anchor, mountCount }, setMount] = useState<{ anchor: Anchor; mountCount: number }>({
    anchor: routeParams.targetSequence ?? (unread ? 'unread' : 'latest'),
    mountCount: 0,
  });
  const [isOpening, setIsOpening] = useState(anchor !== 'latest');
  const anchorIndex = findAnchorIndex(rows, anchor);
  // The list mounts again when its anchor row first appears, but not when that row is removed.
  const [resolvedMountCount, setResolvedMountCount] = useState<number>();
  const isAnchorResolved = resolvedMountCount === mountCount;
  if (anchorIndex >= 0 && !isAnchorResolved) setResolvedMountCount(mountCount);

  const remountList = useCallback((nextAnchor: Anchor) => {
    setMount(mount => ({ anchor: nextAnchor, mountCount: mount.mountCount + 1 }));
  }, []);

  const showMessage = useCallback(
    async (sequence: number) => {
      const index = findAnchorIndex(listRef.current?.getState().data ?? [], sequence);
      if (index >= 0) {
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
      } else if (await loadAround(sequence)) {
        remountList(sequence);
      } else {
        showErrorToast(t('list.targetUnavailable'));
        return;
      }
      store.setState({ highlightedSequence: sequence });
    },
    [loadAround, remountList, store, t],
  );

  const showLatest = useCallback(async () => {
    if (hasNewer) {
      await loadLatest();
      remountList('latest');
    } else if (!listRef.current?.getState().isFollowingEnd) {
      await listRef.current?.scrollToEnd({ animated: false });
    }
  }, [hasNewer, loadLatest, remountList]);

  const openTarget = useEffectEvent(async (sequence: number | undefined) => {
    if (sequence === anchor && isOpening && anchorIndex >= 0) {
      // The list mounts at this row. A scroll before its rows are measured would miss it.
      store.setState({ highlightedSequence: sequence });
    } else if (sequence !== undefined) {
      await showMessage(sequence);
    } else if (unread && isOpening && anchorIndex < 0) {
      // Otherwise the list would move to the divider when the user pages back to it.
      if (!(await loadAround(unread.lastReadSequence + 1))) remountList('latest');
    }
    setIsOpening(false);
  });
  useEffect(() => void openTarget(routeParams.targetSequence), [routeParams]);

  return {
    listRef,
    listKey: `${mountCount}/${isAnchorResolved}`,
    initialIndex: anchorIndex >= 0 ? anchorIndex : undefined,
    isLocating: isOpening && anchorIndex < 0,
    showMessage,
    showLatest,
  };
}
