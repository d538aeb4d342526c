import { startOfDay } from 'date-fns/startOfDay';

import type { Message } from '@shared/api';
import type { OutboxEntry } from '@shared/outbox';

import { isOutboxEntry, type MessageContent } from './messageContent';

const RUN_TIMEOUT_MS = 5 * 60 * 1000;

export interface MessageRow {
  type: 'message';
  /** Stays the same when an outbox entry becomes a message. */
  key: string;
  content: MessageContent;
  senderId: string;
  isOwn: boolean;
  /** The first row of a sender's run shows the name and avatar. */
  isRunStart: boolean;
  createdAtMs: number;
  dayStartMs: number;
}

export type Row =
  | MessageRow
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'unread'; key: string; count: number };

export interface UnreadRange {
  lastReadSequence: number;
  count: number;
}

export interface RowInput {
  /** Oldest first. */
  messages: readonly Message[];
  entries: readonly OutboxEntry[];
  hasOlder: boolean;
  unread: UnreadRange | null;
}

/** Builds the list's rows. An unchanged message keeps its row object, so it does not re-render. */
export class RowBuilder {
  private readonly cachedRows = new WeakMap<MessageContent, MessageRow>();

  constructor(private readonly userId: string) {}

  buildRows(input: RowInput): Row[] {
    const firstUnread = this.findFirstUnread(input);
    const rows: Row[] = [];
    let previous: MessageRow | undefined;

    for (const content of [...input.messages, ...input.entries]) {
      const isFirstUnread = content === firstUnread;
      const row = this.getRow(content, isFirstUnread ? undefined : previous);
      // Above the first loaded message, a separator would move when the next page is prepended.
      if (previous ? isNewDay(row, previous) : !input.hasOlder) {
        rows.push({ type: 'day', key: `day/${row.key}`, dayStartMs: row.dayStartMs });
      }
      if (isFirstUnread && input.unread) {
        rows.push({ type: 'unread', key: 'unread', count: input.unread.count });
      }
      rows.push(row);
      previous = row;
    }
    return rows;
  }

  private findFirstUnread({ messages, hasOlder, unread }: RowInput): Message | undefined {
    const [oldest] = messages;
    if (!unread || !oldest) return undefined;
    // The first unread message may be in a page that is not loaded.
    if (hasOlder && oldest.sequence > unread.lastReadSequence + 1) return undefined;
    return messages.find(
      ({ sequence, senderId }) => sequence > unread.lastReadSequence && senderId !== this.userId,
    );
  }

  private getRow(content: MessageContent, previous: MessageRow | undefined): MessageRow {
    const cachedRow = this.cachedRows.get(content);
    // A run start stays one, so that prepending a page changes the height of no visible row.
    if (cachedRow && (cachedRow.isRunStart || continuesRun(cachedRow, previous))) return cachedRow;

    const senderId = isOutboxEntry(content) ? this.userId : content.senderId;
    const createdAtMs = Date.parse(content.createdAt);
    const row: MessageRow = {
      type: 'message',
      key: `${senderId}/${content.clientId}`,
      content,
      senderId,
      isOwn: senderId === this.userId,
      isRunStart: true,
      createdAtMs,
      dayStartMs: startOfDay(createdAtMs).getTime(),
    };
    row.isRunStart = !continuesRun(row, previous);
    this.cachedRows.set(content, row);
    return row;
  }
}

function continuesRun(row: MessageRow, previous: MessageRow | undefined): boolean {
  return (
    previous?.senderId === row.senderId &&
    previous.dayStartMs === row.dayStartMs &&
    row.createdAtMs - previous.createdAtMs <= RUN_TIMEOUT_MS
  );
}

function isNewDay(row: MessageRow, previous: MessageRow): boolean {
  // An outbox entry has the device's time, which can be behind the server's.
  return isOutboxEntry(row.content)
    ? row.dayStartMs > previous.dayStartMs
    : row.dayStartMs !== previous.dayStartMs;
}

/** Returns the stored message of `row`, if it has one. */
export function getRowMessage(row: Row): Message | undefined {
  return row.type === 'message' && !isOutboxEntry(row.content) ? row.content : undefined;
}
