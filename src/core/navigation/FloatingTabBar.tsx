import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@shared/components';
import type { TabRoutes } from '@shared/navigation';
import { MAX_BAR_FONT_SCALE, useTheme } from '@shared/theme';

import { ContentFade } from './ContentFade';

const MIN_BOTTOM_MARGIN = 16;

const tabIcons: Record<keyof TabRoutes, { focused: IconName; unfocused: IconName }> = {
  Chats: { focused: 'chatbubbles', unfocused: 'chatbubbles-outline' },
  Admin: { focused: 'shield-checkmark', unfocused: 'shield-checkmark-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

interface TabButtonProps {
  name: keyof TabRoutes;
  isFocused: boolean;
  hasDot: boolean;
  onPress: () => void;
}

function TabButton({ name, isFocused, hasDot, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isFocused ? 'primary' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-label={hasDot ? t('tabs.needsAttention', { tab: label }) : label}
      aria-selected={isFocused}
      onPress={onPress}
    >
      <View
        className={clsx(
          'min-h-14 min-w-24 items-center justify-center gap-0.5 rounded-full px-3 py-1.5',
          isFocused ? 'bg-tab-selected' : 'bg-transparent',
        )}
      >
        <View>
          <Icon
            name={tabIcons[name][isFocused ? 'focused' : 'unfocused']}
            size={23}
            color={color}
          />
          {hasDot && (
            <View className="absolute -right-1 -top-0.5 size-3 rounded-full border-2 border-tab-bar bg-attention" />
          )}
        </View>
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

/** A tab with a `tabBarBadge` option shows a dot. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      pointerEvents="box-none"
      // A covered tab bar can measure 0, which would render every tab again.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
      className="absolute inset-x-0 bottom-0 items-center"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <ContentFade />
      <View
        role="tablist"
        className="flex-row rounded-full border border-fill-strong bg-tab-bar p-1"
        style={{ boxShadow: `0 8px 28px ${colors.glow}` }}
      >
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            isFocused={routeIndex === state.index}
            hasDot={descriptors[route.key]?.options.tabBarBadge !== undefined}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
