import { clsx } from 'clsx';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@shared/components';

import { useChatContext } from '../hooks/useChatContext';
import { useRowEntrance } from '../hooks/useRowEntrance';
import { isOutboxEntry } from '../services/messageContent';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble } from './MessageBubble';
import { ReactionChips } from './ReactionChips';
import { RowHighlight } from './RowHighlight';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 30;
/** Aligns a bubble without an avatar: the avatar's width and the row's gap. */
const AVATAR_INDENT = { marginLeft: AVATAR_SIZE + 8 };

export const MessageRowView = memo(function MessageRowView({
  row,
}: {
  row: MessageRow;
}): ReactElement {
  const { actions, canPost, store } = useChatContext();
  const { content, isOwn, isRunStart } = row;
  const message = getRowMessage(row);
  const isHighlighted = useStore(store, state => state.highlightedSequence === message?.sequence);
  const entranceProgress = useRowEntrance(row);
  const startReply = useCallback(() => message && actions.startReply(message), [actions, message]);

  return (
    <View role="article" className={isRunStart ? 'pt-2.5' : 'pt-0.5'}>
      <SwipeToReply
        isEnabled={canPost && message?.deletedAt === null}
        onReply={startReply}
        entranceProgress={entranceProgress}
      >
        {isHighlighted && <RowHighlight />}
        <View className={clsx('flex-row gap-2 px-3', isOwn && 'justify-end')}>
          {!isOwn && isRunStart && message && (
            <Avatar id={row.senderId} name={message.senderName} size={AVATAR_SIZE} />
          )}
          <View
            className={clsx('max-w-[78%] shrink', isOwn ? 'items-end' : 'items-start')}
            style={!isOwn && !isRunStart && AVATAR_INDENT}
          >
            <MessageBubble row={row} />
            {message && <ReactionChips message={message} rowKey={row.key} />}
            {isOutboxEntry(content) && content.state !== 'pending' && (
              <DeliveryFailure entry={content} rowKey={row.key} />
            )}
          </View>
        </View>
      </SwipeToReply>
    </View>
  );
});
