// Named re-exports are required lazily, so no screen is evaluated before it is opened.
export { useHasUnusualDevices } from './hooks/adminQueries';
export { AddMembersScreen } from './screens/AddMembersScreen';
export { AdminScreen } from './screens/AdminScreen';
export { AuditLogScreen } from './screens/AuditLogScreen';
export { DeviceDetailScreen } from './screens/DeviceDetailScreen';
export { GroupRetentionScreen } from './screens/GroupRetentionScreen';
export { GroupSettingsScreen } from './screens/GroupSettingsScreen';
export { InvitationScreen } from './screens/InvitationScreen';
export { NewGroupScreen } from './screens/NewGroupScreen';
export { NewInvitationScreen } from './screens/NewInvitationScreen';
export { RenameGroupScreen } from './screens/RenameGroupScreen';
export { UserDetailScreen } from './screens/UserDetailScreen';
