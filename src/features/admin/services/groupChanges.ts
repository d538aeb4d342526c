import type { AdminGroup, GroupUpdate, MemberPermissions } from '@shared/api';

export type GroupChange =
  { rules: GroupUpdate } | { userId: string; permissions: MemberPermissions };

export function applyGroupChange(group: AdminGroup, change: GroupChange): AdminGroup {
  if ('rules' in change) return { ...group, ...change.rules };
  const members = group.members.map(member =>
    member.userId === change.userId ? { ...member, ...change.permissions } : member,
  );
  return { ...group, members };
}

export function hasMember(group: AdminGroup, userId: string): boolean {
  return group.members.some(member => member.userId === userId);
}
