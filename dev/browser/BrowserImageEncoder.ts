import type { ImageEncoder, JpegFile, JpegOptions } from '@platform';

import type { BrowserFileStore } from './BrowserFileStore';
import { decodeImage, decodeVideo } from './decodeMedia';

export class BrowserImageEncoder implements ImageEncoder {
  constructor(private readonly store: BrowserFileStore) {}

  async resizePhoto(uri: string, options: JpegOptions): Promise<JpegFile> {
    return this.encodeJpeg(await createImageBitmap(await decodeImage(uri)), options);
  }

  async extractVideoFrame(uri: string, options: JpegOptions): Promise<JpegFile> {
    return this.encodeJpeg(await createImageBitmap(await decodeVideo(uri)), options);
  }

  private async encodeJpeg(bitmap: ImageBitmap, options: JpegOptions): Promise<JpegFile> {
    const scale = Math.min(1, options.maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality / 100 });
    return { uri: this.store.createTemporaryFile(blob), sizeBytes: blob.size, width, height };
  }
}
