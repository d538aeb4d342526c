import { format } from 'date-fns/format';
import { t } from 'i18next';

import { formatDuration } from '@shared/utils/formatDuration';

import type { MediaMessage } from './mediaMessage';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) {
    return t('media:size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  }
  const getTenths = (unitBytes: number): number => Math.ceil((sizeBytes * 10) / unitBytes) / 10;
  return sizeBytes < GIGABYTE
    ? t('media:size.megabytes', { size: getTenths(MEGABYTE) })
    : t('media:size.gigabytes', { size: getTenths(GIGABYTE) });
}

/** Returns "4 pages · 1.2 MB", or "PDF · 1.2 MB" without a `pageCount`. */
export function formatDocumentDetails(file: {
  sizeBytes: number;
  pageCount?: number | null;
}): string {
  const pages = file.pageCount ? t('media:pageCount', { count: file.pageCount }) : t('preview.pdf');
  return `${pages} · ${formatFileSize(file.sizeBytes)}`;
}

/** Returns the accessible name of a photo or a video. */
export function formatPictureLabel({ senderName: name, media }: MediaMessage): string {
  return media.kind === 'video'
    ? t('media:bubble.video', { name, duration: formatDuration(media.durationSec ?? 0) })
    : t('media:bubble.photo', { name });
}

export function formatMonth({ createdAt }: MediaMessage): string {
  return format(createdAt, 'MMMM yyyy');
}
