import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { Text } from '@shared/components';

import { getTextDirection, isShortEmojiSequence, splitLinks } from '../services/messageText';

/** As wide as a digit, and non-breaking. */
const FIGURE_SPACE = '\u2007';
/** Ends the line, so that the spaces before it are not trimmed. */
const ZERO_WIDTH_SPACE = '\u200b';

// Plain objects, because in the preview a `StyleSheet` rule loses to the variant's class.
const styles = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  largeEmoji: { fontSize: 40, lineHeight: 50 },
} satisfies Record<string, TextStyle>;

/** Aligns users' text by its own direction, whatever the language of the app. */
export function getDirectionStyle(text: string): TextStyle {
  return styles[getTextDirection(text)];
}

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  /** Leaves the width of this many caption-size digits free after the last word. */
  reservedDigitCount: number;
  maxLineCount?: number;
  onLinkPress?: (url: string) => void;
  onLongPress?: () => void;
}

export function MessageText({
  text,
  isOwn,
  reservedDigitCount,
  maxLineCount,
  onLinkPress,
  onLongPress,
}: MessageTextProps): ReactElement {
  return (
    <Text
      color={isOwn ? 'onBubbleOwn' : 'text'}
      numberOfLines={maxLineCount}
      className="max-w-full shrink grow"
      style={[getDirectionStyle(text), isShortEmojiSequence(text) && styles.largeEmoji]}
    >
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url && onLinkPress ? (
          <Text
            key={index}
            role="link"
            color={isOwn ? 'onBubbleOwn' : 'primary'}
            className="underline"
            onPress={() => onLinkPress(url)}
            onLongPress={onLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
      {reservedDigitCount > 0 && (
        <Text variant="caption">{` ${FIGURE_SPACE.repeat(reservedDigitCount)}${ZERO_WIDTH_SPACE}`}</Text>
      )}
    </Text>
  );
}
