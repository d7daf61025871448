import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import type {AppThunk} from '../../shared/lib';

const SECRET_KEY = 'automationToken';
const TOKEN_BYTE_COUNT = 16;

/** Resolves to null while automation is disabled. */
export const readAutomationToken =
  (): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, {secureStorage}) =>
    secureStorage.getSecret(SECRET_KEY);

/** Enabling creates a new token; disabling revokes it. */
export const setAutomationEnabled =
  (isEnabled: boolean): AppThunk =>
  async (_dispatch, _getState, {secureStorage, templateHost}) => {
    // In this order a failure never leaves a token without an enabled receiver.
    if (isEnabled) {
      await templateHost.setAutomationEnabled(true);
      await secureStorage.setSecret(SECRET_KEY, bytesToHex(randomBytes(TOKEN_BYTE_COUNT)));
    } else {
      await secureStorage.removeSecret(SECRET_KEY);
      await templateHost.setAutomationEnabled(false);
    }
  };

const hashToken = (token: string) => bytesToHex(sha256(utf8ToBytes(token)));

/** Compares digests, so that the duration reveals nothing about the stored token. */
export const verifyAutomationToken =
  (token: string): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const storedToken = await dispatch(readAutomationToken());
    return storedToken !== null && hashToken(storedToken) === hashToken(token.trim());
  };
