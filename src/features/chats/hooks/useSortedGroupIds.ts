import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOutboxGroupIds } from '@shared/outbox';
import { useServices } from '@shared/services';

/** Groups with an unsent message come first, since such a message has no server time yet. */
export function useSortedGroupIds(): string[] {
  const outboxGroupIds = useOutboxGroupIds();
  return useStore(
    useServices().sync.store,
    useShallow(({ groups }) => {
      const ids = groups.map(({ id }) => id);
      return [...new Set([...outboxGroupIds.filter(id => ids.includes(id)), ...ids])];
    }),
  );
}
