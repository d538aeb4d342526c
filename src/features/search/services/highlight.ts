import { foldText, splitSearchTerms } from '@shared/utils/foldText';

/** The number of characters that an excerpt keeps before its first match. */
const CONTEXT_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 240;

/**
 * A flag, or a character with its marks, skin tone, Hangul jamo and joined emoji. No segment
 * boundary may fall inside one. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u1160-\u11ff\uff9e\uff9f]|\u200d\S)*/gu;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns, for each of `characters`, whether it is part of a word of `query`. */
function markMatches(characters: string[], query: string): boolean[] {
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isOffsetMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of splitSearchTerms(query)) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      isOffsetMatched.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + 1);
    }
  }
  let offset = 0;
  return foldedCharacters.map(({ length }) => {
    offset += length;
    return isOffsetMatched.slice(offset - length, offset).includes(true);
  });
}

function findExcerptStart(characters: string[], firstMatchIndex: number): number {
  if (firstMatchIndex <= CONTEXT_LENGTH) return 0;
  const contextStart = firstMatchIndex - CONTEXT_LENGTH;
  const spaceIndex = characters.indexOf(' ', contextStart);
  return spaceIndex !== -1 && spaceIndex < firstMatchIndex ? spaceIndex + 1 : contextStart;
}

/**
 * Splits `text` into segments that do or do not match a word of `query`, ignoring case and accents.
 * The result starts shortly before the first match.
 */
export function createExcerpt(text: string, query: string): TextSegment[] {
  const characters = text.replace(/\s+/g, ' ').trim().match(GRAPHEME) ?? [];
  const matches = markMatches(characters, query);
  const start = findExcerptStart(characters, matches.indexOf(true));

  const segments: TextSegment[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, start + MAX_EXCERPT_LENGTH).forEach((character, index) => {
    const isMatch = matches[start + index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
