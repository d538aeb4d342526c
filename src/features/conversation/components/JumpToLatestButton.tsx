import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, PressableScale, Text } from '@shared/components';
import { useGroupValue } from '@shared/sync';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { useChatContext } from '../hooks/useChatContext';

const SHADOW_STYLE = { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.22)' };

interface JumpToLatestButtonProps {
  /** Near the end of the list, the button appears only for unread messages. */
  isFar: boolean;
  onPress: () => void;
}

export const JumpToLatestButton = memo(function JumpToLatestButton({
  isFar,
  onPress,
}: JumpToLatestButtonProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const count = useGroupValue(useChatContext().groupId, group => group.unreadCount) ?? 0;
  if (!isFar && count === 0) return null;
  return (
    <PressableScale
      aria-label={count > 0 ? t('list.jumpToLatestWithCount', { count }) : t('list.jumpToLatest')}
      onPress={onPress}
      className="absolute bottom-3 right-3"
    >
      <View
        className="min-h-11 flex-row items-center gap-2 rounded-full border border-primary bg-card px-4"
        style={SHADOW_STYLE}
      >
        <Icon name="arrow-down" size={18} />
        <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color="primary">
          {t('list.jumpToLatest')}
        </Text>
        {count > 0 && <CountBadge count={count} />}
      </View>
    </PressableScale>
  );
});
