import { setOperatingSystem } from '@test-utils/nativeLibraries';

import { saveDocuments } from '@react-native-documents/picker';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createFileStore } from './fileStore';

const FILES_DIRECTORY = '/app/Documents/porchlight/files';
const files = createFileStore(Promise.resolve());

async function storeFile(path, content = 'content') {
  BlobUtil.writeFile('/app/tmp/picked', content);
  await files.importFile('file:///app/tmp/picked', path);
}

test('imports a file whose URI is percent-encoded', async () => {
  BlobUtil.writeFile('/app/tmp/100% #2.mov', 'video');

  await files.importFile('file:///app/tmp/100%25%20%232.mov', 'outbox/1.mov');

  expect(BlobUtil.listFilePaths()).toEqual([`${FILES_DIRECTORY}/outbox/1.mov`]);
});

test('an import replaces the file at its path', async () => {
  await storeFile('media/1.jpg', 'old');

  await storeFile('media/1.jpg', 'new');

  expect(BlobUtil.readFile(`${FILES_DIRECTORY}/media/1.jpg`)).toBe('new');
});

test('only an existing file has a URI', async () => {
  await storeFile('media/1.jpg');

  expect(await files.getUri('media/1.jpg')).toBe(`file://${FILES_DIRECTORY}/media/1.jpg`);
  expect(await files.getUri('media/2.jpg')).toBeNull();
});

test('lists files with numeric sizes and times, without directories', async () => {
  await storeFile('media/1.jpg', 'abc');
  await storeFile('media/group/2.jpg');

  expect(await files.listFiles('media')).toEqual([
    { name: '1.jpg', sizeBytes: 3, modifiedAtMs: 1700000000000 },
  ]);
});

test('a missing directory lists nothing', async () => {
  expect(await files.listFiles('outbox')).toEqual([]);
});

test('deleting a missing path succeeds', async () => {
  await expect(files.deletePath('outbox/1.jpg')).resolves.toBeUndefined();
});

test('eraseAll deletes stored files and temporary copies', async () => {
  await storeFile('media/1.jpg');
  BlobUtil.writeFile('/app/Library/Caches/picked.jpg', 'photo');

  await files.eraseAll();

  expect(BlobUtil.listFilePaths()).toEqual([]);
});

describe('export', () => {
  const exportPdf = (fileName = 'Plan.pdf') =>
    files.exportFile('media/1.pdf', fileName, 'application/pdf');

  test('Android 10 saves to Downloads under a name that is not a path', async () => {
    setOperatingSystem('android', 29);

    expect(await exportPdf('../Plan.pdf')).toBe('saved');
    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      { name: '__Plan.pdf', mimeType: 'application/pdf', parentFolder: 'Porchlight' },
      'Download',
      `${FILES_DIRECTORY}/media/1.pdf`,
    );
  });

  test('Android 9 reports a closed save dialog', async () => {
    setOperatingSystem('android', 28);
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await exportPdf()).toBe('cancelled');
  });

  test('Android 9 rejects a failed write', async () => {
    setOperatingSystem('android', 28);
    saveDocuments.mockResolvedValueOnce([{ error: 'No space' }]);

    await expect(exportPdf()).rejects.toThrow('No space');
  });

  test.each([
    ['sharedAction', 'saved'],
    ['dismissedAction', 'cancelled'],
  ])('iOS shares a named copy, deletes it, and reports %s as %s', async (action, expected) => {
    setOperatingSystem('ios');
    await storeFile('media/1.pdf');
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });

    expect(await exportPdf('100% #2.pdf')).toBe(expected);
    expect(share.mock.calls[0][0].url).toMatch(/^file:.+\/100%25%20%232\.pdf$/);
    expect(BlobUtil.listFilePaths()).toEqual(['/app/Library/porchlight/files/media/1.pdf']);
  });
});
