import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';

import type { FileStore, PickedFile, PickResult, PickSource, Platform } from '@platform';
import type { MediaKind } from '@shared/api';
import { logError } from '@shared/async';
import { type Attachment, getFilePaths, OUTBOX_DIRECTORY } from '@shared/outbox';

import {
  createRefusal,
  MAX_PHOTO_COUNT,
  MAX_VIDEO_DURATION_SEC,
  type Refusal,
  validateFile,
} from './validateFile';

const PHOTO_OPTIONS = { maxEdgePixels: 2048, quality: 80 };
const VIDEO_FRAME_OPTIONS = { maxEdgePixels: 640, quality: 80 };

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

/** Returns the new path. The temporary file is deleted afterwards, also after a failure. */
async function moveToOutbox(files: FileStore, uri: string, extension: string): Promise<string> {
  const path = `${OUTBOX_DIRECTORY}/${createUuid()}.${extension}`;
  try {
    await files.importFile(uri, path);
    return path;
  } catch (error) {
    await files.deleteTemporaryFile(uri);
    throw error;
  }
}

async function preparePhoto(platform: Platform, file: PickedFile): Promise<Attachment> {
  const { uri, ...measurements } = await platform.imageEncoder.resizePhoto(file.uri, PHOTO_OPTIONS);
  return {
    ...measurements,
    kind: 'photo',
    path: await moveToOutbox(platform.files, uri, 'jpg'),
    fileName: `${file.fileName.replace(/\.[^.]+$/, '')}.jpg`,
    mimeType: 'image/jpeg',
  };
}

/** A video whose frame cannot be extracted is still sent, without a thumbnail. */
async function prepareVideo(platform: Platform, file: PickedFile): Promise<Attachment> {
  const { files, imageEncoder } = platform;
  const { uri, ...fields } = file;
  const thumbnail = await imageEncoder
    .extractVideoFrame(uri, VIDEO_FRAME_OPTIONS)
    .then(async frame => ({
      thumbnailPath: await moveToOutbox(files, frame.uri, 'jpg'),
      // The frame is upright, whereas the iOS picker reports a portrait video's size unrotated.
      width: frame.width,
      height: frame.height,
    }))
    .catch(error => void logError(error));
  const thumbnailPath = thumbnail?.thumbnailPath;
  try {
    const extension = file.mimeType === 'video/quicktime' ? 'mov' : 'mp4';
    const path = await moveToOutbox(files, uri, extension);
    return { ...fields, ...thumbnail, thumbnailPath, path };
  } catch (error) {
    if (thumbnailPath) await files.deletePath(thumbnailPath);
    throw error;
  }
}

async function prepareAttachment(platform: Platform, file: PickedFile): Promise<Attachment> {
  if (file.kind === 'photo') return preparePhoto(platform, file);
  if (file.kind === 'video') return prepareVideo(platform, file);
  const { uri, ...fields } = file;
  return { ...fields, path: await moveToOutbox(platform.files, uri, 'pdf') };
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
