import type { Message, Quote } from '@shared/api';

export function toQuote(message: Message): Quote {
  const { id, sequence, revision, senderId, senderName, kind, text, viewOnce, deletedAt } = message;
  return { id, sequence, revision, senderId, senderName, kind, text, viewOnce, deletedAt };
}

/** Returns the quotes of the edited and deleted `messages`, by message id. */
export function getChangedQuotes(messages: Message[]): Map<string, Quote> {
  return new Map(
    messages
      .filter(message => message.editedAt !== null || message.deletedAt !== null)
      .map(message => [message.id, toQuote(message)]),
  );
}

/** Returns `reply` itself unless `quote` is newer than the quote that it holds. */
export function withNewerQuote<Reply extends { replyTo: Quote | null }>(
  reply: Reply,
  quote: Quote | null | undefined,
): Reply {
  const isNewer = quote && reply.replyTo && quote.revision > reply.replyTo.revision;
  return isNewer ? { ...reply, replyTo: quote } : reply;
}

export function applyChangedQuotes<Reply extends { replyTo: Quote | null }>(
  reply: Reply,
  changedQuotes: Map<string, Quote>,
): Reply {
  return reply.replyTo ? withNewerQuote(reply, changedQuotes.get(reply.replyTo.id)) : reply;
}

/**
 * Combines two copies of a message. The message and its quote have separate revisions, and the
 * newer of each wins. Returns `known` itself when `incoming` adds nothing.
 */
export function mergeMessage(known: Message, incoming: Message): Message {
  return incoming.revision > known.revision
    ? withNewerQuote(incoming, known.replyTo)
    : withNewerQuote(known, incoming.replyTo);
}
