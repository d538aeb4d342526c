import { LegendList, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import {
  LabelSkeleton,
  loadNextPage,
  PageFooter,
  SectionLabel,
  Skeleton,
  useContentPadding,
} from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { groupItems } from '@shared/utils/groupItems';

import type { Gallery } from '../../hooks/useGallery';
import { useThumbnailUri } from '../../hooks/usePictureUri';
import { formatMonth, formatPictureLabel } from '../../services/formatMedia';
import type { MediaMessage } from '../../services/mediaMessage';
import { Thumbnail } from '../Thumbnail';

const COLUMNS = [0, 1, 2];
const SKELETON_ROWS = [0, 1, 2, 3];
const ROW_CLASSES = 'flex-row gap-1 pb-1';
const CELL_CLASSES = 'aspect-square flex-1 overflow-hidden rounded-tile';

type GridRow = { key: string; month: string } | { key: string; messages: MediaMessage[] };

function createRows(items: MediaMessage[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const [month, messages] of groupItems(items, formatMonth)) {
    rows.push({ key: month, month });
    for (let index = 0; index < messages.length; index += COLUMNS.length) {
      const rowMessages = messages.slice(index, index + COLUMNS.length);
      rows.push({ key: `${month}/${index}`, messages: rowMessages });
    }
  }
  return rows;
}

function GridCell({ message }: { message: MediaMessage }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={formatPictureLabel(message)}
      onPress={() => navigation.navigate('MediaViewer', { message, isInGallery: true })}
      className={`${CELL_CLASSES} active:opacity-70`}
    >
      <Thumbnail uri={useThumbnailUri(message)} media={message.media} />
    </Pressable>
  );
}

function renderRow({ item, index }: LegendListRenderItemProps<GridRow>): ReactElement {
  if ('month' in item) {
    return (
      <View className={index === 0 ? 'pt-0' : 'pt-4'}>
        <SectionLabel title={item.month} />
      </View>
    );
  }
  return (
    <View className={ROW_CLASSES}>
      {COLUMNS.map(column => {
        const message = item.messages[column];
        return message ? (
          <GridCell key={column} message={message} />
        ) : (
          <View key={column} className={CELL_CLASSES} />
        );
      })}
    </View>
  );
}

export function GalleryGrid({ gallery: { items, query } }: { gallery: Gallery }): ReactElement {
  return (
    <LegendList
      style={{ flex: 1 }}
      recycleItems
      showImmediately
      data={useMemo(() => createRows(items), [items])}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => ('month' in row ? 'month' : 'cells')}
      ListFooterComponent={<PageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={false}
      contentContainerStyle={useContentPadding()}
    />
  );
}

export function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <LabelSkeleton />
      {SKELETON_ROWS.map(row => (
        <View key={row} className={ROW_CLASSES}>
          {COLUMNS.map(column => (
            <View key={column} className={`${CELL_CLASSES} bg-fill-strong`} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
