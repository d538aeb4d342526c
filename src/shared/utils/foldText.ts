/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

/** Returns `text` without case and accents, for comparison. */
export function foldText(text: string): string {
  const unmarkedText = text.normalize('NFKD').replace(/\p{Mn}/gu, '');
  return Array.from(unmarkedText.toLowerCase(), letter => BASE_LETTERS[letter] ?? letter).join('');
}

/** Returns the folded words of a search query. */
export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
