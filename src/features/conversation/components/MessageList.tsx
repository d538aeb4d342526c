import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { ConversationView } from '@shared/sync';

import { useIsLargeBatch } from '../hooks/useIsLargeBatch';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useReadMarker } from '../hooks/useReadMarker';
import { END_THRESHOLD, useScrollPosition } from '../hooks/useScrollPosition';
import type { ScrollTarget } from '../hooks/useScrollTarget';
import type { Row } from '../services/RowBuilder';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRowView } from './MessageRowView';
import { PageStatus } from './PageStatus';
import { DaySeparator, UnreadDivider } from './Separators';

/** In list heights from either end. */
const PREFETCH_THRESHOLD = 2;
/** In dp beyond each end of the viewport, where rows are mounted ahead of scrolling. */
const DRAW_DISTANCE = 250;
/** For 100 ms after its first layout, FlashList loses its position if rows are prepended. */
const INITIAL_SCROLL_MS = 150;
/** Leaves the end of the previous message visible above the opening position. */
const INITIAL_SCROLL_PARAMS = { viewOffset: -64 };
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

function renderRow({ item: row }: ListRenderItemInfo<Row>): ReactElement {
  if (row.type === 'day') return <DaySeparator dayStartMs={row.dayStartMs} />;
  if (row.type === 'unread') return <UnreadDivider count={row.count} />;
  return <MessageRowView row={row} />;
}

function getRowKey(row: Row): string {
  return row.key;
}

/** Rows of one type have similar views and heights, and recycle each other. */
function getRowType(row: Row): string {
  return row.type === 'message' ? row.content.kind : row.type;
}

interface MessageListProps {
  rows: Row[];
  conversation: ConversationView;
  target: ScrollTarget;
  unreadCount: number;
}

export function MessageList({
  rows,
  conversation,
  target,
  unreadCount,
}: MessageListProps): ReactElement {
  const { hasOlder, hasNewer, hasPageError, loadOlder, loadNewer } = conversation;
  const isScreenActive = useIsScreenActive();
  const { position, updatePosition, handleLayout } = useScrollPosition(
    target.listRef,
    isScreenActive,
  );
  const isLargeBatch = useIsLargeBatch(rows, updatePosition);
  const followsNewMessages = isScreenActive && !hasNewer && !isLargeBatch;
  const reportVisibleRows = useReadMarker(isScreenActive && !target.isLocating);
  const positionConfig = useMemo(
    () => ({
      startRenderingFromBottom: true,
      animateAutoScrollToBottom: false,
      autoscrollToBottomThreshold: followsNewMessages ? END_THRESHOLD : undefined,
    }),
    [followsNewMessages],
  );
  const [canPrepend, setCanPrepend] = useState(false);
  const handleLoad = useDebouncedCallback(() => setCanPrepend(true), INITIAL_SCROLL_MS);
  const canJump = hasNewer || position === 'far' || (position === 'near' && unreadCount > 0);

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        ref={target.listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={target.initialIndex}
        initialScrollIndexParams={
          target.initialIndex === undefined ? undefined : INITIAL_SCROLL_PARAMS
        }
        maintainVisibleContentPosition={positionConfig}
        onLoad={handleLoad}
        onStartReached={hasOlder && canPrepend ? loadOlder : undefined}
        onStartReachedThreshold={PREFETCH_THRESHOLD}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={PREFETCH_THRESHOLD}
        onScroll={updatePosition}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          // FlashList reports after a delay, by which time an index may have no item.
          reportVisibleRows(viewableItems.map(({ item }) => item).filter(Boolean));
          updatePosition();
        }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <PageStatus
            isLoading={conversation.isLoadingOlder}
            hasError={hasOlder && hasPageError}
            onRetry={loadOlder}
          />
        }
        ListFooterComponent={
          hasNewer ? (
            <View className="pb-16">
              <PageStatus
                isLoading={conversation.isLoadingNewer}
                hasError={hasPageError}
                onRetry={loadNewer}
              />
            </View>
          ) : (
            <View className="h-3" />
          )
        }
      />
      {canJump && <JumpToLatestButton newMessageCount={unreadCount} onPress={target.showLatest} />}
    </View>
  );
}
