import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

// Paths in this file are absolute. blob-util neither accepts nor decodes file URIs on iOS.
const { fs } = BlobUtil;

/** Holds the database and the stored files, outside the directories that the user can browse. */
export function getPrivateDirectory(): string {
  return `${Platform.OS === 'ios' ? fs.dirs.LibraryDir : fs.dirs.DocumentDir}/porchlight`;
}

/** Converts a `FileStore` path to an absolute one. */
export function resolveStoredPath(path: string): string {
  return `${getPrivateDirectory()}/files/${path}`;
}

export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${createUuid()}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) throw error;
  }
}

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

/** Creates the directory of `targetPath`, and replaces a file that is already there. */
export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  await createDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await deletePath(targetPath);
  await fs.mv(sourcePath, targetPath);
}

/** Empties the directories to which pickers, encoders, players and transfers write. */
export async function eraseTemporaryFiles(): Promise<void> {
  const directories = [fs.dirs.CacheDir];
  if (Platform.OS === 'ios') directories.push(fs.dirs.DocumentDir.replace(/Documents$/, 'tmp'));
  for (const directory of directories) {
    const names = await fs.ls(directory);
    // The OS keeps entries of its own here, and protects some of them from deletion.
    await Promise.allSettled(names.map(name => fs.unlink(`${directory}/${name}`)));
  }
}
