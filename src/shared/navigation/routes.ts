import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Media, Message } from '@shared/api';
import type { Attachment } from '@shared/outbox';

export type TabRoutes = {
  Chats: undefined;
  Admin: undefined;
  Settings: undefined;
};

/** Every screen and its parameters, so that features navigate without importing each other. */
export type RootRoutes = {
  // Signed out
  Welcome: { link?: { code: string; serverUrl: string } } | undefined;
  ServerAddress: { serverUrl: string };
  CodeEntry: { contact: string; invitationCode?: string; resendAtMs: number };

  // Signed in
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LocationConsent: undefined;

  // Conversation
  GroupChat: { groupId: string; targetSequence?: number };

  // Media
  AttachmentPreview: { groupId: string; attachments: Attachment[] };
  MediaViewer: { message: Message & { media: Media }; isInGallery?: boolean };
  Gallery: { groupId: string };

  // Group information and search
  GroupInfo: { groupId: string };
  Search: { groupId?: string } | undefined;

  // Settings
  DisplayName: undefined;
  MyDevices: undefined;
  Wallpaper: { groupId?: string } | undefined;

  // Administration
  UserDetail: { userId: string };
  NewInvitation: { groupId?: string } | undefined;
  Invitation: { userId: string };
  NewGroup: undefined;
  GroupSettings: { groupId: string };
  RenameGroup: { groupId: string };
  GroupRetention: { groupId: string };
  AddMembers: { groupId: string };
  DeviceDetail: { deviceId: string };
  AuditLog: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
