import type { Media, Message } from '@shared/api';

export type MediaMessage = Message & { media: Media };

export function hasMedia(message: Message): message is MediaMessage {
  return message.media !== null && message.deletedAt === null;
}

/** Returns Infinity for media that never expires. */
export function getExpiryMs({ expiresAt }: Media): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Uses the device's clock too, since the server cannot report an expiry to an offline phone. */
export function isExpired(media: Media, nowMs: number): boolean {
  return media.purged || getExpiryMs(media) <= nowMs;
}

/** Timers overflow after 24 days, so a later `instantMs` is approached one day at a time. */
export function getTimerDelayMs(instantMs: number): number {
  return Math.min(instantMs - Date.now(), 24 * 60 * 60 * 1000);
}
