import BlobUtil from 'react-native-blob-util';

import type { FileStore, StoredFile } from '@platform';

import { exportFile } from './exportFile';
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  eraseTemporaryFiles,
  moveFile,
  resolveStoredPath,
} from './fileSystem';

async function listFiles(directory: string): Promise<StoredFile[]> {
  if (!(await BlobUtil.fs.isDir(directory))) return [];
  const entries = await BlobUtil.fs.lstat(directory);
  // `lstat` reports numbers as strings.
  return entries
    .filter(({ type }) => type === 'file')
    .map(({ filename, size, lastModified }) => ({
      name: filename,
      sizeBytes: Number(size),
      modifiedAtMs: Number(lastModified),
    }));
}

export function createFileStore(storageReady: Promise<void>): FileStore {
  return {
    getUri: async path => {
      const storedPath = resolveStoredPath(path);
      return (await BlobUtil.fs.exists(storedPath)) ? convertPathToUri(storedPath) : null;
    },
    importFile: async (temporaryUri, path) => {
      await storageReady;
      await moveFile(convertUriToPath(temporaryUri), resolveStoredPath(path));
    },
    deleteTemporaryFile: temporaryUri => deletePath(convertUriToPath(temporaryUri)),
    listFiles: directory => listFiles(resolveStoredPath(directory)),
    deletePath: path => deletePath(resolveStoredPath(path)),
    eraseAll: async () => {
      await Promise.all([deletePath(resolveStoredPath('')), eraseTemporaryFiles()]);
    },
    exportFile: (path, fileName, mimeType) =>
      exportFile(resolveStoredPath(path), fileName, mimeType),
  };
}
