import { countCodePoints } from '@shared/utils/textLength';

import { getTextDirection, isShortEmojiSequence, splitLinks } from './messageText';

test('an emoji outside the basic plane counts as one code point', () => {
  expect(countCodePoints('😂'.repeat(4000))).toBe(4000);
});

test.each([
  ['נגיע מחר עם Omar!', 'rtl'],
  ['😂 12:30 مرحبا', 'rtl'],
  ['Omar, נגיע מחר', 'ltr'],
  ['Привет', 'ltr'],
  ['123', 'ltr'],
])('the direction of %j is %s', (text, direction) => {
  expect(getTextDirection(text)).toBe(direction);
});

test.each(['❤️', '👍🏽', '👨‍👩‍👧‍👦', '🇵🇹', '🎉 🎂 🎈'])('%j is a short emoji sequence', text => {
  expect(isShortEmojiSequence(text)).toBe(true);
});

test.each(['', '1', '©', 'Yes 👍', '😂😂😂😂'])('%j is not a short emoji sequence', text => {
  expect(isShortEmojiSequence(text)).toBe(false);
});

test('a link excludes the punctuation around it', () => {
  expect(splitLinks('Recipe (https://example.org/flan_(dessert)).')).toEqual([
    { text: 'Recipe (' },
    { text: 'https://example.org/flan_(dessert)', url: 'https://example.org/flan_(dessert)' },
    { text: ').' },
  ]);
});

test('an address that starts with www. links to HTTPS', () => {
  expect(splitLinks('See Www.example.org/flan.')).toEqual([
    { text: 'See ' },
    { text: 'Www.example.org/flan', url: 'https://Www.example.org/flan' },
    { text: '.' },
  ]);
});

test.each([
  'javascript:alert(1)',
  'ftp://example.org',
  'mailto:ana@example.org',
  '//example.org',
  'porchlight://join?server=example.org',
  'See you.Today',
  'Awww.So sweet',
  'www. example',
])('%j has no link', text => {
  expect(splitLinks(text)).toEqual([{ text }]);
});
