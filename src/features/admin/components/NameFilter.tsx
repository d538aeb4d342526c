import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, SearchField } from '@shared/components';

export const MIN_FILTERED_ITEM_COUNT = 12;

interface NameFilterProps {
  itemCount: number;
  autoFocus?: boolean;
  value: string;
  onChange: (value: string) => void;
}

/** A search field above a list of people. A short list has none. */
export function NameFilter({
  itemCount,
  autoFocus,
  value,
  onChange,
}: NameFilterProps): ReactElement | null {
  const { t } = useTranslation('admin');
  if (itemCount < MIN_FILTERED_ITEM_COUNT && value === '') return null;
  return (
    <View className="px-5 pb-4">
      <SearchField
        autoFocus={autoFocus}
        label={t('filter.label')}
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <EmptyState icon="search" title={t('filter.emptyTitle')} message={t('filter.emptyMessage')} />
  );
}
