import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useRef } from 'react';

import { useContentPadding } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useServices } from '@shared/services';
import { useGroupValue } from '@shared/sync';

import { useSortedGroupIds } from '../hooks/useSortedGroupIds';
import { ChatRow } from './ChatRow';

const CLOCK_INTERVAL_MS = 60_000;
const ESTIMATED_ROW_HEIGHT = 90;

/** Subscribes to one group, so that a message renders only its own row. */
function ChatListItem({ groupId, nowMs }: { groupId: string; nowMs: number }): ReactElement | null {
  const { sync } = useServices();
  const group = useGroupValue(groupId, current => current);
  useEffect(() => sync.getConversation(groupId).preload(), [groupId, sync]);
  return group ? <ChatRow group={group} nowMs={nowMs} /> : null;
}

export const ChatList = memo(function ChatList(): ReactElement {
  const groupIds = useSortedGroupIds();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  return (
    <LegendList
      ref={listRef}
      style={{ flex: 1 }}
      data={groupIds}
      extraData={nowMs}
      keyExtractor={groupId => groupId}
      renderItem={({ item }) => <ChatListItem groupId={item} nowMs={nowMs} />}
      recycleItems
      showImmediately
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      // A group that moves to the top must come into view, not push the scroll position down.
      maintainVisibleContentPosition={false}
      contentContainerStyle={useContentPadding()}
    />
  );
});
