import type { GroupMember, Message } from '@shared/api';

import { applyChangedQuotes, getChangedQuotes, mergeMessage } from './messageMerge';

/** Bounds the memory of an open chat, and the work of each change to its list. */
const MAX_WINDOW_SIZE = 500;
/** Well below the maximum, so that most pages remove no row. */
const TRIMMED_WINDOW_SIZE = 300;

export type Direction = 'older' | 'newer';

/** Every message of a group whose sequence lies between two inclusive bounds, oldest first. */
export interface MessageWindow {
  messages: Message[];
  /** Zero when the window starts at the group's first message. */
  lowerBound: number;
  /** `Infinity` when the window follows new messages. */
  upperBound: number;
}

export function containsSequence(window: MessageWindow, sequence: number): boolean {
  return sequence >= window.lowerBound && sequence <= window.upperBound;
}

/** Returns `messages` itself when `transform` changes no element. */
function mapMessages(messages: Message[], transform: (message: Message) => Message): Message[] {
  const mapped = messages.map(transform);
  return mapped.some((message, index) => message !== messages[index]) ? mapped : messages;
}

function compareSequences(first: Message, second: Message): number {
  return first.sequence - second.sequence;
}

function insertMessages(messages: Message[], additions: Message[]): Message[] {
  if (additions.length === 0) return messages;
  additions.sort(compareSequences);
  if (additions[0]!.sequence > (messages.at(-1)?.sequence ?? 0)) return messages.concat(additions);
  if (additions.at(-1)!.sequence < messages[0]!.sequence) return additions.concat(messages);
  return messages.concat(additions).sort(compareSequences);
}

/** Merges `incoming` into `window`. A message that does not change keeps its object identity. */
export function mergeIntoWindow(window: MessageWindow, incoming: Message[]): MessageWindow {
  const changedQuotes = getChangedQuotes(incoming);
  const unmerged = new Map(
    incoming
      .filter(({ sequence }) => containsSequence(window, sequence))
      .map(message => [message.sequence, message]),
  );
  const merged = mapMessages(window.messages, known => {
    const update = unmerged.get(known.sequence);
    if (update) unmerged.delete(known.sequence);
    return applyChangedQuotes(update ? mergeMessage(known, update) : known, changedQuotes);
  });
  return { ...window, messages: insertMessages(merged, [...unmerged.values()]) };
}

/** Joins `window` with an adjacent or overlapping `page`. */
export function extendWindow(window: MessageWindow, page: MessageWindow): MessageWindow {
  const lowerBound = Math.min(window.lowerBound, page.lowerBound);
  const upperBound = Math.max(window.upperBound, page.upperBound);
  return mergeIntoWindow({ messages: window.messages, lowerBound, upperBound }, page.messages);
}

/** False when a message could lie between `window` and `page`. */
export function isAdjacentPage(window: MessageWindow, page: MessageWindow): boolean {
  return page.lowerBound <= window.upperBound + 1 && page.upperBound >= window.lowerBound - 1;
}

function keepOldest(window: MessageWindow, size: number): MessageWindow {
  const messages = window.messages.slice(0, size);
  return { ...window, messages, upperBound: messages.at(-1)!.sequence };
}

export function keepNewest(window: MessageWindow, size: number): MessageWindow {
  if (window.messages.length <= size) return window;
  const messages = window.messages.slice(-size);
  return { ...window, messages, lowerBound: messages[0]!.sequence };
}

/** Shortens an oversized `window` to the messages at its `keptEnd`. */
export function trimWindow(window: MessageWindow, keptEnd: Direction): MessageWindow {
  if (window.messages.length <= MAX_WINDOW_SIZE) return window;
  return (keptEnd === 'older' ? keepOldest : keepNewest)(window, TRIMMED_WINDOW_SIZE);
}

/** As `mergeIntoWindow`, but a full window detaches from the newest message instead of growing. */
export function mergeUntilFull(window: MessageWindow, incoming: Message[]): MessageWindow {
  const merged = mergeIntoWindow(window, incoming);
  const size = Math.max(MAX_WINDOW_SIZE, window.messages.length);
  return merged.messages.length > size ? keepOldest(merged, size) : merged;
}

/** A rename changes no revision, so cached messages take their names from the member list. */
export function applySenderNames(messages: Message[], members: GroupMember[]): Message[] {
  const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));

  function renameSender<Item extends { senderId: string; senderName: string }>(item: Item): Item {
    const senderName = names.get(item.senderId) ?? item.senderName;
    return senderName === item.senderName ? item : { ...item, senderName };
  }

  return mapMessages(messages, message => {
    const replyTo = message.replyTo && renameSender(message.replyTo);
    return renameSender(replyTo === message.replyTo ? message : { ...message, replyTo });
  });
}
