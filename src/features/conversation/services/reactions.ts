import type { Emoji, Reaction } from '@shared/api';

export const REACTION_EMOJIS: readonly Emoji[] = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

/** Replaces the reaction of `userId` with `emoji`. Null removes it; undefined changes nothing. */
export function applyReaction(
  reactions: Reaction[],
  userId: string,
  emoji: Emoji | null | undefined,
): Reaction[] {
  if (emoji === undefined) return reactions;
  const otherReactions = reactions.filter(reaction => reaction.userId !== userId);
  return emoji === null ? otherReactions : [...otherReactions, { userId, emoji }];
}

export function findUserEmoji(reactions: Reaction[], userId: string): Emoji | undefined {
  return reactions.find(reaction => reaction.userId === userId)?.emoji;
}

/** Returns the emojis in use, most frequent first. */
export function countReactions(reactions: Reaction[]): { emoji: Emoji; count: number }[] {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    count: reactions.filter(reaction => reaction.emoji === emoji).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
