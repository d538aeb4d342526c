import { useMemo } from 'react';

import { useOutboxGroupIds } from '@shared/outbox';
import { useGroups } from '@shared/sync';

/** Groups with an unsent message come first, since such a message has no server time yet. */
export function useChatList(): ReturnType<typeof useGroups> {
  const { groups, status } = useGroups();
  const outboxGroupIds = useOutboxGroupIds();
  const sortedGroups = useMemo(
    () => [
      ...outboxGroupIds.flatMap(groupId => groups.filter(({ id }) => id === groupId)),
      ...groups.filter(({ id }) => !outboxGroupIds.includes(id)),
    ],
    [groups, outboxGroupIds],
  );
  return { groups: sortedGroups, status };
}
