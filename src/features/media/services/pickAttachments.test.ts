import '@core/i18n';

import { createFakePlatform } from '@dev/fakes';
import type { PickedFile } from '@platform';
import type { MediaKind } from '@shared/api';

import { pickAttachments } from './pickAttachments';

const MEGABYTE = 1024 * 1024;
const PHOTO: PickedFile = {
  kind: 'photo',
  uri: 'file:///1',
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/jpg',
  sizeBytes: 40 * MEGABYTE,
};
const VIDEO: PickedFile = {
  kind: 'video',
  uri: 'file:///2',
  fileName: 'Trip.mov',
  mimeType: 'video/quicktime',
  sizeBytes: MEGABYTE,
  durationSec: 12,
};
const PDF: PickedFile = {
  kind: 'pdf',
  uri: 'file:///3',
  fileName: 'Plan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: MEGABYTE,
};

let platform: ReturnType<typeof createFakePlatform>;
beforeEach(() => {
  platform = createFakePlatform();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

function pickFiles(files: PickedFile[], allowedMedia: MediaKind[] = ['photo', 'video', 'pdf']) {
  platform.mediaPicker.result = { status: 'picked', files };
  return pickAttachments(platform, { kind: files[0].kind, source: 'library' }, allowedMedia);
}

test.each([
  ['a 25 MB PDF', { ...PDF, sizeBytes: 25 * MEGABYTE }],
  ['a 100 MB video', { ...VIDEO, sizeBytes: 100 * MEGABYTE }],
  ['a video that the camera stopped at 5 minutes', { ...VIDEO, durationSec: 300.04 }],
  ['a video of unknown duration', { ...VIDEO, durationSec: undefined }],
])('accepts %s', async (_name, file) => {
  expect((await pickFiles([file])).status).toBe('ready');
});

test.each([
  [
    'a PDF one byte over 25 MB',
    { ...PDF, sizeBytes: 25 * MEGABYTE + 1 },
    '“Plan.pdf” is 25.1\u00a0MB. The limit is 25\u00a0MB.',
  ],
  [
    'a video over 100 MB',
    { ...VIDEO, sizeBytes: 1536 * MEGABYTE },
    '“Trip.mov” is 1.5\u00a0GB. The limit is 100\u00a0MB.',
  ],
  [
    'a video over 5 minutes',
    { ...VIDEO, durationSec: 301 },
    '“Trip.mov” runs for 5:01. The limit is 5 minutes. Trim it and try again.',
  ],
  [
    'a WebM video',
    { ...VIDEO, mimeType: 'video/webm' },
    'Only photos, MP4 or QuickTime videos and PDFs can be sent.',
  ],
  ['an empty PDF', { ...PDF, sizeBytes: 0 }, 'That file is damaged or can’t be read.'],
])('refuses %s', async (_name, file, message) => {
  expect(await pickFiles([file])).toMatchObject({ refusal: { message } });
});

test('refuses a kind that the group does not allow', async () => {
  expect(await pickFiles([PDF], ['photo'])).toMatchObject({
    refusal: { message: 'This group doesn’t allow that kind of file.' },
  });
});

test('resizes a photo to 2048 px at JPEG 80%', async () => {
  const outcome = await pickFiles([PHOTO]);

  expect(platform.imageEncoder.requests[0].options).toEqual({ maxEdgePixels: 2048, quality: 80 });
  expect(outcome).toMatchObject({
    attachments: [{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 200_000 }],
  });
});

test('takes the first 10 of 11 photos and says so', async () => {
  const outcome = await pickFiles(Array(11).fill(PHOTO));

  expect(outcome).toHaveProperty('attachments.length', 10);
  expect(outcome).toHaveProperty(
    'warning',
    'You can send 10 photos at once, so the rest were left out.',
  );
});

test('leaves out an unreadable photo and says so', async () => {
  jest.spyOn(platform.imageEncoder, 'resizePhoto').mockRejectedValueOnce(new Error('Bad JPEG'));

  expect(await pickFiles([PHOTO, PHOTO])).toMatchObject({
    attachments: [{ kind: 'photo' }],
    warning: '1 photo couldn’t be read and was left out.',
  });
});

test('takes the aspect ratio of a video from its upright frame', async () => {
  expect(await pickFiles([{ ...VIDEO, width: 1080, height: 1920 }])).toMatchObject({
    attachments: [{ width: 640, height: 480 }],
  });
});

test('attaches a video whose frame cannot be extracted', async () => {
  jest.spyOn(platform.imageEncoder, 'extractVideoFrame').mockRejectedValue(new Error('No decoder'));

  expect(await pickFiles([VIDEO])).toMatchObject({
    attachments: [{ kind: 'video', thumbnailPath: undefined }],
  });
});

test.each([
  ['a photo', PHOTO],
  ['a video', VIDEO],
  ['a refused PDF', { ...PDF, sizeBytes: 30 * MEGABYTE }],
])('leaves no temporary file of %s', async (_name, file) => {
  await pickFiles([file]);

  expect(platform.files.temporaryFiles.size).toBe(0);
});

test('leaves no temporary file when the disk is full', async () => {
  jest.spyOn(platform.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  expect((await pickFiles([VIDEO])).status).toBe('refused');
  expect(platform.files.temporaryFiles.size).toBe(0);
});
