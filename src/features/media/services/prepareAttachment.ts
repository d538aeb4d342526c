import { v4 as createUuid } from 'uuid';

import type { FileStore, PickedFile, Platform } from '@platform';
import { logError } from '@shared/async';
import { type Attachment, OUTBOX_DIRECTORY } from '@shared/outbox';

const PHOTO_OPTIONS = { maxEdgePixels: 2048, quality: 80 };
const VIDEO_FRAME_OPTIONS = { maxEdgePixels: 640, quality: 80 };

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

/** Moves `file` to the outbox's directory: a photo resized, and a video with its first frame. */
export async function prepareAttachment(platform: Platform, file: PickedFile): Promise<Attachment> {
  if (file.kind === 'photo') return preparePhoto(platform, file);
  if (file.kind === 'video') return prepareVideo(platform, file);
  const { uri, ...fields } = file;
  return { ...fields, path: await moveToOutbox(platform.files, uri, 'pdf') };
}
