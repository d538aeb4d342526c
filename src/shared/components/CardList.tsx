import { LegendList, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './Section';
import { useContentPadding } from './useContentPadding';

const ESTIMATED_ROW_HEIGHT = 64;

export interface CardRow {
  key: string;
  /** Has no React key and no state of its own, because its cell is recycled. */
  content: ReactElement;
}

export interface CardSection {
  key: string;
  title?: string;
  titleTrailing?: ReactNode;
  /** A section without rows is omitted. */
  rows: CardRow[];
}

interface Cell extends CardRow {
  type: 'label' | 'row';
  className?: string;
}

function createCells({ key, title, titleTrailing, rows }: CardSection): Cell[] {
  const rowCells = rows.map((row, rowIndex): Cell => ({
    key: `${key}/${row.key}`,
    type: 'row',
    content: row.content,
    className: clsx(
      'overflow-hidden bg-card',
      rowIndex === 0 && 'rounded-t-card',
      rowIndex === rows.length - 1 && 'mb-5 rounded-b-card',
    ),
  }));
  if (title === undefined || rows.length === 0) return rowCells;
  const label = <SectionLabel title={title} trailing={titleTrailing} />;
  return [{ key, type: 'label', content: label, className: 'bg-background' }, ...rowCells];
}

function renderCell({ item }: LegendListRenderItemProps<Cell>): ReactElement {
  return <View className={item.className}>{item.content}</View>;
}

interface CardListProps {
  sections: CardSection[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when no section has a row. */
  emptyState?: ReactElement | null;
  /** Keeps a section's label at the top while its rows scroll, for labels with column headings. */
  hasStickyLabels?: boolean;
  onEndReached?: () => void;
}

/** A screen's scrolling body of labelled cards, of which only the visible rows are mounted. */
export function CardList({
  sections,
  header,
  footer,
  emptyState,
  hasStickyLabels = false,
  onEndReached,
}: CardListProps): ReactElement {
  const cells = sections.flatMap(createCells);
  const labelIndices = cells.flatMap((cell, index) => (cell.type === 'label' ? [index] : []));
  return (
    <LegendList
      style={{ flex: 1 }}
      recycleItems
      showImmediately
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      data={cells}
      stickyHeaderIndices={hasStickyLabels ? labelIndices : undefined}
      renderItem={renderCell}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}
