import {generateKeyPair, keyPairSchema, type KeyPair} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import type {AppThunk} from '../../../shared/lib';
import type {SecureStorage} from '../../../shared/services';
import {revokeDesktops, selectUnrevokedDesktops} from './pairedDesktopsSlice';

const SECRET_KEY = 'phoneKeyPair.v1';

const creationMutex = new Mutex();

export async function readPhoneKeyPair(secureStorage: SecureStorage): Promise<KeyPair | undefined> {
  const json = await secureStorage.getSecret(SECRET_KEY);
  return json === null ? undefined : keyPairSchema.parse(JSON.parse(json));
}

/** The pair outlives its pairings, so a desktop recognizes a phone that pairs again. */
export const ensurePhoneKeyPair =
  (): AppThunk<Promise<KeyPair>> =>
  (dispatch, getState, {secureStorage}) =>
    creationMutex.runExclusive(async () => {
      const hasPairings = selectUnrevokedDesktops(getState()).length > 0;
      // A read can fail temporarily, so an unreadable pair is replaced only if no pairing uses it.
      const storedKeyPair = await readPhoneKeyPair(secureStorage).catch(error =>
        hasPairings ? Promise.reject(error) : undefined,
      );
      if (storedKeyPair) {
        return storedKeyPair;
      }
      if (hasPairings) {
        // These desktops store only the lost key, and would appear unreachable with the new one.
        await dispatch(revokeDesktops());
      }
      const keyPair = await generateKeyPair();
      await secureStorage.setSecret(SECRET_KEY, JSON.stringify(keyPair));
      return keyPair;
    });
