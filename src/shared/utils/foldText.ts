/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '׳': "'",
  '״': '"',
  '„': '"',
  '“': '"',
  '”': '"',
};

/**
 * Invisible characters, and the marks of Latin, Greek, Cyrillic, Hebrew and Arabic. Other marks,
 * such as Indic vowel signs, distinguish letters.
 */
const IGNORED_CHARACTERS = /\p{Cf}|(?=\p{Mn})[\u0300-\u0670\ufe00-\ufe0f]/gu;

/** Returns `text` without case and accents, by the rules of the server's search. */
export function foldText(text: string): string {
  const unmarkedText = text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').normalize('NFC');
  return Array.from(unmarkedText.toLowerCase(), letter => BASE_LETTERS[letter] ?? letter).join('');
}

/** Returns the folded words of a search query, without quotes and trailing punctuation. */
export function splitSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map(word => word.replace(/^"+|[".,;:!?。、،؟]+$/g, '') || word);
}
