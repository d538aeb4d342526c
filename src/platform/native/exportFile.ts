import { saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { convertPathToUri, createDirectory, createTemporaryPath, deletePath } from './fileSystem';
import { isCancellation } from './pickerErrors';

type ExportResult = 'saved' | 'cancelled';

/** Android 10, from which MediaStore accepts a download without the storage permission. */
const MEDIA_STORE_API_LEVEL = 29;

/** The share sheet offers Save Image, Save Video and Save to Files, under the file's own name. */
async function shareCopy(path: string, fileName: string): Promise<ExportResult> {
  const directory = createTemporaryPath();
  const copyPath = `${directory}/${fileName}`;
  await createDirectory(directory);
  try {
    await BlobUtil.fs.cp(path, copyPath);
    const { action } = await Share.share({ url: convertPathToUri(copyPath) });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  } finally {
    await deletePath(directory);
  }
}

async function saveThroughDialog(
  path: string,
  fileName: string,
  mimeType: string,
): Promise<ExportResult> {
  try {
    const sourceUris = [convertPathToUri(path)];
    const [saved] = await saveDocuments({ sourceUris, fileName, mimeType, copy: true });
    if (saved.error) throw new Error(`saveDocuments failed: ${saved.error}`);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  }
}

/** `fileName` comes from the sender, so it is never used as a path. */
export async function exportFile(
  path: string,
  fileName: string,
  mimeType: string,
): Promise<ExportResult> {
  const name = fileName.replace(/[/\\]|^\.+/g, '_');
  if (Platform.OS === 'ios') return shareCopy(path, name);
  if (Number(Platform.Version) < MEDIA_STORE_API_LEVEL) {
    return saveThroughDialog(path, name, mimeType);
  }
  const descriptor = { name, mimeType, parentFolder: 'Porchlight' };
  await BlobUtil.MediaCollection.copyToMediaStore(descriptor, 'Download', path);
  return 'saved';
}
