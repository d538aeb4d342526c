import type { User, UserUpdate } from '@shared/api';

export const userUpdates = {
  promote: { role: 'admin' },
  demote: { role: 'member' },
  stepDown: { role: 'member' },
  deactivate: { status: 'deactivated' },
  deactivateSelf: { status: 'deactivated' },
  reactivate: { status: 'active' },
} satisfies Record<string, UserUpdate>;

export type UserAction = keyof typeof userUpdates;

/** Returns no action for the last active administrator. The server enforces the same rule. */
export function getUserActions(user: User, users: User[], currentUserId: string): UserAction[] {
  if (user.status === 'deactivated') return ['reactivate'];
  if (user.id !== currentUserId)
    return [user.role === 'admin' ? 'demote' : 'promote', 'deactivate'];
  const hasOtherAdministrator = users.some(
    other => other.id !== user.id && other.role === 'admin' && other.status === 'active',
  );
  return hasOtherAdministrator ? ['stepDown', 'deactivateSelf'] : [];
}
