import { v4 as createUuid } from 'uuid';

import { ApiError, createTransferError, type Media, toApiError } from '@shared/api';
import { logError } from '@shared/async';
import type { Services } from '@shared/services';

/** Holds files only while a viewer or a download uses them, and is emptied at launch. */
export const SCRATCH_DIRECTORY = 'scratch';

/** A 25 MB PDF on a slow connection outlasts the API client's default timeout. */
const MEMORY_FETCH_TIMEOUT_MS = 5 * 60_000;

/** View-once media needs a `leaseId`, and its first request counts as the one opening. */
export function getStreamRoute(media: Media, leaseId?: string): string {
  return `/media/${media.id}/stream${leaseId ? `?leaseId=${leaseId}` : ''}`;
}

/** Stores the response of `route` at `path` and returns its URI. After an abort no file remains. */
export async function downloadToFile(
  { platform, session, connection }: Services,
  route: string,
  path: string,
  signal: AbortSignal,
): Promise<string> {
  const request = { ...session.getRemoteSource(route), signal };
  const response = await platform.fileTransfer.downloadFile(request, path).catch(error => {
    throw signal.aborted ? new ApiError('cancelled') : toApiError(error, connection.isOnline);
  });
  if (response.status === 401) void session.endRevokedSession();
  if (response.status !== 200) throw createTransferError(response);
  const uri = await platform.files.getUri(path);
  if (uri && !signal.aborted) return uri;
  await platform.files.deletePath(path);
  throw new ApiError('cancelled');
}

/** Downloads a PDF for viewing and returns its URI. Aborting `signal` deletes the file. */
export function downloadPdf(
  services: Services,
  media: Media,
  signal: AbortSignal,
): Promise<string> {
  const path = `${SCRATCH_DIRECTORY}/${createUuid()}.pdf`;
  signal.addEventListener('abort', () => services.platform.files.deletePath(path).catch(logError));
  return downloadToFile(services, getStreamRoute(media), path, signal);
}

/** Saves `media` outside the app. The server checks download access, so no cached copy is used. */
export async function exportMedia(
  services: Services,
  media: Media,
  signal: AbortSignal,
): Promise<'saved' | 'cancelled'> {
  const { files } = services.platform;
  const path = `${SCRATCH_DIRECTORY}/${createUuid()}`;
  try {
    await downloadToFile(services, `/media/${media.id}/download`, path, signal);
    return await files.exportFile(path, media.fileName, media.mimeType);
  } finally {
    await files.deletePath(path).catch(logError);
  }
}

function readBlob(blob: Blob, method: 'readAsText' | 'readAsDataURL'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

/** Reads the response of `route` into memory, off the disk. Aborting `signal` releases it. */
export async function fetchBlob(
  { api }: Services,
  route: string,
  signal: AbortSignal,
): Promise<Blob> {
  const { status, data } = await api.get<Blob>(route, {
    signal,
    responseType: 'blob',
    timeout: MEMORY_FETCH_TIMEOUT_MS,
    // The error code of a 410 is inside the blob, where the API client cannot read it.
    validateStatus: responseStatus => responseStatus === 200 || responseStatus === 410,
  });
  // React Native holds a blob's bytes in native memory until `close` or garbage collection.
  signal.addEventListener('abort', () => (data as { close?: () => void }).close?.());
  if (status === 200) return data;
  throw createTransferError({ status, body: await readBlob(data, 'readAsText') });
}

/** `Image` keeps a `data:` URI off the disk, whereas Android caches any URL that it loads. */
export async function fetchDataUri(
  services: Services,
  route: string,
  signal: AbortSignal,
): Promise<string> {
  return readBlob(await fetchBlob(services, route, signal), 'readAsDataURL');
}

/** If the request fails, the server ends the lease after its time limit. */
export async function endLease({ api, session, sync }: Services, media: Media): Promise<void> {
  if (session.store.getState().status !== 'signedIn') return;
  await api.delete(`/media/${media.id}/lease`).catch(logError);
  await sync.catchUp(media.groupId);
}
