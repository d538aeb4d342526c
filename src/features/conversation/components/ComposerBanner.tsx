import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Quote } from '@shared/api';
import { Icon, IconButton, type IconName, Text, useAnnouncement } from '@shared/components';

import { QuoteText } from './MessageQuote';

interface ComposerBannerProps {
  icon: IconName;
  title: string;
  quote: Quote;
  cancelLabel: string;
  onCancel: () => void;
}

/** Shows, above the input, the message that the user is replying to or editing. */
export function ComposerBanner({
  icon,
  title,
  quote,
  cancelLabel,
  onCancel,
}: ComposerBannerProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="shrink-[100] flex-row items-center gap-3 overflow-hidden rounded-input bg-card pl-3.5">
      <Icon name={icon} />
      <View className="flex-1 py-1.5">
        <Text variant="secondaryStrong" color="primary" numberOfLines={1}>
          {title}
        </Text>
        <QuoteText quote={quote} maxLineCount={1} />
      </View>
      <IconButton icon="close" color="textSecondary" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}
