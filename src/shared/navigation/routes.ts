import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Chats: undefined;
  Admin: undefined;
  Settings: undefined;
};

/** Every screen and its parameters, so that features navigate without importing each other. */
export type RootRoutes = {
  // Signed out
  Welcome: undefined;

  // Signed in
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LocationConsent: undefined;

  // Conversation
  GroupChat: { groupId: string; targetSequence?: number };

  // Media
  MediaViewer: { groupId: string; messageId: string };

  // Group information and search
  GroupInfo: { groupId: string };
  Search: { groupId?: string } | undefined;

  // Settings
  Wallpaper: { groupId?: string } | undefined;

  // Administration
  GroupSettings: { groupId: string };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
