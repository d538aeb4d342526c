import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import {
  CodeEntryScreen,
  InvitationLinkListener,
  ServerAddressScreen,
  WelcomeScreen,
} from '@features/auth';
import { GroupChatScreen } from '@features/conversation';
import { LocationConsentScreen } from '@features/location';
import { DisplayNameScreen, MyDevicesScreen } from '@features/settings';
import { WallpaperScreen } from '@features/wallpaper';
import type { RootRoutes } from '@shared/navigation';
import { useSession } from '@shared/session';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The session status selects the routes that exist, so a change of status resets the stack. */
export function RootNavigator(): ReactElement | null {
  const status = useSession(state => state.status);
  if (status === 'restoring') return null;

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </Stack.Group>
        )}
        {status === 'needsLocationConsent' && (
          <Stack.Screen name="LocationConsent" component={LocationConsentScreen} />
        )}
        {status === 'signedIn' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />

            {/* Conversation */}
            <Stack.Screen
              name="GroupChat"
              component={GroupChatScreen}
              options={{ fullScreenGestureEnabled: false }}
            />

            {/* Media */}

            {/* Group information and search */}

            {/* Settings */}
            <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
            <Stack.Screen name="MyDevices" component={MyDevicesScreen} />
            <Stack.Screen name="Wallpaper" component={WallpaperScreen} />

            {/* Administration */}
          </Stack.Group>
        )}
      </Stack.Navigator>
      <InvitationLinkListener />
    </>
  );
}
