import { t } from 'i18next';

import type { PickedFile } from '@platform';
import type { MediaKind } from '@shared/api';
import { formatDuration } from '@shared/utils/formatDuration';

import { formatFileSize, MEGABYTE } from './formatMedia';

export const MAX_PHOTO_COUNT = 10;
export const MAX_VIDEO_DURATION_SEC = 300;
/** Photos have no limit, because they are resized. */
export const MAX_SIZE_BYTES = { video: 100 * MEGABYTE, pdf: 25 * MEGABYTE };

const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

/** Tells the user why nothing was attached. */
export interface Refusal {
  title: string;
  message: string;
}

export function createRefusal(message: string): Refusal {
  return { title: t('media:refusal.title'), message };
}

/** Returns null when `file` may be sent to a group that allows `allowedMedia`. */
export function validateFile(file: PickedFile, allowedMedia: MediaKind[]): Refusal | null {
  const { kind, fileName, sizeBytes, durationSec = 0 } = file;
  if (!allowedMedia.includes(kind)) return createRefusal(t('errors.media_type_forbidden'));
  if (kind === 'photo') return null;
  if (sizeBytes === 0) return createRefusal(t('errors.media_invalid'));
  if (sizeBytes > MAX_SIZE_BYTES[kind]) {
    const sizes = { size: formatFileSize(sizeBytes), limit: formatFileSize(MAX_SIZE_BYTES[kind]) };
    return {
      title: t(`media:refusal.tooLargeTitle.${kind}`),
      message: t('media:refusal.tooLarge', { fileName, ...sizes }),
    };
  }
  if (kind === 'pdf') return null;
  if (!VIDEO_MIME_TYPES.includes(file.mimeType)) {
    return createRefusal(t('errors.media_type_unsupported'));
  }
  // A camera that stops at the limit overshoots it by a few frames.
  if (Math.round(durationSec) > MAX_VIDEO_DURATION_SEC) {
    return {
      title: t('media:refusal.tooLongTitle'),
      message: t('media:refusal.tooLong', {
        fileName,
        duration: formatDuration(durationSec),
        minuteCount: MAX_VIDEO_DURATION_SEC / 60,
      }),
    };
  }
  return null;
}
