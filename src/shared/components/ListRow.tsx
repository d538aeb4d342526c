import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@shared/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-[62px] flex-row items-center gap-3 px-4 py-3';

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: ReactNode;
  /** Truncates a subtitle that has no spaces to wrap at, such as an e-mail address. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** A badge or a value. It moves under the text when both do not fit side by side. */
  detail?: ReactNode;
  /** Defaults to a chevron on a pressable row without `detail`; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleLineCount,
  leading,
  detail,
  onPress,
  trailing = onPress && !detail && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow">
          <Text variant="bodyMedium" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {detail}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-fill`}
    >
      {content}
    </Pressable>
  );
}
