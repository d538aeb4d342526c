import type { Message } from '@shared/api';

/** Replaces each of `messages` with its copy in `changesById`, when that has a newer revision. */
export function applyMessageChanges(
  messages: Message[],
  changesById: ReadonlyMap<string, Message>,
): Message[] {
  return messages.map(message => {
    const change = changesById.get(message.id);
    return change && change.revision > message.revision ? change : message;
  });
}
