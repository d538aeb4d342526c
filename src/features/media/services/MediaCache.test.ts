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

let app: ServicesHarness;
setUpHarness(harness => (app = harness));
beforeEach(() => app.signIn());

async function loadFile(message: MediaMessage, variant: 'thumbnail' | 'photo' = 'thumbnail') {
  await getMediaCache(app.services).loadUri(message, variant);
  await advanceClock(2000);
}

test('downloads a thumbnail once, across a relaunch', async () => {
  const message = postMedia(app);
  await Promise.all([loadFile(message), getMediaCache(app.services).loadUri(message, 'thumbnail')]);
  await app.relaunch();

  await loadFile(message);

  expect(app.platform.fileTransfer.downloads.map(({ request }) => request.url)).toEqual([
    'https://porch.test/media/media-1/thumbnail',
  ]);
});

test('stores no view-once media', async () => {
  await setDownloadAccess(app, true);

  await expect(loadFile(postMedia(app, {}, { viewOnce: true }), 'photo')).rejects.toThrow();
  expect(app.platform.fileTransfer.downloads).toEqual([]);
});

test('stores no full-size photo without download access', async () => {
  await expect(loadFile(postMedia(app), 'photo')).rejects.toThrow();
  expect(app.platform.fileTransfer.downloads).toEqual([]);
});

test('keeps only thumbnails when download access is withdrawn', async () => {
  await setDownloadAccess(app, true);
  const message = postMedia(app);
  await loadFile(message);
  await loadFile(message, 'photo');

  await setDownloadAccess(app, false);

  expect(listStoredPaths(app)).toEqual(['media/family_family-message-1_Infinity_thumbnail.jpg']);
});

test('erases the files of a deleted message only', async () => {
  const deleted = postMedia(app);
  await loadFile(deleted);
  await loadFile(postMedia(app));

  app.server.deleteMessage(deleted.id);
  await advanceClock();

  expect(listStoredPaths(app)).toEqual(['media/family_family-message-2_Infinity_thumbnail.jpg']);
});

test('erases a file whose message is deleted during its download', async () => {
  const message = postMedia(app);
  app.platform.fileTransfer.respondToDownload = async () => {
    app.server.deleteMessage(message.id);
    await advanceClock();
    return { status: 200, body: '' };
  };

  await expect(loadFile(message)).rejects.toThrow();
  expect(listStoredPaths(app)).toEqual([]);
});

test('erases a file when it expires while offline', async () => {
  await loadFile(postMedia(app, { expiresAt: getIsoTimeAfter(HOUR_MS) }));
  await app.setOnline(false);

  await advanceClock(HOUR_MS);

  expect(listStoredPaths(app)).toEqual([]);
});

test('erases at launch a file that expired while the app was closed', async () => {
  await loadFile(postMedia(app, { expiresAt: getIsoTimeAfter(HOUR_MS) }));
  await app.setOnline(false);
  app.kill();
  await advanceClock(HOUR_MS);

  await app.launch();

  expect(listStoredPaths(app)).toEqual([]);
});

test('erases the files of a group that the user was removed from', async () => {
  await loadFile(postMedia(app));

  app.server.leaveGroup('family');
  await advanceClock();

  expect(listStoredPaths(app)).toEqual([]);
});

test('sign-out erases every file and aborts downloads', async () => {
  await loadFile(postMedia(app));
  app.platform.fileTransfer.respondToDownload = () => new Promise(() => {});
  const outcome = getMediaCache(app.services)
    .loadUri(postMedia(app), 'thumbnail')
    .catch(error => error.kind);
  await advanceClock();

  await app.services.session.signOut();

  expect(await outcome).toBe('cancelled');
  expect(listStoredPaths(app)).toEqual([]);
});

test('evicts the oldest files over 200 MB', async () => {
  app.platform.files.addFile('media/family_old_Infinity_thumbnail.jpg', 100 * 1024 * 1024, 1);
  app.platform.files.addFile('media/family_new_Infinity_thumbnail.jpg', 100 * 1024 * 1024, 2);

  await loadFile(postMedia(app));

  expect(listStoredPaths(app)).toEqual([
    'media/family_new_Infinity_thumbnail.jpg',
    'media/family_family-message-1_Infinity_thumbnail.jpg',
  ]);
});

test('deletes at launch a PDF that was open when the app was killed', async () => {
  app.platform.files.addFile('scratch/open.pdf');

  await app.relaunch();

  expect(listStoredPaths(app)).toEqual([]);
});

test('ends the session when a download answers 401', async () => {
  app.platform.fileTransfer.respondToDownload = () => ({ status: 401, body: '' });

  await expect(loadFile(postMedia(app))).rejects.toThrow();
  await advanceClock();

  expect(app.services.session.store.getState().status).toBe('signedOut');
});
