import { LegendList, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
/** In dp beyond the viewport, where rows are mounted ahead of scrolling. */
const DRAW_DISTANCE = 250;
/** Covers the screen's transition, during which only the visible rows are mounted. */
const OPENING_MS = 300;
const ESTIMATED_ROW_HEIGHT = 80;
/** Leaves the end of the previous message visible above the opening position. */
const INITIAL_VIEW_OFFSET = 64;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

function renderRow({ item: row }: LegendListRenderItemProps<Row>): ReactElement {
  if (row.type === 'day') return <DaySeparator dayStartMs={row.dayStartMs} />;
  if (row.type === 'unread') return <UnreadDivider count={row.count} />;
  return <MessageRowView row={row} />;
}

function getRowKey(row: Row): string {
  return row.key;
}

/** Rows of one type have the same views, so recycling one mounts and unmounts nothing. */
function getRowType(row: Row): string {
  if (row.type !== 'message') return row.type;
  return `${row.content.kind}/${row.isOwn ? 'own' : row.isRunStart}`;
}

interface MessageListProps {
  rows: Row[];
  conversation: ConversationView;
  target: ScrollTarget;
}

export function MessageList({ rows, conversation, target }: MessageListProps): ReactElement {
  const { hasOlder, hasNewer, hasPageError, loadOlder, loadNewer } = conversation;
  const { listRef, initialIndex } = target;
  const isScreenActive = useIsScreenActive();
  const isLargeBatch = useIsLargeBatch(rows);
  const isFollowingPaused = isLargeBatch || hasNewer || !isScreenActive;
  const { position, updatePosition } = useScrollPosition(
    listRef,
    rows,
    isFollowingPaused,
    isScreenActive,
  );
  const reportVisibleRows = useReadMarker(isScreenActive && !target.isLocating);
  const [isOpening, setIsOpening] = useState(true);
  const handleLoad = useDebouncedCallback(() => setIsOpening(false), OPENING_MS);

  return (
    <View testID="message-list" className="flex-1">
      <LegendList
        ref={listRef}
        style={styles.list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        recycleItems
        showImmediately
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        drawDistance={isOpening ? 0 : DRAW_DISTANCE}
        onLoad={handleLoad}
        alignItemsAtEnd
        // While this is set, Legend List scrolls to appended rows even if following is paused.
        initialScrollAtEnd={initialIndex === undefined && isOpening && !isLargeBatch}
        initialScrollIndex={
          initialIndex === undefined
            ? undefined
            : { index: initialIndex, viewOffset: INITIAL_VIEW_OFFSET }
        }
        maintainVisibleContentPosition
        maintainScrollAtEnd={!isFollowingPaused}
        maintainScrollAtEndThreshold={END_THRESHOLD}
        onStartReached={hasOlder ? loadOlder : undefined}
        onStartReachedThreshold={PREFETCH_THRESHOLD}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={PREFETCH_THRESHOLD}
        onScroll={updatePosition}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          reportVisibleRows(viewableItems.map(({ item }) => item));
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
        ListFooterComponentStyle={hasNewer ? styles.pagingFooter : styles.footer}
        ListFooterComponent={
          hasNewer ? (
            <PageStatus
              isLoading={conversation.isLoadingNewer}
              hasError={hasPageError}
              onRetry={loadNewer}
            />
          ) : (
            <></>
          )
        }
      />
      {(hasNewer || position !== 'end') && (
        <JumpToLatestButton isFar={hasNewer || position === 'far'} onPress={target.showLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { height: 12 },
  /** Keeps the page status above "Jump to latest". */
  pagingFooter: { paddingBottom: 64 },
});
