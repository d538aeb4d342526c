const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the initials of the first two words of `name`, or its first symbol if it has no letter. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(FIRST_LETTER_OR_DIGIT) ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || ([...name.trim()][0] ?? '');
}
