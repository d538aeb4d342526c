import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components';
import { useDateFormats, useNow } from '@shared/hooks';

const LABEL_REFRESH_INTERVAL_MS = 60_000;

export const DaySeparator = memo(function DaySeparator({
  dayStartMs,
}: {
  dayStartMs: number;
}): ReactElement {
  const { formatDay } = useDateFormats();
  // "Today" becomes "Yesterday" in a chat that stays open.
  useNow(LABEL_REFRESH_INTERVAL_MS);
  return (
    <View className="items-center pt-3">
      <View className="rounded-full bg-card px-3 py-1">
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {formatDay(dayStartMs)}
        </Text>
      </View>
    </View>
  );
});

export const UnreadDivider = memo(function UnreadDivider({
  count,
}: {
  count: number;
}): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <View className="flex-row items-center gap-2 px-3 pt-3">
      <View className="h-px flex-1 bg-primary opacity-40" />
      <View className="shrink rounded-full bg-primary-tint px-3 py-1">
        <Text role="heading" variant="captionStrong" color="primary">
          {t('list.unreadCount', { count })}
        </Text>
      </View>
      <View className="h-px flex-1 bg-primary opacity-40" />
    </View>
  );
});
