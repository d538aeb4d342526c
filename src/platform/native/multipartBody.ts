import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { UploadPart } from '@platform';

import { resolveStoredPath } from './fileSystem';

/** Encodes an RFC 8187 parameter value, which can carry any character. */
function encodeFileName(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `UTF-8''${encodedName}`;
}

/**
 * Writes `parts` to `bodyPath` as multipart/form-data, and returns the Content-Type.
 * On iOS, both `FormData` and blob-util's own form hold the whole body in memory. The first also
 * garbles non-ASCII file names, and the second does not escape them.
 */
export async function writeMultipartBody(parts: UploadPart[], bodyPath: string): Promise<string> {
  const boundary = createUuid();
  const appendText = (text: string): Promise<number> =>
    BlobUtil.fs.appendFile(bodyPath, text, 'utf8');

  for (const part of parts) {
    const heading = `--${boundary}\r\nContent-Disposition: form-data; name="${part.name}"`;
    if ('value' in part) {
      await appendText(`${heading}\r\n\r\n${part.value}\r\n`);
    } else {
      const fileName = encodeFileName(part.fileName);
      await appendText(
        `${heading}; filename*=${fileName}\r\nContent-Type: ${part.mimeType}\r\n\r\n`,
      );
      await BlobUtil.fs.appendFile(bodyPath, resolveStoredPath(part.path), 'uri');
      await appendText('\r\n');
    }
  }
  await appendText(`--${boundary}--\r\n`);
  return `multipart/form-data; boundary=${boundary}`;
}
