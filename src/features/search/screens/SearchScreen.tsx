import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@shared/api';
import {
  CardList,
  EmptyState,
  ErrorState,
  ListSkeleton,
  loadNextPage,
  PageFooter,
  Screen,
  ScreenHeader,
  SearchField,
} from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useGroups } from '@shared/sync';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { SearchResultRow } from '../components/SearchResultRow';
import { type MessageSearch, useMessageSearch } from '../hooks/useMessageSearch';
import { MAX_QUERY_LENGTH } from '../services/searchService';

interface SearchStatusProps {
  search: MessageSearch;
  hasInput: boolean;
  group: Group | undefined;
}

/** Says why the list has no result. */
function SearchStatus({ search, hasInput, group }: SearchStatusProps): ReactElement {
  const { t } = useTranslation('search');
  const isOffline = useConnectionProblem() === 'offline';
  const { query, results, matchedText } = search;
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (!hasInput) {
    const message = group ? t('promptMessageInGroup', { group: group.name }) : t('promptMessage');
    return <EmptyState icon="search" title={t('promptTitle')} message={message} />;
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (results === undefined || query.isPlaceholderData) return <ListSkeleton rowCount={4} />;
  return (
    <EmptyState
      icon="search"

      title={t('emptyTitle')}
      message={t('emptyMessage', { query: matchedText })}
    />
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const groupId = route.params?.groupId;
  const group = useGroups().groups.find(({ id }) => id === groupId);
  const [inputText, setInputText] = useState('');
  const search = useMessageSearch(inputText, groupId);
  useCloseScreen(groupId !== undefined && group === undefined);

  const hasInput = inputText.trim() !== '';
  const rows = ((hasInput && search.results) || []).map(result => ({
    key: result.message.id,
    content: (
      <SearchResultRow {...result} query={search.matchedText} isInsideGroup={group !== undefined} />
    ),
  }));

  return (
    <Screen>
      <ScreenHeader>
        <View className="py-1 pr-2">
          <SearchField
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            autoFocus
            label={group ? t('labelInGroup', { group: group.name }) : t('label')}
            maxLength={MAX_QUERY_LENGTH}
            value={inputText}
            onChangeText={setInputText}
          />
        </View>
      </ScreenHeader>
      {/* The key starts each query's results at the top. */}
      <CardList
        header={<View className="h-2" />}
        key={search.matchedText}
        sections={[{ key: 'results', rows }]}
        onEndReached={() => loadNextPage(search.query)}
        emptyState={<SearchStatus search={search} hasInput={hasInput} group={group} />}
        footer={<PageFooter query={search.query} />}
      />
    </Screen>
  );
}
