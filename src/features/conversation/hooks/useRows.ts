import { useMemo, useState } from 'react';

import type { Group } from '@shared/api';
import { useOutboxEntries } from '@shared/outbox';
import { useServices } from '@shared/services';
import type { ConversationView } from '@shared/sync';

import { type Row, RowBuilder, type UnreadRange } from '../services/RowBuilder';
import type { ChatGroup } from './useChatGroup';

interface Rows {
  rows: Row[];
  /** What was unread when the screen opened. The divider stays until the user sends. */
  unread: UnreadRange | null;
  outboxCount: number;
}

function getUnreadRange(group: Group | undefined): UnreadRange | null {
  if (!group?.unreadCount) return null;
  return { lastReadSequence: group.membership.lastReadSequence, count: group.unreadCount };
}

export function useRows(
  group: ChatGroup,
  { messages, hasOlder, hasNewer }: ConversationView,
): Rows {
  const { sync } = useServices();
  const entries = useOutboxEntries(group.id);
  const [builder] = useState(() => new RowBuilder(group.userId));
  const [unread, setUnread] = useState(() => getUnreadRange(sync.getGroup(group.id)));
  const [outboxCount, setOutboxCount] = useState(entries.length);
  if (entries.length !== outboxCount) {
    setOutboxCount(entries.length);
    if (entries.length > outboxCount) setUnread(null);
  }
  const rows = useMemo(
    () => builder.buildRows({ messages, entries: hasNewer ? [] : entries, hasOlder, unread }),
    [builder, entries, hasNewer, hasOlder, messages, unread],
  );
  return { rows, unread, outboxCount };
}
