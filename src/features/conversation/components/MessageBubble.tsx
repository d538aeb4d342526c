import type { ReactElement } from 'react';

import { MessageAttachment } from '@features/media';
import { useServices } from '@shared/services';

import { useBubbleAccessibility } from '../hooks/useBubbleAccessibility';
import { useChatContext } from '../hooks/useChatContext';
import { getDeliveryState, isDeleted } from '../services/messageContent';
import type { MessageRow } from '../services/RowBuilder';
import { BubbleBody } from './BubbleBody';
import { BubbleFrame } from './BubbleFrame';
import { MessageQuote } from './MessageQuote';

const LONG_PRESS_DELAY_MS = 350;

export function MessageBubble({ row }: { row: MessageRow }): ReactElement {
  const { outbox, platform } = useServices();
  const { actions, showMessage, userId } = useChatContext();
  const accessibilityProps = useBubbleAccessibility(row);
  const { content, isOwn } = row;
  const isErased = isDeleted(content);
  const quote = isErased ? null : content.replyTo;
  const hasAttachment = content.kind !== 'text' && !isErased;

  function handleLongPress(): void {
    if (isErased) return;
    platform.haptics.triggerFeedback('impact');
    actions.openSheet('actions', row.key);
  }

  function handlePress(): void {
    const deliveryState = getDeliveryState(content);
    if (deliveryState === 'failed') outbox.retryEntry(content.clientId);
    if (deliveryState === 'rejected') actions.openSheet('actions', row.key);
  }

  function renderBody(isOverPicture: boolean): ReactElement {
    return (
      <BubbleBody
        row={row}
        text={content.text}
        isOverPicture={isOverPicture}
        onLinkPress={actions.openLink}
        onLongPress={handleLongPress}
        {...accessibilityProps}
      />
    );
  }

  return (
    <BubbleFrame
      row={row}
      hasName={row.isRunStart}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      {quote && (
        <MessageQuote
          quote={quote}
          userId={userId}
          isInOwnBubble={isOwn}
          onPress={() => showMessage(quote.sequence)}
          onLongPress={handleLongPress}
        />
      )}
      {hasAttachment ? (
        <MessageAttachment
          content={content}
          isOwn={isOwn}
          hasHeader={row.isRunStart && !isOwn && !quote}
          longPressDelayMs={LONG_PRESS_DELAY_MS}
          onLongPress={handleLongPress}
          renderBody={renderBody}
        />
      ) : (
        renderBody(false)
      )}
    </BubbleFrame>
  );
}
