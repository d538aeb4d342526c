import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Text } from '@shared/components';
import { getAvatarHue, useTheme } from '@shared/theme';

import { getRowMessage, type MessageRow } from '../services/RowBuilder';

interface BubbleFrameProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'delayLongPress'
> {
  row: MessageRow;
  /** Shows the sender's name on another member's bubble. */
  hasName: boolean;
  /** Uses a fill that stands out from a sheet. */
  isOnSheet?: boolean;
  children: ReactNode;
}

/** The shape and fill of a bubble. Its padding is 4, so text inside adds 8 more at each side. */
export function BubbleFrame({
  row,
  hasName,
  isOnSheet,
  children,
  ...pressProps
}: BubbleFrameProps): ReactElement {
  const { scheme } = useTheme();
  const otherFill = isOnSheet ? 'bg-fill' : 'bg-bubble-other';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...pressProps}
      className={clsx(
        'max-w-full rounded-card p-1',
        !isOnSheet && 'active:opacity-90',
        row.isOwn ? 'rounded-br-md bg-bubble-own' : ['rounded-tl-md', otherFill],
      )}
    >
      {hasName && !row.isOwn && (
        <Text
          variant="secondaryStrong"
          numberOfLines={1}
          className="-mb-0.5 px-2 pt-0.5"
          style={{ color: getAvatarHue(row.senderId).name[scheme] }}
        >
          {getRowMessage(row)?.senderName}
        </Text>
      )}
      {children}
    </Pressable>
  );
}
