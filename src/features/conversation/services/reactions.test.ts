import type { Reaction } from '@shared/api';

import { applyReaction, countReactions } from './reactions';

const reactions: Reaction[] = [
  { userId: 'ana', emoji: '👍' },
  { userId: 'omar', emoji: '😂' },
  { userId: 'rosa', emoji: '😂' },
];

test('counts are ordered by frequency', () => {
  expect(countReactions(reactions)).toEqual([
    { emoji: '😂', count: 2 },
    { emoji: '👍', count: 1 },
  ]);
});

test('a new emoji replaces the reaction of the same user', () => {
  expect(countReactions(applyReaction(reactions, 'ana', '😂'))).toEqual([
    { emoji: '😂', count: 3 },
  ]);
});

test('a null emoji removes the reaction of that user', () => {
  expect(countReactions(applyReaction(reactions, 'ana', null))).toEqual([
    { emoji: '😂', count: 2 },
  ]);
});
