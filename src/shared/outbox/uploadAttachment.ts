import type { Platform, TransferRequest, UploadPart } from '@platform';
import { ApiError, createResponseError, type Media } from '@shared/api';

import type { Attachment } from './outboxEntry';

/** A reverse proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Sends one `POST /media` request. A missing file rejects with `media_unavailable`. */
export async function uploadAttachment(
  { files, fileTransfer }: Platform,
  request: TransferRequest,
  groupId: string,
  { path, thumbnailPath, fileName, mimeType }: Attachment,
): Promise<Media> {
  if (!(await files.getUri(path))) throw new ApiError('refused', { code: 'media_unavailable' });

  const parts: UploadPart[] = [{ name: 'groupId', value: groupId }];
  if (thumbnailPath && (await files.getUri(thumbnailPath))) {
    parts.push({
      name: 'thumbnail',
      path: thumbnailPath,
      fileName: 'thumbnail.jpg',
      mimeType: 'image/jpeg',
    });
  }
  parts.push({ name: 'file', path, fileName, mimeType });

  const { status, body, retryAfterSeconds } = await fileTransfer.uploadMultipart(request, parts);
  if (status >= 300) throw createResponseError(status, parseErrorBody(body), retryAfterSeconds);
  return JSON.parse(body) as Media;
}
