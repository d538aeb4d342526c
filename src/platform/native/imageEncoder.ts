import ImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageEncoder, JpegFile, JpegOptions } from '@platform';

import { convertPathToUri, convertUriToPath, createTemporaryPath, deletePath } from './fileSystem';
import NativeVideoFrames from './specs/NativeVideoFrames';

/** The resizer applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

async function resizePhoto(
  uri: string,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<JpegFile> {
  const image = await ImageResizer.createResizedImage(
    uri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    quality,
    ROTATION_DEGREES,
    null,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri: image.uri, sizeBytes: image.size, width: image.width, height: image.height };
}

async function extractVideoFrame(uri: string, options: JpegOptions): Promise<JpegFile> {
  const framePath = `${createTemporaryPath()}.jpg`;
  try {
    await NativeVideoFrames.writeFirstFrame(convertUriToPath(uri), framePath);
    return await resizePhoto(convertPathToUri(framePath), options);
  } finally {
    await deletePath(framePath);
  }
}

export const imageEncoder: ImageEncoder = { resizePhoto, extractVideoFrame };
