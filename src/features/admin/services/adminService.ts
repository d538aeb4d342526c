import type {
  AdminGroup,
  AdminGroupList,
  ApiClient,
  AuditPage,
  Device,
  DeviceList,
  GroupUpdate,
  Invitation,
  InvitationList,
  InvitationReissue,
  MemberPermissions,
  NewGroup,
  NewInvitation,
  User,
  UserList,
  UserUpdate,
} from '@shared/api';

export async function listUsers(api: ApiClient): Promise<User[]> {
  return (await api.get<UserList>('/admin/users')).data.users;
}

export async function updateUser(api: ApiClient, id: string, update: UserUpdate): Promise<void> {
  await api.patch(`/admin/users/${id}`, update);
}

export async function listInvitations(api: ApiClient): Promise<Invitation[]> {
  return (await api.get<InvitationList>('/admin/invitations')).data.invitations;
}

export async function createInvitation(api: ApiClient, body: NewInvitation): Promise<Invitation> {
  return (await api.post<Invitation>('/admin/invitations', body)).data;
}

export async function reissueInvitation(
  api: ApiClient,
  id: string,
  body: InvitationReissue,
): Promise<void> {
  await api.post(`/admin/invitations/${id}/reissue`, body);
}

export async function revokeInvitation(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/admin/invitations/${id}`);
}

export async function listGroups(api: ApiClient): Promise<AdminGroup[]> {
  return (await api.get<AdminGroupList>('/admin/groups')).data.groups;
}

export async function createGroup(api: ApiClient, body: NewGroup): Promise<AdminGroup> {
  return (await api.post<AdminGroup>('/admin/groups', body)).data;
}

export async function updateGroup(api: ApiClient, id: string, update: GroupUpdate): Promise<void> {
  await api.patch(`/admin/groups/${id}`, update);
}

export async function deleteGroup(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/admin/groups/${id}`);
}

export async function putGroupMember(
  api: ApiClient,
  groupId: string,
  userId: string,
  permissions: MemberPermissions = {},
): Promise<void> {
  await api.put(`/admin/groups/${groupId}/members/${userId}`, permissions);
}

export async function addGroupMembers(
  api: ApiClient,
  groupId: string,
  userIds: string[],
): Promise<void> {
  for (const userId of userIds) await putGroupMember(api, groupId, userId);
}

export async function removeGroupMember(
  api: ApiClient,
  groupId: string,
  userId: string,
): Promise<void> {
  await api.delete(`/admin/groups/${groupId}/members/${userId}`);
}

export async function listDevices(api: ApiClient): Promise<Device[]> {
  return (await api.get<DeviceList>('/admin/devices')).data.devices;
}

export async function reviewDevice(api: ApiClient, id: string): Promise<void> {
  await api.post(`/admin/devices/${id}/review`);
}

export async function revokeDevice(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/admin/devices/${id}`);
}

export async function listAuditEntries(api: ApiClient, beforeId?: number): Promise<AuditPage> {
  return (await api.get<AuditPage>('/admin/audit', { params: { beforeId } })).data;
}
