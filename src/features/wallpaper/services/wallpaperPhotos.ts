import { v4 as createUuid } from 'uuid';

import type { FileStore, Platform, Unsubscribe } from '@platform';
import { logError } from '@shared/async';
import type { Services } from '@shared/services';

const JPEG_OPTIONS = { maxEdgePixels: 2048, quality: 80 };

/** In this module, an undefined `groupId` selects the default wallpaper. */
function getDirectory(groupId: string | undefined): string {
  return `wallpapers/${groupId ?? 'default'}`;
}

export async function getPhotoUri(files: FileStore, groupId?: string): Promise<string | null> {
  const directory = getDirectory(groupId);
  const [photo] = await files.listFiles(directory);
  return photo ? files.getUri(`${directory}/${photo.name}`) : null;
}

export function deletePhoto(files: FileStore, groupId?: string): Promise<void> {
  return files.deletePath(getDirectory(groupId));
}

/** Opens the photo library and stores a scaled copy of the user's choice. */
export async function importPhoto(
  { files, imageEncoder, mediaPicker }: Platform,
  groupId?: string,
): Promise<'imported' | 'cancelled' | 'denied'> {
  const result = await mediaPicker.pickPhotos('library', 1);
  if (result.status === 'cancelled' || result.status === 'denied') return result.status;
  const original = result.status === 'picked' ? result.files[0] : undefined;
  if (!original) throw new Error(`pickPhotos returned no file: status=${result.status}`);
  try {
    const scaled = await imageEncoder.resizePhoto(original.uri, JPEG_OPTIONS);
    const directory = getDirectory(groupId);
    const previousPhotos = await files.listFiles(directory);
    // `Image` caches by URI, so each photo needs a new file name.
    await files.importFile(scaled.uri, `${directory}/${createUuid()}.jpg`);
    for (const { name } of previousPhotos) await files.deletePath(`${directory}/${name}`);
    return 'imported';
  } finally {
    await files.deleteTemporaryFile(original.uri).catch(logError);
  }
}

/** Deletes a group's photo when the user leaves the group. */
export function startWallpaperCleanup({ events, platform }: Services): Unsubscribe {
  return events.groupRemoved.subscribe(groupId => deletePhoto(platform.files, groupId));
}
