import type { FileStore, StoredFile } from '@platform';

import { createPrefixRange, type TabDatabase } from './storage';

/** Stored files are blobs in IndexedDB. Temporary files are object URLs. */
export class BrowserFileStore implements FileStore {
  private readonly urisByPath = new Map<string, string>();
  readonly temporaryUris = new Set<string>();

  constructor(private readonly database: TabDatabase) {}

  createTemporaryFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    this.temporaryUris.add(uri);
    return uri;
  }

  async readBlob(path: string): Promise<Blob> {
    const file = await this.database.get('files', path);
    if (!file) throw new Error(`No stored file at path ${path}`);
    return file.blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await this.database.put('files', { path, blob, modifiedAtMs: Date.now() });
    this.urisByPath.delete(path);
  }

  listAllPaths(): Promise<string[]> {
    return this.database.getAllKeys('files');
  }

  async getUri(path: string): Promise<string | null> {
    const file = await this.database.get('files', path);
    if (!file) return null;
    const uri = this.urisByPath.get(path) ?? URL.createObjectURL(file.blob);
    this.urisByPath.set(path, uri);
    return uri;
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    await this.writeBlob(path, await (await fetch(temporaryUri)).blob());
    await this.deleteTemporaryFile(temporaryUri);
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    URL.revokeObjectURL(temporaryUri);
    this.temporaryUris.delete(temporaryUri);
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    const files = await this.database.getAll('files', createPrefixRange(`${directory}/`));
    return files
      .map(({ path, blob, modifiedAtMs }) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: blob.size,
        modifiedAtMs,
      }))
      .filter(({ name }) => !name.includes('/'));
  }

  async deletePath(path: string): Promise<void> {
    const children = await this.database.getAllKeys('files', createPrefixRange(`${path}/`));
    await Promise.all([path, ...children].map(filePath => this.deleteFile(filePath)));
  }

  async eraseAll(): Promise<void> {
    await Promise.all((await this.listAllPaths()).map(path => this.deleteFile(path)));
    await Promise.all([...this.temporaryUris].map(uri => this.deleteTemporaryFile(uri)));
  }

  async exportFile(path: string, fileName: string): Promise<'saved'> {
    const link = document.createElement('a');
    link.href = this.createTemporaryFile(await this.readBlob(path));
    link.download = fileName;
    link.click();
    await this.deleteTemporaryFile(link.href);
    return 'saved';
  }

  private async deleteFile(path: string): Promise<void> {
    await this.database.delete('files', path);
    URL.revokeObjectURL(this.urisByPath.get(path) ?? '');
    this.urisByPath.delete(path);
  }
}
