import { useMemo, useState } from 'react';

import type { Group } from '@shared/api';
import { useOutboxEntries } from '@shared/outbox';
import type { ConversationView } from '@shared/sync';

import { type Row, RowBuilder, type UnreadRange } from '../services/RowBuilder';

interface Rows {
  rows: Row[];
  /** What was unread when the screen opened. The divider stays until the user sends. */
  unread: UnreadRange | null;
  outboxCount: number;
}

export function useRows(group: Group, { messages, hasOlder, hasNewer }: ConversationView): Rows {
  const { userId, lastReadSequence } = group.membership;
  const entries = useOutboxEntries(group.id);
  const [builder] = useState(() => new RowBuilder(userId));
  const [unread, setUnread] = useState(
    group.unreadCount > 0 ? { lastReadSequence, count: group.unreadCount } : null,
  );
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
