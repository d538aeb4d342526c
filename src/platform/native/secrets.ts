import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '@platform';

/** Keychain service names. */
export const secretNames = { token: 'app.porchlight.token', cacheKey: 'app.porchlight.cacheKey' };

export async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

/** The secret is readable while the phone is locked, and never moves to another device. */
export async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await setGenericPassword(service, secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keychain refused to store service=${service}`);
}

export async function eraseSecret(service: string): Promise<void> {
  await resetGenericPassword({ service });
}

export function createTokenStore(storageReady: Promise<void>): TokenStore {
  return {
    readToken: () => storageReady.then(() => readSecret(secretNames.token)),
    writeToken: token => storageReady.then(() => writeSecret(secretNames.token, token)),
    eraseToken: () => eraseSecret(secretNames.token),
  };
}
