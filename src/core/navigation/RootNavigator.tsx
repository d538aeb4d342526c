import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WelcomeScreen } from '@features/auth';
import type { RootRoutes } from '@shared/navigation';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
