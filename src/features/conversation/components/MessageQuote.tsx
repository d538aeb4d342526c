import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Quote } from '@shared/api';
import { Icon, Text } from '@shared/components';
import { getAvatarHue, useTheme } from '@shared/theme';
import { getMessagePreview } from '@shared/utils/getMessagePreview';

import { getDirectionStyle } from './MessageText';

interface QuoteTextProps {
  quote: Quote;
  maxLineCount: number;
  isInOwnBubble?: boolean;
}

export function QuoteText({ quote, maxLineCount, isInOwnBubble }: QuoteTextProps): ReactElement {
  const { text, icon, isPlaceholder } = getMessagePreview(quote);
  const color = isInOwnBubble ? 'onBubbleOwn' : 'textSecondary';
  return (
    <View className="flex-row items-center gap-1">
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant={isPlaceholder ? 'secondaryItalic' : 'secondary'}
        color={color}
        numberOfLines={maxLineCount}
        className="shrink grow"
        style={getDirectionStyle(text)}
      >
        {text}
      </Text>
    </View>
  );
}

interface MessageQuoteProps {
  quote: Quote;
  userId: string;
  isInOwnBubble: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** The replied-to message, above the text of a reply. */
export function MessageQuote({
  quote,
  userId,
  isInOwnBubble,
  onPress,
  onLongPress,
}: MessageQuoteProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { colors, scheme } = useTheme();
  const name = quote.senderId === userId ? t('you') : quote.senderName;
  const accent = isInOwnBubble ? colors.onBubbleOwn : getAvatarHue(quote.senderId).name[scheme];
  return (
    <Pressable
      role="button"
      aria-label={t('message.quote', { name, text: getMessagePreview(quote).text })}
      onPress={onPress}
      onLongPress={onLongPress}
      className={clsx(
        'mx-1 mb-0.5 mt-1 min-h-11 min-w-[120px] flex-row overflow-hidden rounded-tile active:opacity-70',
        isInOwnBubble ? 'bg-bubble-own-inset' : 'bg-background',
      )}
    >
      <View className="w-[3px]" style={{ backgroundColor: accent }} />
      <View className="shrink grow px-2.5 py-1.5">
        <Text variant="secondaryStrong" numberOfLines={1} style={{ color: accent }}>
          {name}
        </Text>
        <QuoteText quote={quote} maxLineCount={2} isInOwnBubble={isInOwnBubble} />
      </View>
    </Pressable>
  );
}
