import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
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
/** Each row has this padding above and below its bubble. The first of a run adds `RUN_GAP`. */
const ROW_PADDING = 1;
const RUN_GAP = 8;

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
    <SwipeToReply
      isEnabled={canPost && message?.deletedAt === null}
      onReply={startReply}
      entranceProgress={entranceProgress}
      style={[isOwn ? styles.ownRow : styles.otherRow, isRunStart ? styles.runStart : styles.inRun]}
    >
      {isHighlighted && <RowHighlight top={isRunStart ? RUN_GAP : 0} />}
      {!isOwn && isRunStart && message && (
        <Avatar
          id={row.senderId}
          name={message.senderName}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
      )}
      <MessageBubble row={row} />
      {message && <ReactionChips message={message} rowKey={row.key} />}
      {isOutboxEntry(content) && content.state !== 'pending' && (
        <DeliveryFailure entry={content} rowKey={row.key} />
      )}
    </SwipeToReply>
  );
});

// The paddings leave a bubble at most about three quarters of the width.
const styles = StyleSheet.create({
  ownRow: { alignItems: 'flex-end', paddingLeft: '24%', paddingRight: 12 },
  otherRow: { alignItems: 'flex-start', paddingLeft: AVATAR_SIZE + 20, paddingRight: '14%' },
  runStart: { paddingTop: RUN_GAP + ROW_PADDING, paddingBottom: ROW_PADDING },
  inRun: { paddingVertical: ROW_PADDING },
  avatar: { position: 'absolute', top: RUN_GAP + ROW_PADDING, left: 12 },
});
