import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Requests the next page, unless a request is running or the last one awaits a retry. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage({ cancelRefetch: false });
  }
}

/** The end of a paged list: progress, or a retry after a failed page. */
export function PageFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(query.isFetchNextPageError ? t('pageFailed') : null);
  if (query.isFetchingNextPage) {
    return (
      <View className="py-4">
        <Spinner />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-3 py-2">
      <Text role="alert" variant="secondary" color="textSecondary">
        {t('pageFailed')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('actions.retry')}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}
