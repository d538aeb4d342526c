import { clsx } from 'clsx';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@shared/components';

import { useChatContext } from '../hooks/useChatContext';
import { isOutboxEntry } from '../services/messageContent';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble } from './MessageBubble';
import { ReactionChips } from './ReactionChips';
import { RowEntrance } from './RowEntrance';
import { RowHighlight } from './RowHighlight';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 30;

export const MessageRowView = memo(function MessageRowView({
  row,
}: {
  row: MessageRow;
}): ReactElement {
  const { actions, canPost, store } = useChatContext();
  const { content, isOwn, isRunStart } = row;
  const message = getRowMessage(row);
  const isHighlighted = useStore(store, state => state.highlightedSequence === message?.sequence);
  const startReply = useCallback(() => message && actions.startReply(message), [actions, message]);

  return (
    <View role="article" className={isRunStart ? 'pt-2.5' : 'pt-0.5'}>
      <SwipeToReply isEnabled={canPost && message?.deletedAt === null} onReply={startReply}>
        {isHighlighted && <RowHighlight />}
        <RowEntrance row={row}>
          <View className={clsx('flex-row gap-2 px-3', isOwn && 'justify-end')}>
            {!isOwn && (
              <View style={{ width: AVATAR_SIZE }}>
                {isRunStart && message && (
                  <Avatar id={row.senderId} name={message.senderName} size={AVATAR_SIZE} />
                )}
              </View>
            )}
            <View className={clsx('max-w-[78%] shrink', isOwn ? 'items-end' : 'items-start')}>
              <MessageBubble row={row} />
              {message && <ReactionChips message={message} rowKey={row.key} />}
              {isOutboxEntry(content) && content.state !== 'pending' && (
                <DeliveryFailure entry={content} rowKey={row.key} />
              )}
            </View>
          </View>
        </RowEntrance>
      </SwipeToReply>
    </View>
  );
});
