import {
  getIsoTimeAfter,
  HOUR_MS,
  listStoredPaths,
  postMedia,
  setDownloadAccess,
} from '@test-utils/mediaFixtures';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { getMediaCache } from './MediaCache';
import type { MediaMessage } from './mediaMessage';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(() => harness.signIn());

async function loadFile(message: MediaMessage, variant: 'thumbnail' | 'photo' = 'thumbnail') {
  await getMediaCache(harness.services).loadUri(message, variant);
  await advanceClock(2000);
}

test('downloads a thumbnail once, across a relaunch', async () => {
  const message = postMedia(harness);
  await Promise.all([
    loadFile(message),
    getMediaCache(harness.services).loadUri(message, 'thumbnail'),
  ]);
  await harness.relaunch();

  await loadFile(message);

  expect(harness.platform.fileTransfer.downloads.map(({ request }) => request.url)).toEqual([
    'https://porch.test/media/media-1/thumbnail',
  ]);
});

test('stores no view-once media', async () => {
  await setDownloadAccess(harness, true);

  await expect(loadFile(postMedia(harness, {}, { viewOnce: true }), 'photo')).rejects.toThrow();
  expect(harness.platform.fileTransfer.downloads).toEqual([]);
});

test('stores no full-size photo without download access', async () => {
  await expect(loadFile(postMedia(harness), 'photo')).rejects.toThrow();
  expect(harness.platform.fileTransfer.downloads).toEqual([]);
});

test('keeps only thumbnails when download access is withdrawn', async () => {
  await setDownloadAccess(harness, true);
  const message = postMedia(harness);
  await loadFile(message);
  await loadFile(message, 'photo');

  await setDownloadAccess(harness, false);

  expect(listStoredPaths(harness)).toEqual([
    'media/family_family-message-1_Infinity_thumbnail.jpg',
  ]);
});

test('erases the files of a deleted message only', async () => {
  const deleted = postMedia(harness);
  await loadFile(deleted);
  await loadFile(postMedia(harness));

  harness.server.deleteMessage(deleted.id);
  await advanceClock();

  expect(listStoredPaths(harness)).toEqual([
    'media/family_family-message-2_Infinity_thumbnail.jpg',
  ]);
});

test('erases a file whose message is deleted during its download', async () => {
  const message = postMedia(harness);
  harness.platform.fileTransfer.respondToDownload = async () => {
    harness.server.deleteMessage(message.id);
    await advanceClock();
    return { status: 200, body: '' };
  };

  await expect(loadFile(message)).rejects.toThrow();
  expect(listStoredPaths(harness)).toEqual([]);
});

test('erases a file when it expires while offline', async () => {
  await loadFile(postMedia(harness, { expiresAt: getIsoTimeAfter(HOUR_MS) }));
  await harness.setOnline(false);

  await advanceClock(HOUR_MS);

  expect(listStoredPaths(harness)).toEqual([]);
});

test('erases at launch a file that expired while the app was closed', async () => {
  await loadFile(postMedia(harness, { expiresAt: getIsoTimeAfter(HOUR_MS) }));
  await harness.setOnline(false);
  harness.kill();
  await advanceClock(HOUR_MS);

  await harness.launch();

  expect(listStoredPaths(harness)).toEqual([]);
});

test('erases the files of a group that the user was removed from', async () => {
  await loadFile(postMedia(harness));

  harness.server.leaveGroup('family');
  await advanceClock();

  expect(listStoredPaths(harness)).toEqual([]);
});

test('sign-out erases every file and aborts downloads', async () => {
  await loadFile(postMedia(harness));
  harness.platform.fileTransfer.respondToDownload = () => new Promise(() => {});
  const outcome = getMediaCache(harness.services)
    .loadUri(postMedia(harness), 'thumbnail')
    .catch(error => error.kind);
  await advanceClock();

  await harness.services.session.signOut();

  expect(await outcome).toBe('cancelled');
  expect(listStoredPaths(harness)).toEqual([]);
});

test('evicts the oldest files over 200 MB', async () => {
  harness.platform.files.addFile('media/family_old_Infinity_thumbnail.jpg', 100 * 1024 * 1024, 1);
  harness.platform.files.addFile('media/family_new_Infinity_thumbnail.jpg', 100 * 1024 * 1024, 2);

  await loadFile(postMedia(harness));

  expect(listStoredPaths(harness)).toEqual([
    'media/family_new_Infinity_thumbnail.jpg',
    'media/family_family-message-1_Infinity_thumbnail.jpg',
  ]);
});

test('deletes at launch a PDF that was open when the app was killed', async () => {
  harness.platform.files.addFile('scratch/open.pdf');

  await harness.relaunch();

  expect(listStoredPaths(harness)).toEqual([]);
});

test('ends the session when a download answers 401', async () => {
  harness.platform.fileTransfer.respondToDownload = () => ({ status: 401, body: '' });

  await expect(loadFile(postMedia(harness))).rejects.toThrow();
  await advanceClock();

  expect(harness.services.session.store.getState().status).toBe('signedOut');
});
