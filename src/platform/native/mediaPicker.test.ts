import { setOperatingSystem } from '@test-utils/nativeLibraries';

import ImageResizer from '@bam.tech/react-native-image-resizer';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imageEncoder } from './imageEncoder';
import { mediaPicker } from './mediaPicker';
import NativeVideoFrames from './specs/NativeVideoFrames';

describe('photos and videos', () => {
  test('asks the library for up to maxCount compatible photos', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    await mediaPicker.pickPhotos('library', 10);

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 10,
      assetRepresentationMode: 'compatible',
    });
  });

  test("limits a recording, and needs no permission for Android's camera app", async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });

    await mediaPicker.pickVideo('camera', 300);

    expect(launchCamera.mock.calls[0][0]).toMatchObject({ mediaType: 'video', durationLimit: 300 });
    expect(request).not.toHaveBeenCalled();
  });

  test('measures a video whose size is missing', async () => {
    BlobUtil.writeFile('/app/tmp/1.mov', 'video');
    const asset = { uri: 'file:///app/tmp/1.mov', type: 'video/quicktime', duration: 12 };
    launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });

    expect((await mediaPicker.pickVideo('library', 300)).files).toEqual([
      {
        kind: 'video',
        uri: 'file:///app/tmp/1.mov',
        fileName: 'video.mp4',
        mimeType: 'video/quicktime',
        sizeBytes: 5,
        durationSec: 12,
      },
    ]);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ assets: [] }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('reports %j as %s', async (response, status) => {
    launchCamera.mockResolvedValueOnce(response);

    expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({ status });
  });

  test('does not open the iOS camera without its permission', async () => {
    setOperatingSystem('ios');
    request.mockResolvedValueOnce('blocked');

    expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('PDFs', () => {
  test('keeps the name, and measures the copy when the size is missing', async () => {
    BlobUtil.writeFile('/app/tmp/document.pdf', '%PDF');
    pick.mockResolvedValueOnce([{ uri: 'content://1', name: 'Рецепт 100% #2.pdf', size: null }]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///app/tmp/document.pdf' },
    ]);

    expect((await mediaPicker.pickPdf()).files).toEqual([
      {
        kind: 'pdf',
        uri: 'file:///app/tmp/document.pdf',
        fileName: 'Рецепт 100% #2.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 4,
      },
    ]);
  });

  test('reports a closed picker', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await mediaPicker.pickPdf()).toEqual({ status: 'cancelled' });
  });

  test('reports a failed copy', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://1', name: 'Plan.pdf' }]);
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'offline' }]);

    expect(await mediaPicker.pickPdf()).toEqual({ status: 'unavailable' });
  });
});

describe('encoder', () => {
  const options = { maxEdgePixels: 2048, quality: 80 };
  const resized = { uri: 'file:///resized.jpg', size: 9, width: 2048, height: 1536 };

  test('writes a JPEG without metadata and never scales up', async () => {
    ImageResizer.createResizedImage.mockResolvedValueOnce(resized);

    const jpeg = await imageEncoder.resizePhoto('file:///1.heic', options);

    expect(ImageResizer.createResizedImage.mock.calls).toEqual([
      [
        'file:///1.heic',
        2048,
        2048,
        'JPEG',
        80,
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true },
      ],
    ]);
    expect(jpeg).toEqual({ uri: 'file:///resized.jpg', sizeBytes: 9, width: 2048, height: 1536 });
  });

  test('resizes a video frame and deletes the full-size one', async () => {
    NativeVideoFrames.writeFirstFrame.mockImplementationOnce(async (_videoPath, jpegPath) =>
      BlobUtil.writeFile(jpegPath, 'frame'),
    );
    ImageResizer.createResizedImage.mockResolvedValueOnce(resized);

    const jpeg = await imageEncoder.extractVideoFrame('file:///My%20clip.mov', options);

    expect(NativeVideoFrames.writeFirstFrame.mock.calls[0][0]).toBe('/My clip.mov');
    expect(jpeg.uri).toBe('file:///resized.jpg');
    expect(BlobUtil.listFilePaths()).toEqual([]);
  });

  test('rejects a video without a frame', async () => {
    NativeVideoFrames.writeFirstFrame.mockRejectedValueOnce(new Error('no decodable frame'));

    await expect(imageEncoder.extractVideoFrame('file:///1.mov', options)).rejects.toThrow(
      'no decodable frame',
    );
  });
});
