import type {
  FileStore,
  FileTransfer,
  StoredFile,
  TransferRequest,
  TransferResponse,
  UploadPart,
} from '@platform';

export class FakeFileStore implements FileStore {
  /** Stored files by path. */
  readonly files = new Map<string, Omit<StoredFile, 'name'>>();
  /** Sizes in bytes of temporary files, by URI. */
  readonly temporaryFiles = new Map<string, number>();
  readonly exportedFiles: { path: string; fileName: string; mimeType: string }[] = [];

  addFile(path: string, sizeBytes = 1000, modifiedAtMs = Date.now()): void {
    this.files.set(path, { sizeBytes, modifiedAtMs });
  }

  async getUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///stored/${path}` : null;
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    this.addFile(path, this.temporaryFiles.get(temporaryUri));
    this.temporaryFiles.delete(temporaryUri);
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    this.temporaryFiles.delete(temporaryUri);
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, file]) => ({ ...file, name: path.slice(directory.length + 1) }))
      .filter(({ name }) => !name.includes('/'));
  }

  async deletePath(path: string): Promise<void> {
    for (const storedPath of this.files.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`)) this.files.delete(storedPath);
    }
  }

  async eraseAll(): Promise<void> {
    this.files.clear();
    this.temporaryFiles.clear();
  }

  async exportFile(path: string, fileName: string, mimeType: string): Promise<'saved'> {
    this.exportedFiles.push({ path, fileName, mimeType });
    return 'saved';
  }
}

type Respond = (request: TransferRequest) => TransferResponse | Promise<TransferResponse>;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectTransfer = (): void => reject(new Error('The transfer was aborted'));
    if (signal.aborted) rejectTransfer();
    signal.addEventListener('abort', rejectTransfer);
  });
}

export class FakeFileTransfer implements FileTransfer {
  readonly uploads: { request: TransferRequest; parts: UploadPart[] }[] = [];
  readonly downloads: { request: TransferRequest; path: string }[] = [];
  /** By default, an upload stays in progress until it is aborted. */
  respondToUpload: Respond = () => new Promise(() => {});
  respondToDownload: Respond = () => ({ status: 200, body: '' });

  constructor(private readonly store: FakeFileStore) {}

  async uploadMultipart(request: TransferRequest, parts: UploadPart[]): Promise<TransferResponse> {
    this.uploads.push({ request, parts });
    return Promise.race([rejectOnAbort(request.signal), this.respondToUpload(request)]);
  }

  async downloadFile(request: TransferRequest, path: string): Promise<TransferResponse> {
    this.downloads.push({ request, path });
    const response = await Promise.race([
      rejectOnAbort(request.signal),
      this.respondToDownload(request),
    ]);
    if (response.status === 200) this.store.addFile(path);
    return response;
  }
}
