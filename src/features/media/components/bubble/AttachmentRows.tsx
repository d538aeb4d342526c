import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@shared/components';

interface FileRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  isOwn: boolean;
}

/** A PDF, or view-once media that is still unopened. */
export function FileRow({ leading, title, subtitle, isOwn }: FileRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 py-1 pl-2 pr-1">
      {leading}
      <View className="shrink">
        <Text variant="bodyStrong" color={isOwn ? 'onBubbleOwn' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={isOwn ? 'onBubbleOwnSecondary' : 'textSecondary'}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

interface PlaceholderRowProps {
  icon: IconName;
  text: string;
  isOwn: boolean;
}

/** A placeholder for media that can no longer be opened. */
export function PlaceholderRow({ icon, text, isOwn }: PlaceholderRowProps): ReactElement {
  const color = isOwn ? 'onBubbleOwnSecondary' : 'textSecondary';
  return (
    <View className="flex-row items-center gap-1.5 py-1 pl-2 pr-0.5">
      <Icon name={icon} size={17} color={color} />
      <Text variant="bodyItalic" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
