import { type AvatarHue, avatarHues } from './tokens';

/** Returns the same hue for `id` on every device. */
export function getAvatarHue(id: string): AvatarHue {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarHues[checksum % avatarHues.length] ?? avatarHues[0];
}
