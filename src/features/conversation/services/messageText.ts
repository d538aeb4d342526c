import LinkifyIt from 'linkify-it';

const FIRST_LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** One to three flags or pictographs, with their skin tones, tags and joined sequences. */
const SHORT_EMOJI_SEQUENCE =
  /^(?:(?:\p{RI}{2}|(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f)(?:\p{Emoji_Modifier}|\ufe0f|[\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*) ?){1,3}$/u;

// Only addresses that start with http://, https:// or www. become links.
const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add('ftp:', null)
  .add('//', null)
  .add('mailto:', null)
  .add('www.', {
    // The rest follows the rules of an HTTPS address, whose match includes the two slashes.
    validate: (text, offset, self) =>
      Math.max(0, self.testSchemaAt(`//${text.slice(offset)}`, 'https:', 0) - 2),
    normalize: match => (match.url = `https://${match.raw}`),
  });

/** Returns the direction of the first letter of `text`, as the Unicode bidi algorithm does. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

export function isShortEmojiSequence(text: string): boolean {
  return SHORT_EMOJI_SEQUENCE.test(text);
}

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain and link segments whose `text` values concatenate to the input. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}
