import {generateKeyPair, keyPairSchema, type KeyPair} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import type {SecureStorage} from '../../../shared/services';

const SECRET_KEY = 'phoneKeyPair.v1';

const creationMutex = new Mutex();

export async function readPhoneKeyPair(secureStorage: SecureStorage): Promise<KeyPair | undefined> {
  const json = await secureStorage.getSecret(SECRET_KEY);
  return json === null ? undefined : keyPairSchema.parse(JSON.parse(json));
}

/** The pair outlives its pairings, so a desktop recognizes a phone that pairs again. */
export function ensurePhoneKeyPair(secureStorage: SecureStorage): Promise<KeyPair> {
  return creationMutex.runExclusive(async () => {
    const storedKeyPair = await readPhoneKeyPair(secureStorage);
    if (storedKeyPair) {
      return storedKeyPair;
    }
    const keyPair = await generateKeyPair();
    await secureStorage.setSecret(SECRET_KEY, JSON.stringify(keyPair));
    return keyPair;
  });
}
