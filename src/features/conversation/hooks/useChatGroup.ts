import type { Group } from '@shared/api';
import { useGroupValue } from '@shared/sync';

/** The fields of a group that no message changes, so that a message does not render the screen. */
export type ChatGroup = Pick<
  Group,
  'id' | 'name' | 'memberCount' | 'retentionDays' | 'allowedMedia' | 'postingAllowed'
> & { userId: string };

export function useChatGroup(groupId: string): ChatGroup | undefined {
  return useGroupValue(groupId, group => ({
    id: group.id,
    name: group.name,
    memberCount: group.memberCount,
    retentionDays: group.retentionDays,
    allowedMedia: group.allowedMedia,
    postingAllowed: group.postingAllowed,
    userId: group.membership.userId,
  }));
}
