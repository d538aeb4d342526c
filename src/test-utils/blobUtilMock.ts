import { posix } from 'node:path';

/** An in-memory react-native-blob-util. Each call is as strict as the stricter of its platforms. */
export function createBlobUtilMock() {
  /** A null value is a directory. */
  const disk = new Map<string, string | null>();
  const listTree = path =>
    [...disk.keys()].filter(key => `${key}/`.startsWith(posix.join(path, '/')));
  const listChildren = path => [...disk.keys()].filter(key => posix.dirname(key) === path);

  function createDirectories(path) {
    if (path === '/') return;
    disk.set(path, null);
    createDirectories(posix.dirname(path));
  }

  function writeFile(path, content) {
    createDirectories(posix.dirname(path));
    disk.set(path, content);
  }

  function readFile(path) {
    if (typeof disk.get(path) !== 'string') throw new Error(`ENOENT: ${path}`);
    return disk.get(path);
  }

  function copyFile(sourcePath, targetPath) {
    if (disk.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    if (!disk.has(posix.dirname(targetPath))) throw new Error(`ENOENT: ${targetPath}`);
    disk.set(targetPath, readFile(sourcePath));
  }

  return {
    writeFile,
    readFile,
    listFilePaths: () => [...disk.keys()].filter(key => disk.get(key) !== null),
    resetDisk: () => {
      disk.clear();
      ['Documents', 'Library/Caches', 'tmp'].forEach(name => createDirectories(`/app/${name}`));
    },

    config: jest.fn(),
    wrap: path => `wrapped:${path}`,
    ios: { excludeFromBackupKey: jest.fn(async () => {}) },
    MediaCollection: { copyToMediaStore: jest.fn(async () => {}) },
    fs: {
      dirs: {
        DocumentDir: '/app/Documents',
        LibraryDir: '/app/Library',
        CacheDir: '/app/Library/Caches',
      },
      exists: async path => listTree(path).length > 0,
      isDir: async path => disk.get(path) === null,
      ls: async path => listChildren(path).map(child => posix.basename(child)),
      stat: async path => ({ size: Buffer.byteLength(readFile(path)) }),
      lstat: async path =>
        listChildren(path).map(child => ({
          filename: posix.basename(child),
          type: disk.get(child) === null ? 'directory' : 'file',
          size: String(disk.get(child)?.length),
          lastModified: '1700000000000',
        })),
      readFile: async path => readFile(path),
      appendFile: async (path, data, encoding) =>
        writeFile(path, (disk.get(path) ?? '') + (encoding === 'uri' ? readFile(data) : data)),
      cp: async (sourcePath, targetPath) => copyFile(sourcePath, targetPath),
      mv: async (sourcePath, targetPath) => {
        copyFile(sourcePath, targetPath);
        disk.delete(sourcePath);
      },
      mkdir: async path => {
        if (disk.has(path)) throw new Error(`EEXIST: ${path}`);
        createDirectories(path);
      },
      unlink: async path => {
        if (listTree(path).length === 0) throw new Error(`ENOENT: ${path}`);
        listTree(path).forEach(key => disk.delete(key));
      },
    },
  };
}
