import { setOperatingSystem } from '@test-utils/nativeLibraries';

import { database, isSQLCipher, open } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { NativeEncryptedCache } from './EncryptedCache';
import { prepareStorage } from './prepareStorage';
import { createTokenStore } from './secrets';

const DATABASE_PATH = '/app/Documents/porchlight/database/cache.sqlite';

const createCache = () => new NativeEncryptedCache(Promise.resolve());
const launchTokenStore = () => createTokenStore(prepareStorage());
const listKeysUsed = () => open.mock.calls.map(([options]) => options.encryptionKey);

describe('token store', () => {
  test('keeps the token on this device, readable while the phone is locked', async () => {
    await launchTokenStore().writeToken('secret');

    expect(setGenericPassword).toHaveBeenCalledWith('app.porchlight.token', 'secret', {
      service: 'app.porchlight.token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('reads the token after a relaunch', async () => {
    await launchTokenStore().writeToken('secret');

    expect(await launchTokenStore().readToken()).toBe('secret');
  });

  test('has no token after a reinstall', async () => {
    await launchTokenStore().writeToken('secret');
    BlobUtil.resetDisk();

    expect(await launchTokenStore().readToken()).toBeNull();
  });

  test('rejects when the keychain refuses the token', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(launchTokenStore().writeToken('secret')).rejects.toThrow('keychain refused');
  });
});

describe('launch on iOS', () => {
  beforeEach(() => setOperatingSystem('ios'));

  test('excludes the private directory from backups', async () => {
    await prepareStorage();

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/app/Library/porchlight');
  });

  test('erases the temporary files of the previous run', async () => {
    BlobUtil.writeFile('/app/tmp/picked.jpg', 'photo');
    BlobUtil.writeFile('/app/Library/Caches/1/document.pdf', 'pdf');
    BlobUtil.writeFile('/app/Library/porchlight/files/outbox/1.jpg', 'photo');

    await prepareStorage();

    expect(BlobUtil.listFilePaths()).toEqual(['/app/Library/porchlight/files/outbox/1.jpg']);
  });
});

describe('encrypted cache', () => {
  test('opens with the same raw 256-bit key on each launch', async () => {
    await createCache().readValue('a');
    await createCache().readValue('a');

    const [firstKey, secondKey] = listKeysUsed();
    expect(firstKey).toMatch(/^x'[0-9a-f]{64}'$/);
    expect(secondKey).toBe(firstKey);
  });

  test('refuses a build without SQLCipher', async () => {
    isSQLCipher.mockReturnValueOnce(false);

    await expect(createCache().readValue('a')).rejects.toThrow('enables sqlcipher');
    expect(open).not.toHaveBeenCalled();
  });

  test('deletes a database whose key is lost', async () => {
    BlobUtil.writeFile(DATABASE_PATH, 'ciphertext');

    await createCache().readValue('a');

    expect(BlobUtil.listFilePaths()).toEqual([]);
  });

  test('keeps the database while the keychain is unreadable', async () => {
    BlobUtil.writeFile(DATABASE_PATH, 'ciphertext');
    getGenericPassword.mockRejectedValueOnce(new Error('locked'));

    await expect(createCache().readValue('a')).rejects.toThrow('locked');
    expect(BlobUtil.listFilePaths()).toEqual([DATABASE_PATH]);
  });

  test('eraseAll deletes the file and replaces the key', async () => {
    const cache = createCache();
    await cache.readValue('a');
    BlobUtil.writeFile(DATABASE_PATH, 'ciphertext');

    await cache.eraseAll();

    expect(BlobUtil.listFilePaths()).toEqual([]);
    await cache.readValue('a');
    expect(new Set(listKeysUsed()).size).toBe(2);
  });

  test('returns the last entries of a range in ascending order', async () => {
    const cache = createCache();
    await cache.readValue('a');
    const [second, third] = [
      { key: 'm/2', value: 'two' },
      { key: 'm/3', value: 'three' },
    ];
    database.execute.mockResolvedValueOnce({ rows: [third, second] });

    const entries = await cache.readRange({ prefix: 'm/', beforeKey: 'm/4', limit: 2 });

    expect(database.execute).toHaveBeenLastCalledWith(expect.any(String), ['m/', 'm/4', 2]);
    expect(entries).toEqual([second, third]);
  });

  test('a range never extends past its prefix', async () => {
    await createCache().readRange({ prefix: 'm/', beforeKey: 'z' });

    expect(database.execute).toHaveBeenLastCalledWith(expect.any(String), ['m/', 'm/\u0080', -1]);
  });

  test('writes a batch in order, in one call', async () => {
    await createCache().writeBatch([
      { type: 'deletePrefix', prefix: 'm/' },
      { type: 'put', key: 'm/1', value: 'one' },
      { type: 'delete', key: 'draft' },
    ]);

    expect(database.executeBatch).toHaveBeenCalledWith([
      ['DELETE FROM entries WHERE key >= ? AND key < ?', ['m/', 'm/\u0080']],
      ['REPLACE INTO entries (key, value) VALUES (?, ?)', ['m/1', 'one']],
      ['DELETE FROM entries WHERE key = ?', ['draft']],
    ]);
  });

  test('accepts an empty batch', async () => {
    await createCache().writeBatch([]);

    expect(database.executeBatch).not.toHaveBeenCalled();
  });
});
