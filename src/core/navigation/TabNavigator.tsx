import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ChatsScreen } from '@features/chats';
import { SettingsScreen } from '@features/settings';
import type { TabRoutes } from '@shared/navigation';

import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
