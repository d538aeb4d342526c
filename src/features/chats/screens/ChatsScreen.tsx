import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type Group } from '@shared/api';
import {
  ConnectionBanner,
  ErrorState,
  IconButton,
  Screen,
  ScrollContent,
  TabHeader,
  useBottomPadding,
} from '@shared/components';
import { useNow } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useServices } from '@shared/services';

import { ChatRow } from '../components/ChatRow';
import { ChatsSkeleton } from '../components/ChatsSkeleton';
import { NoGroups } from '../components/NoGroups';
import { useChatList } from '../hooks/useChatList';

const CLOCK_INTERVAL_MS = 60_000;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const { groups, status } = useChatList();
  const connectionProblem = useConnectionProblem();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<Group>>(null);
  useScrollToTop(listRef);
  const hasGroups = groups.length > 0;

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Chats')}
        trailing={
          hasGroups && (
            <IconButton
              icon="search"
              variant="filled"
              label={t('search')}
              onPress={() => navigation.navigate('Search')}
            />
          )
        }
      />
      <ConnectionBanner className="mx-5 mb-2.5 rounded-input" />
      {hasGroups ? (
        <FlashList
          ref={listRef}
          data={groups}
          extraData={nowMs}
          keyExtractor={group => group.id}
          renderItem={({ item }) => <ChatRow group={item} nowMs={nowMs} />}
          // A group that moves to the top must come into view, not push the scroll position down.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        />
      ) : (
        <ScrollContent>
          {status === 'loading' && <ChatsSkeleton />}
          {status === 'ready' && <NoGroups />}
          {status === 'error' && (
            <ErrorState
              error={new ApiError(connectionProblem ?? 'unreachable')}
              onRetry={() => void sync.refreshGroups()}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
