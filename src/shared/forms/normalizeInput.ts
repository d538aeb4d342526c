/** Direction marks and zero-width characters, which address books and mail add to copied text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Trims an identifier, removes invisible characters and converts full-width forms to ASCII. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}
