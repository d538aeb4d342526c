import { t } from 'i18next';

import type { FileStore, PickedFile, PickResult, PickSource, Platform } from '@platform';
import type { MediaKind } from '@shared/api';
import { logError } from '@shared/async';
import { type Attachment, getFilePaths } from '@shared/outbox';

import { prepareAttachment } from './prepareAttachment';
import {
  createRefusal,
  MAX_PHOTO_COUNT,
  MAX_VIDEO_DURATION_SEC,
  type Refusal,
  validateFile,
} from './validateFile';

export interface PickRequest {
  kind: MediaKind;
  source: PickSource;
}

export type PickOutcome =
  /** `warning` tells the user why some of the chosen files were left out. */
  | { status: 'ready'; attachments: Attachment[]; warning?: string }
  | { status: 'refused'; refusal: Refusal }
  | { status: 'denied' }
  | { status: 'cancelled' };

function openPicker({ mediaPicker }: Platform, { kind, source }: PickRequest): Promise<PickResult> {
  if (kind === 'photo') return mediaPicker.pickPhotos(source, MAX_PHOTO_COUNT);
  if (kind === 'video') return mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_SEC);
  return mediaPicker.pickPdf();
}

async function prepareAttachments(platform: Platform, files: PickedFile[]): Promise<PickOutcome> {
  const attachments: Attachment[] = [];
  // Old Android pickers ignore the maximum count.
  const acceptedFiles = files.slice(0, MAX_PHOTO_COUNT);
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const file of acceptedFiles) {
    await prepareAttachment(platform, file).then(result => attachments.push(result), logError);
  }
  if (attachments.length === 0) {
    return { status: 'refused', refusal: createRefusal(t('media:refusal.unreadable')) };
  }
  const count = acceptedFiles.length - attachments.length;
  let warning = count > 0 ? t('media:attach.skipped', { count }) : undefined;
  if (files.length > MAX_PHOTO_COUNT)
    warning = t('media:attach.tooMany', { limit: MAX_PHOTO_COUNT });
  return { status: 'ready', attachments, warning };
}

/**
 * Opens a picker, then validates and resizes the user's choice. No temporary file remains. The
 * caller enqueues or deletes the attachments; after an app kill, the outbox deletes them at launch.
 */
export async function pickAttachments(
  platform: Platform,
  request: PickRequest,
  allowedMedia: MediaKind[],
): Promise<PickOutcome> {
  const result = await openPicker(platform, request);
  if (result.status === 'unavailable') {
    const key = `media:refusal.unavailable.${request.source}` as const;
    return {
      status: 'refused',
      refusal: { title: t(`${key}.title`), message: t(`${key}.message`) },
    };
  }
  if (result.status !== 'picked') return result;
  try {
    const refusal = result.files.map(file => validateFile(file, allowedMedia)).find(Boolean);
    if (refusal) return { status: 'refused', refusal };
    return await prepareAttachments(platform, result.files);
  } finally {
    await Promise.all(
      result.files.map(({ uri }) => platform.files.deleteTemporaryFile(uri).catch(logError)),
    );
  }
}

export function deleteAttachments(files: FileStore, attachments: Attachment[]): void {
  for (const path of attachments.flatMap(attachment => getFilePaths({ attachment }))) {
    files.deletePath(path).catch(logError);
  }
}

/** Returns the path of the JPEG that shows `attachment`, if it has one. */
export function getPicturePath({ kind, path, thumbnailPath }: Attachment): string | undefined {
  return kind === 'photo' ? path : thumbnailPath;
}
