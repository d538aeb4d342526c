import axios, { type AxiosRequestConfig, type AxiosProgressEvent, type AxiosResponse } from 'axios';

import type { FileTransfer, TransferRequest, TransferResponse, UploadPart } from '@platform';

import type { BrowserFileStore } from './BrowserFileStore';

function createRequestConfig({ headers, signal }: TransferRequest): AxiosRequestConfig {
  return { headers, signal, responseType: 'blob', validateStatus: () => true };
}

function forwardProgress(request: TransferRequest): (event: AxiosProgressEvent) => void {
  return event => request.onProgress?.(event.progress ?? 0);
}

async function readResponse(response: AxiosResponse<Blob>): Promise<TransferResponse> {
  const retryAfter = response.headers['retry-after'];
  return {
    status: response.status,
    body: await response.data.text(),
    retryAfterSeconds: retryAfter ? Number(retryAfter) : undefined,
  };
}

export class BrowserFileTransfer implements FileTransfer {
  constructor(private readonly store: BrowserFileStore) {}

  async uploadMultipart(request: TransferRequest, parts: UploadPart[]): Promise<TransferResponse> {
    const form = new FormData();
    for (const part of parts) {
      if ('value' in part) {
        form.append(part.name, part.value);
      } else {
        const blob = await this.store.readBlob(part.path);
        form.append(part.name, new File([blob], part.fileName, { type: part.mimeType }));
      }
    }
    const response = await axios.post<Blob>(request.url, form, {
      ...createRequestConfig(request),
      onUploadProgress: forwardProgress(request),
    });
    return readResponse(response);
  }

  async downloadFile(request: TransferRequest, path: string): Promise<TransferResponse> {
    const response = await axios.get<Blob>(request.url, {
      ...createRequestConfig(request),
      onDownloadProgress: forwardProgress(request),
    });
    if (response.status !== 200) return readResponse(response);
    await this.store.writeBlob(path, response.data);
    return { status: 200, body: '' };
  }
}
