/** The limit of a message or a caption, in Unicode code points, as the server counts. */
export const MAX_TEXT_LENGTH = 4000;

export function countCodePoints(text: string): number {
  return [...text].length;
}
