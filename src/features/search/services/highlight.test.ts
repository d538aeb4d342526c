import { createExcerpt } from './highlight';

function formatExcerpt(text: string, query: string) {
  return createExcerpt(text, query)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['part of a word', 'Pancakes on Sunday', 'cake', 'Pan[cake]s on Sunday'],
  ['another case and accent', 'Meet at the CAFÉ', 'cafe', 'Meet at the [CAFÉ]'],
  ['an accent only in the query', 'the cafe', 'café', 'the [cafe]'],
  ['a combining accent', 'cafe\u0301 noir', 'cafe', '[cafe\u0301] noir'],
  ['a letter that folds to two', 'Große Straße 4', 'strasse', 'Große [Straße] 4'],
  ['each word in any order', 'flour and eggs', 'eggs flour', '[flour] and [eggs]'],
  ['every occurrence', 'no, no', 'no', '[no], [no]'],
  ['Cyrillic', 'Рецепт 100% #2.pdf', 'рецепт', '[Рецепт] 100% #2.pdf'],
  ['a final sigma', 'ΟΔΟΣ', 'οδός', '[ΟΔΟΣ]'],
  ['pointed Hebrew', 'שָׁלוֹם Omar', 'שלום', '[שָׁלוֹם] Omar'],
  ['Japanese, where a dakuten differs', 'かき がき', 'がき', 'かき [がき]'],
  ['text after emoji', '😂😂 cake', 'cake', '😂😂 [cake]'],
  ['an emoji with its skin tone', 'yes 👍🏽', '👍', 'yes [👍🏽]'],
  ['a joined emoji in one segment', 'us 👨‍👩‍👧', '👨‍👩‍👧', 'us [👨‍👩‍👧]'],
  ['decomposed Hangul', '\u1100\u1161\u110c\u1169\u11a8', '족', '\u1100\u1161[\u110c\u1169\u11a8]'],
  ['half-width kana', 'ｶﾞｰﾃﾞﾝ', 'ガー', '[ｶﾞｰ]ﾃﾞﾝ'],
  ['Turkish capitals', 'DİYARBAKIR', 'diyarbakır', '[DİYARBAKIR]'],
  ['a Hebrew geresh', 'ג׳ירפה', "ג'ירפה", '[ג׳ירפה]'],
  ['a phrase in quotes', 'the lake house', '“lake house”', 'the [lake] [house]'],
  ['a word typed with a question mark', 'Cake is ordered', 'cake?', '[Cake] is ordered'],
  ['punctuation literally', 'a.c abc', 'a.c', '[a.c] abc'],
  ['a typographic apostrophe', 'Rosa’s pie', "rosa's", '[Rosa’s] pie'],
])('highlights %s', (_, text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

test('starts at a word shortly before a late match', () => {
  const text = 'We talked about it all of last week and finally agreed on the lake house';
  expect(formatExcerpt(text, 'lake')).toBe('…finally agreed on the [lake] house');
});

test('shows text without a match from its start, on one line', () => {
  expect(formatExcerpt('first\n\nsecond', 'third')).toBe('first second');
});
