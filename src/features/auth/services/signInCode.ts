import { normalizeNumericInput } from '@shared/forms';

export const CODE_LENGTH = 6;

const CODE_IN_SENTENCE = /(?:^|\D)(\d{3}[\s\p{Pd}]?\d{3})(?!\d)/u;

/** Returns the digits of typed or pasted `text`, which may be the whole message with the code. */
export function extractCodeDigits(text: string): string {
  const normalizedText = normalizeNumericInput(text);
  const code = CODE_IN_SENTENCE.exec(normalizedText)?.[1] ?? normalizedText;
  // A paste lands after any digits already typed, so the last digits are the intended ones.
  return code.replace(/\D/g, '').slice(-CODE_LENGTH);
}
