import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { logError } from '@shared/async';

import { createDirectory, eraseTemporaryFiles, getPrivateDirectory } from './fileSystem';
import { eraseSecret, secretNames } from './secrets';

async function createPrivateDirectory(): Promise<void> {
  const directory = getPrivateDirectory();
  if (!(await BlobUtil.fs.exists(directory))) {
    // This is the first launch, and iOS keeps the keychain items of an uninstalled app.
    await Promise.all(Object.values(secretNames).map(eraseSecret)).catch(logError);
    await createDirectory(directory);
  }
  // Android's manifest excludes the whole app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(directory));
}

/** Runs once per launch, before any other use of the keychain or the disk. Never rejects. */
export async function prepareStorage(): Promise<void> {
  await Promise.all([
    createPrivateDirectory().catch(logError),
    eraseTemporaryFiles().catch(logError),
  ]);
}
