import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AdminScreen, useHasUnusualDevices } from '@features/admin';
import { ChatsScreen } from '@features/chats';
import { useNotificationRouting } from '@features/notifications';
import { SettingsScreen } from '@features/settings';
import type { TabRoutes } from '@shared/navigation';
import { useIsAdministrator } from '@shared/session';

import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const isAdministrator = useIsAdministrator();
  const hasUnusualDevices = useHasUnusualDevices();
  useNotificationRouting();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Chats" component={ChatsScreen} />
      {isAdministrator && (
        <Tab.Screen
          name="Admin"
          getComponent={() => AdminScreen}
          options={{ tabBarBadge: hasUnusualDevices ? '' : undefined }}
        />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
