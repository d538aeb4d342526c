import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';

import type { FileTransfer, TransferRequest, TransferResponse } from '@platform';

import {
  createTemporaryPath,
  deletePath,
  getFileSize,
  moveFile,
  resolveStoredPath,
} from './fileSystem';
import { writeMultipartBody } from './multipartBody';

/** Android sets no read or write timeout on these requests, so progress is watched here. */
const IDLE_TIMEOUT_MS = 60_000;

interface RequestBody {
  path: string;
  contentType: string;
  sizeBytes: number;
}

/** Sends a POST when there is a `body`, or else a GET. Streams the response to `responsePath`. */
async function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  responsePath: string,
  body?: RequestBody,
): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error('The transfer was aborted before it started');
  const client = BlobUtil.config({ path: responsePath, timeout: IDLE_TIMEOUT_MS });
  const task = body
    ? client.fetch(
        'POST',
        url,
        // iOS streams a body from disk only when it is chunked.
        { ...headers, 'Content-Type': body.contentType, 'Transfer-Encoding': 'chunked' },
        BlobUtil.wrap(body.path),
      )
    : client.fetch('GET', url, { ...headers, 'Accept-Encoding': 'identity' });

  const cancelTask = (): void => void task.cancel();
  let idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
  function reportProgress(byteCount: number, totalBytes: number): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
    if (totalBytes > 0) onProgress?.(Math.min(byteCount / totalBytes, 1));
  }
  if (body) task.uploadProgress(sentBytes => reportProgress(sentBytes, body.sizeBytes));
  else task.progress(reportProgress);

  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', cancelTask);
  }
}

function getNumericHeader(response: FetchBlobResponse, lowerCaseName: string): number | undefined {
  const headers = Object.entries<string>(response.info().headers ?? {});
  return Number(headers.find(([name]) => name.toLowerCase() === lowerCaseName)?.[1]) || undefined;
}

async function readResponse(response: FetchBlobResponse, path: string): Promise<TransferResponse> {
  return {
    status: response.info().status,
    body: await BlobUtil.fs.readFile(path, 'utf8'),
    retryAfterSeconds: getNumericHeader(response, 'retry-after'),
  };
}

/** iOS ignores write errors, so a full disk would otherwise pass for a finished download. */
async function requireCompleteFile(response: FetchBlobResponse, path: string): Promise<void> {
  const expectedBytes = getNumericHeader(response, 'content-length');
  const sizeBytes = await getFileSize(path);
  if (expectedBytes !== undefined && sizeBytes !== expectedBytes) {
    throw new Error(`Incomplete download: sizeBytes=${sizeBytes} expectedBytes=${expectedBytes}`);
  }
}

export function createFileTransfer(storageReady: Promise<void>): FileTransfer {
  return {
    uploadMultipart: async (request, parts) => {
      await storageReady;
      const path = createTemporaryPath();
      const responsePath = createTemporaryPath();
      try {
        const contentType = await writeMultipartBody(parts, path);
        const body = { path, contentType, sizeBytes: await getFileSize(path) };
        return await readResponse(await sendRequest(request, responsePath, body), responsePath);
      } finally {
        await Promise.allSettled([deletePath(path), deletePath(responsePath)]);
      }
    },

    downloadFile: async (request, path) => {
      await storageReady;
      const responsePath = createTemporaryPath();
      try {
        const response = await sendRequest(request, responsePath);
        if (response.info().status !== 200) return await readResponse(response, responsePath);
        await requireCompleteFile(response, responsePath);
        // An abort at sign-out must not be followed by a new file in the erased store.
        if (request.signal.aborted) throw new Error('The download was aborted');
        await moveFile(responsePath, resolveStoredPath(path));
        return { status: 200, body: '' };
      } finally {
        await deletePath(responsePath);
      }
    },
  };
}
