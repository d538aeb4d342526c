import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AdminGroup, AuditPage, Device, Invitation, User } from '@shared/api';
import { useServices } from '@shared/services';
import { useIsAdministrator, useSession } from '@shared/session';
import { compareNames, sortPeople } from '@shared/utils/sortPeople';

import {
  listAuditEntries,
  listDevices,
  listGroups,
  listInvitations,
  listUsers,
} from '../services/adminService';

/** The `admin.changed` frame invalidates every key under `all`. */
export const adminQueryKeys = {
  all: ['admin'],
  users: ['admin', 'users'],
  invitations: ['admin', 'invitations'],
  groups: ['admin', 'groups'],
  devices: ['admin', 'devices'],
  audit: ['admin', 'audit'],
  groupChanges: (groupId: string) => ['admin', 'groups', groupId, 'changes'],
} as const;

/** Ordered by name, with the current user first. */
export function useUsers(): UseQueryResult<User[]> {
  const { api } = useServices();
  const currentUserId = useSession(state => state.user?.id);
  return useQuery({
    queryKey: adminQueryKeys.users,
    queryFn: async () => sortPeople(await listUsers(api), user => user.id === currentUserId),
  });
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useServices();
  return useQuery({ queryKey: adminQueryKeys.invitations, queryFn: () => listInvitations(api) });
}

/** Groups and their members are ordered by name, with the current user first. */
export function useAdminGroups(): UseQueryResult<AdminGroup[]> {
  const { api } = useServices();
  const currentUserId = useSession(state => state.user?.id);
  return useQuery({
    queryKey: adminQueryKeys.groups,
    queryFn: async () =>
      (await listGroups(api))
        .map(group => ({
          ...group,
          members: sortPeople(group.members, member => member.userId === currentUserId),
        }))
        .sort((first, second) => compareNames(first.name, second.name)),
  });
}

/** Makes no request for a user who is not an administrator. */
export function useDevices(): UseQueryResult<Device[]> {
  const { api } = useServices();
  const isAdministrator = useIsAdministrator();
  return useQuery({
    queryKey: adminQueryKeys.devices,
    queryFn: () => listDevices(api),
    enabled: isAdministrator,
  });
}

export function useHasUnusualDevices(): boolean {
  return useDevices().data?.some(device => device.unusual) ?? false;
}

export function useAuditLog(): UseInfiniteQueryResult<InfiniteData<AuditPage>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: adminQueryKeys.audit,
    queryFn: ({ pageParam }) => listAuditEntries(api, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => (page.hasMore ? page.entries.at(-1)?.id : undefined),
    gcTime: 0,
  });
}
