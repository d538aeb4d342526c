import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon, type IconName, Text } from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { getMessagePreview } from '@shared/utils/getMessagePreview';

import { type DeliveryState, getDeliveryState } from '../services/messageContent';
import { getTextDirection } from '../services/messageText';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { getRowLabels, translateRowText as t } from '../services/translateRowText';
import { MessageText } from './MessageText';

/** The width of a delivery icon and its gap, in digits. */
const ICON_DIGIT_COUNT = 2;

const deliveryIcons: Record<DeliveryState, IconName> = {
  pending: 'time-outline',
  sent: 'checkmark',
  failed: 'alert-circle',
  rejected: 'alert-circle',
};

interface BubbleBodyProps extends AccessibilityProps {
  row: MessageRow;
  text: string | null;
  /** Draws the time as a badge in the corner of a picture that has no caption. */
  isOverPicture?: boolean;
  maxLineCount?: number;
  onLinkPress?: (url: string) => void;
  onLongPress?: () => void;
}

/** A bubble's text with its time and delivery state, read by a screen reader as one element. */
export function BubbleBody({
  row,
  text,
  isOverPicture = false,
  maxLineCount,
  onLinkPress,
  onLongPress,
  ...accessibilityProps
}: BubbleBodyProps): ReactElement {
  const time = useDateFormats().formatTime(row.createdAtMs);
  const message = getRowMessage(row);
  const bubbleColor = row.isOwn ? 'onBubbleOwnSecondary' : 'textSecondary';
  const color = isOverPicture ? 'onMedia' : bubbleColor;
  const deletionText = message?.deletedAt && getMessagePreview(message).text;
  const editedText = message?.editedAt && !deletionText && t('message.edited');
  const deliveryState = row.isOwn && !deletionText && getDeliveryState(row.content);
  // The time shares the last line of left-to-right text. Otherwise it wraps below when needed.
  const isTimeInline = !!text && !maxLineCount && getTextDirection(text) === 'ltr';
  const timeDigitCount =
    `${editedText || ''}${time}`.length + (deliveryState ? ICON_DIGIT_COUNT : 0);
  const labelParts = [
    row.isOwn ? getRowLabels().you : message?.senderName,
    deletionText || text,
    editedText,
    time,
    deliveryState && t(`delivery.${deliveryState}`),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      className={clsx(
        'flex-row flex-wrap items-end justify-end gap-x-2.5 px-2 py-1',
        isOverPicture && 'absolute bottom-1.5 right-1.5 rounded-full bg-media-overlay',
      )}
      {...accessibilityProps}
    >
      {deletionText && (
        <View className="max-w-full grow flex-row items-center gap-1.5">
          <Icon name="ban-outline" size={16} color={color} />
          <Text variant="bodyItalic" color={color} className="shrink">
            {deletionText}
          </Text>
        </View>
      )}
      {text ? (
        <MessageText
          text={text}
          isOwn={row.isOwn}
          reservedDigitCount={isTimeInline ? timeDigitCount : 0}
          maxLineCount={maxLineCount}
          onLinkPress={onLinkPress}
          onLongPress={onLongPress}
        />
      ) : null}
      <View
        className={clsx(
          'flex-row items-center gap-1 pb-px',
          isTimeInline && 'absolute bottom-1 right-2',
        )}
      >
        {editedText && (
          <Text variant="caption" color={color}>
            {editedText}
          </Text>
        )}
        <Text variant="caption" color={color}>
          {time}
        </Text>
        {deliveryState && <Icon name={deliveryIcons[deliveryState]} size={14} color={color} />}
      </View>
    </View>
  );
}
