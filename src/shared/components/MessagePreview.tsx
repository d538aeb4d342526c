import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@shared/theme';
import { getMessagePreview, type PreviewSource } from '@shared/utils/getMessagePreview';

import { Icon } from './Icon';
import { Text } from './Text';

interface MessagePreviewProps {
  message: PreviewSource;
  /** A label such as "Theo:". It is a separate text, so the message keeps its own direction. */
  prefix?: string;
  prefixColor?: ColorToken;
  color?: ColorToken;
  numberOfLines?: number;
}

export function MessagePreview({
  message,
  prefix,
  color = 'textSecondary',
  prefixColor = color,
  numberOfLines = 1,
}: MessagePreviewProps): ReactElement {
  const { text, icon, isPlaceholder } = getMessagePreview(message);
  return (
    <View className={clsx('flex-row gap-1', numberOfLines > 1 ? 'items-baseline' : 'items-center')}>
      {prefix !== undefined && (
        <Text
          variant="secondary"
          color={prefixColor}
          numberOfLines={1}
          className="max-w-[45%] shrink-0"
        >
          {prefix}
        </Text>
      )}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant={isPlaceholder ? 'secondaryItalic' : 'secondary'}
        color={color}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
