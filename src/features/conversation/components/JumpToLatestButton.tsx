import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, PressableScale, Text } from '@shared/components';
import { useTheme } from '@shared/theme';

interface JumpToLatestButtonProps {
  newMessageCount: number;
  onPress: () => void;
}

export const JumpToLatestButton = memo(function JumpToLatestButton({
  newMessageCount: count,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={count > 0 ? t('list.jumpToLatestWithCount', { count }) : t('list.jumpToLatest')}
      onPress={onPress}
      className="absolute bottom-3 right-3"
    >
      <View
        className="min-h-11 flex-row items-center gap-2 rounded-full bg-primary px-4"
        style={{ boxShadow: `0 4px 18px ${colors.glow}` }}
      >
        <Icon name="arrow-down" size={18} color="onPrimary" />
        <Text variant="secondaryStrong" color="onPrimary">
          {t('list.jumpToLatest')}
        </Text>
        {count > 0 && <CountBadge count={count} isMuted />}
      </View>
    </PressableScale>
  );
});
