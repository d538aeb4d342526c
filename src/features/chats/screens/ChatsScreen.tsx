import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ApiError } from '@shared/api';
import {
  ConnectionBanner,
  ErrorState,
  IconButton,
  Screen,
  ScrollContent,
  TabHeader,
} from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useServices } from '@shared/services';

import { ChatList } from '../components/ChatList';
import { ChatsSkeleton } from '../components/ChatsSkeleton';
import { NoGroups } from '../components/NoGroups';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const status = useStore(sync.store, state => state.status);
  const hasGroups = useStore(sync.store, state => state.groups.length > 0);
  const connectionProblem = useConnectionProblem();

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
      <ConnectionBanner className="mb-3" />
      {hasGroups ? (
        <ChatList />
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
