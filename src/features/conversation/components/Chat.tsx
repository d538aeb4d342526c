import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatWallpaper } from '@features/wallpaper';
import { ApiError, type Group } from '@shared/api';
import { EmptyState, ErrorState, type TextInputHandle } from '@shared/components';
import type { RootRoutes } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useConversation } from '@shared/sync';

import { ChatContext } from '../hooks/useChatContext';
import { useMessageActions } from '../hooks/useMessageActions';
import { useRows } from '../hooks/useRows';
import { useScrollTarget } from '../hooks/useScrollTarget';
import { REACTION_EMOJIS } from '../services/reactions';
import { createChatStore } from '../store/chatStore';
import { Composer } from './Composer';
import { ListNotice, MessageListSkeleton } from './ListPlaceholders';
import { MessageList } from './MessageList';
import { MessageSheets } from './MessageSheets';
import { PostingNotice } from './PostingNotice';

interface ChatProps {
  group: Group;
  routeParams: RootRoutes['GroupChat'];
}

/** The messages of `group` with their composer and sheets. */
export function Chat({ group, routeParams }: ChatProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { userId } = group.membership;
  const canPost = group.postingAllowed;
  const connectionProblem = useConnectionProblem();
  const inputRef = useRef<TextInputHandle>(null);
  const [store] = useState(createChatStore);
  const actions = useMessageActions(store, userId, inputRef);

  const conversation = useConversation(group.id);
  const { rows, unread, outboxCount } = useRows(group, conversation);
  const target = useScrollTarget({ conversation, rows, unread, routeParams, store });
  const { showLatest, showMessage } = target;
  const context = useMemo(
    () => ({
      userId,
      canPost,
      store,
      actions,
      showMessage,
      reactionLabels: REACTION_EMOJIS.map(emoji => ({
        emoji,
        label: t('reactions.react', { emoji }),
      })),
    }),
    [actions, canPost, showMessage, store, t, userId],
  );

  // Whatever the user sends is scrolled into view.
  const outboxCountRef = useRef(outboxCount);
  useEffect(() => {
    if (outboxCount > outboxCountRef.current) showLatest();
    outboxCountRef.current = outboxCount;
  }, [outboxCount, showLatest]);

  function renderMessages(): ReactElement {
    if (target.isLocating && !connectionProblem) return <MessageListSkeleton />;
    if (rows.length > 0) {
      return (
        <MessageList
          key={target.listKey}
          rows={rows}
          conversation={conversation}
          target={target}
          unreadCount={group.unreadCount}
        />
      );
    }
    if (conversation.status === 'loading') return <MessageListSkeleton />;
    return (
      <ListNotice>
        {conversation.status === 'error' ? (
          <ErrorState
            error={new ApiError(connectionProblem ?? 'unreachable')}
            onRetry={conversation.loadLatest}
          />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty.title')}
            message={t(canPost ? 'empty.canPost' : 'empty.readOnly')}
          />
        )}
      </ListNotice>
    );
  }

  return (
    <ChatContext value={context}>
      <View className="flex-1">
        <ChatWallpaper groupId={group.id} />
        {renderMessages()}
      </View>
      {canPost ? <Composer group={group} inputRef={inputRef} /> : <PostingNotice />}
      <MessageSheets group={group} rows={rows} />
    </ChatContext>
  );
}
