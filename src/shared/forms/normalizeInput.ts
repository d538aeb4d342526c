import { parseDigits } from 'libphonenumber-js';

/** Direction marks and zero-width characters, which address books and mail add to copied text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Trims an identifier, removes invisible characters and converts full-width forms to ASCII. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}

/** As `normalizeInput`, and converts the digits of Arabic and Persian keypads to ASCII. */
export function normalizeNumericInput(text: string): string {
  return normalizeInput(text).replace(/\p{Nd}/gu, digit => parseDigits(digit) || digit);
}
