import type { Group, Membership, Message, ReadMarker } from '@shared/api';

import { applyChangedQuotes, getChangedQuotes, mergeMessage } from './messageMerge';

export function isMuted(membership: Membership, nowMs: number): boolean {
  const { mutedAlways, mutedUntil } = membership;
  return mutedAlways || (mutedUntil !== null && Date.parse(mutedUntil) > nowMs);
}

export function getLastSequence(group: Group): number {
  return group.lastMessage?.sequence ?? 0;
}

export function isUnread(message: Message, membership: Membership): boolean {
  return (
    message.senderId !== membership.userId &&
    message.deletedAt === null &&
    message.sequence > membership.lastReadSequence
  );
}

export function sortByActivity(groups: Group[]): Group[] {
  const getActivityMs = (group: Group): number =>
    Date.parse(group.lastMessage?.createdAt ?? group.createdAt);
  return [...groups].sort(
    (first, second) =>
      getActivityMs(second) - getActivityMs(first) || (first.id < second.id ? -1 : 1),
  );
}

/** Prefers `first` when both are the same revision of one message. */
function pickLastMessage(first: Message | null, second: Message | null): Message | null {
  if (!first || !second) return first ?? second;
  if (first.id === second.id) return mergeMessage(first, second);
  return first.sequence > second.sequence ? first : second;
}

/**
 * Updates the preview and unread count. `revision` advances only while the count is certain:
 * after a gap or a deletion it stays below `message.revision`, and the server must recount.
 */
export function applyMessageToSummary(group: Group, message: Message): Group {
  if (message.revision <= group.revision) return group;
  const isNew = message.sequence > getLastSequence(group);
  const isCountCertain = message.revision === group.revision + 1 && message.deletedAt === null;
  return {
    ...group,
    revision: isCountCertain ? message.revision : group.revision,
    lastMessage: pickLastMessage(group.lastMessage, message),
    unreadCount: group.unreadCount + (isNew && isUnread(message, group.membership) ? 1 : 0),
  };
}

/** Updates the quote in the preview when its original is among the edited or deleted `messages`. */
export function applyQuotesToSummary(group: Group, messages: Message[]): Group {
  const lastMessage =
    group.lastMessage && applyChangedQuotes(group.lastMessage, getChangedQuotes(messages));
  return lastMessage === group.lastMessage ? group : { ...group, lastMessage };
}

/** Moves the read marker forward. The count changes only when everything is read. */
export function applyReadMarker(
  group: Group,
  marker: Pick<ReadMarker | Membership, 'lastReadMessageId' | 'lastReadSequence'>,
): Group {
  const { lastReadMessageId, lastReadSequence } = marker;
  if (lastReadSequence <= group.membership.lastReadSequence) return group;
  return {
    ...group,
    membership: { ...group.membership, lastReadMessageId, lastReadSequence },
    unreadCount: lastReadSequence >= getLastSequence(group) ? 0 : group.unreadCount,
  };
}

/** Combines a listed group with the local one, which frames or a local read may have overtaken. */
export function mergeSummary(local: Group, listed: Group): Group {
  const { revision, unreadCount } = listed.revision >= local.revision ? listed : local;
  const lastMessage = pickLastMessage(listed.lastMessage, local.lastMessage);
  const merged = { ...listed, members: local.members, revision, unreadCount, lastMessage };
  return applyReadMarker(merged, local.membership);
}
