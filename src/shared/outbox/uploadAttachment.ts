import type { Platform, TransferRequest, UploadPart } from '@platform';
import { ApiError, createTransferError, type Media } from '@shared/api';

import type { Attachment } from './outboxEntry';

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

  const response = await fileTransfer.uploadMultipart(request, parts);
  if (response.status >= 300) throw createTransferError(response);
  return JSON.parse(response.body) as Media;
}
