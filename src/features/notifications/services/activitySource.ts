import type { ActivitySource, Unsubscribe } from '@platform';
import type { Group } from '@shared/api';
import { getLastSequence, isUnread, type SyncEngine } from '@shared/sync';

function hasNewActivity(group: Group, previous: Group | undefined): boolean {
  if (!group.lastMessage || group.unreadCount === 0) return false;
  if (!previous) return true;
  const hasNewLastMessage = getLastSequence(group) > getLastSequence(previous);
  return (
    group.unreadCount > previous.unreadCount ||
    (hasNewLastMessage && isUnread(group.lastMessage, group.membership))
  );
}

/**
 * Reports other members' new messages. It observes the group list rather than frames, which
 * also covers the messages missed while the socket was down.
 */
export function createActivitySource(sync: SyncEngine): ActivitySource {
  return {
    subscribe: (listener): Unsubscribe =>
      sync.store.subscribe((state, previousState) => {
        // The first list of a session holds nothing that arrived while the app was running.
        if (previousState.status !== 'ready') return;
        for (const group of state.groups) {
          const previous = previousState.groups.find(({ id }) => id === group.id);
          if (hasNewActivity(group, previous)) listener({ groupId: group.id });
        }
      }),
  };
}
