import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatWallpaper } from '@features/wallpaper';
import { ApiError } from '@shared/api';
import { EmptyState, ErrorState, type TextInputHandle } from '@shared/components';
import type { RootRoutes } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useConversation } from '@shared/sync';

import { ChatContext } from '../hooks/useChatContext';
import type { ChatGroup } from '../hooks/useChatGroup';
import { useMessageActions } from '../hooks/useMessageActions';
import { useRows } from '../hooks/useRows';
import { useScrollTarget } from '../hooks/useScrollTarget';
import { createChatStore } from '../store/chatStore';
import { Composer } from './Composer';
import { ListNotice, MessageListSkeleton } from './ListPlaceholders';
import { MessageList } from './MessageList';
import { MessageSheets } from './MessageSheets';
import { PostingNotice } from './PostingNotice';

interface ChatProps {
  group: ChatGroup;
  routeParams: RootRoutes['GroupChat'];
}

/** The messages of `group` with their composer and sheets. */
export function Chat({ group, routeParams }: ChatProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { id: groupId, userId, postingAllowed: canPost } = group;
  const connectionProblem = useConnectionProblem();
  const inputRef = useRef<TextInputHandle>(null);
  const [store] = useState(createChatStore);
  const actions = useMessageActions(store, userId, inputRef);

  const conversation = useConversation(groupId);
  const { rows, unread, outboxCount } = useRows(group, conversation);
  const target = useScrollTarget({ conversation, rows, unread, routeParams, store });
  const { showLatest, showMessage } = target;
  const context = useMemo(
    () => ({ groupId, userId, canPost, store, actions, showMessage }),
    [actions, canPost, groupId, showMessage, store, userId],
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
        <MessageList key={target.listKey} rows={rows} conversation={conversation} target={target} />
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
        <ChatWallpaper groupId={groupId} />
        {renderMessages()}
      </View>
      {canPost ? <Composer group={group} inputRef={inputRef} /> : <PostingNotice />}
      <MessageSheets rows={rows} />
    </ChatContext>
  );
}
