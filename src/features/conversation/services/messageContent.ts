import type { Group, Message, User } from '@shared/api';
import type { OutboxEntry } from '@shared/outbox';

const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

/** What a bubble shows: a message that the server stored, or one that is still in the outbox. */
export type MessageContent = Message | OutboxEntry;

export type DeliveryState = OutboxEntry['state'] | 'sent';

export function isOutboxEntry(content: MessageContent): content is OutboxEntry {
  return 'state' in content;
}

export function getDeliveryState(content: MessageContent): DeliveryState {
  return isOutboxEntry(content) ? content.state : 'sent';
}

export function isDeleted(content: MessageContent): boolean {
  return !isOutboxEntry(content) && content.deletedAt !== null;
}

export interface MessagePermissions {
  canReply: boolean;
  canEdit: boolean;
  canDelete: boolean;
}

/** Selects the actions to offer on an undeleted `message`. The server enforces the same rules. */
export function getMessagePermissions(
  message: Message,
  group: Group,
  user: User,
  nowMs: number,
): MessagePermissions {
  const isOwn = message.senderId === user.id;
  const isInEditWindow = nowMs - Date.parse(message.createdAt) < EDIT_WINDOW_MS;
  return {
    canReply: group.postingAllowed,
    canEdit: isOwn && group.postingAllowed && message.kind === 'text' && isInEditWindow,
    canDelete: isOwn || user.role === 'admin',
  };
}
