import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStorage} from '../services';
import {createJournaledStorage} from './createJournaledStorage';

// The backup rules of both platforms refer to these database names.
export const storage = createJournaledStorage(createAsyncStorage('keychime'));
export const deviceStorage = createJournaledStorage(createAsyncStorage('keychime-device'));

const getServiceName = (key: string) => `app.keychime.${key}`;

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: getServiceName(key)});
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key "${key}".`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
