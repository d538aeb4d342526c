import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import {
  AddMembersScreen,
  AuditLogScreen,
  DeviceDetailScreen,
  GroupRetentionScreen,
  GroupSettingsScreen,
  InvitationScreen,
  NewGroupScreen,
  NewInvitationScreen,
  RenameGroupScreen,
  UserDetailScreen,
} from '@features/admin';
import {
  CodeEntryScreen,
  InvitationLinkListener,
  ServerAddressScreen,
  WelcomeScreen,
} from '@features/auth';
import { GroupChatScreen } from '@features/conversation';
import { GroupInfoScreen } from '@features/group-info';
import { LocationConsentScreen } from '@features/location';
import { AttachmentPreviewScreen, GalleryScreen, MediaViewerScreen } from '@features/media';
import { SearchScreen } from '@features/search';
import { DisplayNameScreen, MyDevicesScreen } from '@features/settings';
import { WallpaperScreen } from '@features/wallpaper';
import type { RootRoutes } from '@shared/navigation';
import { useIsAdministrator, useSession } from '@shared/session';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The session status selects the routes that exist, so a change of status resets the stack. */
export function RootNavigator(): ReactElement | null {
  const status = useSession(state => state.status);
  const isAdministrator = useIsAdministrator();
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
            <Stack.Screen name="Gallery" getComponent={() => GalleryScreen} />
            <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
              <Stack.Screen name="AttachmentPreview" getComponent={() => AttachmentPreviewScreen} />
              <Stack.Screen name="MediaViewer" getComponent={() => MediaViewerScreen} />
            </Stack.Group>

            {/* Group information and search */}
            <Stack.Screen name="GroupInfo" getComponent={() => GroupInfoScreen} />
            <Stack.Screen name="Search" getComponent={() => SearchScreen} />

            {/* Settings */}
            <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
            <Stack.Screen name="MyDevices" component={MyDevicesScreen} />
            <Stack.Screen name="Wallpaper" component={WallpaperScreen} />

            {/* Administration */}
            {isAdministrator && (
              <Stack.Group>
                <Stack.Screen name="UserDetail" getComponent={() => UserDetailScreen} />
                <Stack.Screen name="NewInvitation" getComponent={() => NewInvitationScreen} />
                <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
                <Stack.Screen name="NewGroup" getComponent={() => NewGroupScreen} />
                <Stack.Screen name="GroupSettings" getComponent={() => GroupSettingsScreen} />
                <Stack.Screen name="RenameGroup" getComponent={() => RenameGroupScreen} />
                <Stack.Screen name="GroupRetention" getComponent={() => GroupRetentionScreen} />
                <Stack.Screen name="AddMembers" getComponent={() => AddMembersScreen} />
                <Stack.Screen name="DeviceDetail" getComponent={() => DeviceDetailScreen} />
                <Stack.Screen name="AuditLog" getComponent={() => AuditLogScreen} />
              </Stack.Group>
            )}
          </Stack.Group>
        )}
      </Stack.Navigator>
      <InvitationLinkListener />
    </>
  );
}
