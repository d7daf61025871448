import {base64} from '@scure/base';
import type {BlobStorage, KeyValueStorage, SecureStorage} from '../../src/shared/services';
import type {FakeState} from './fakeState';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export type StorageCondition = 'working' | 'full' | 'unreadable';

/** Returns a view of `storage` that fails according to `condition`. */
export function injectStorageFaults(
  storage: KeyValueStorage,
  condition: FakeState<StorageCondition>,
): KeyValueStorage {
  function throwOnCondition(failingCondition: StorageCondition) {
    if (condition.getValue() === failingCondition) {
      throw new Error(`The fake storage is ${failingCondition}.`);
    }
  }
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      throwOnCondition('unreadable');
      return storage.getMany(keys);
    },
    async setMany(entries) {
      throwOnCondition('full');
      return storage.setMany(entries);
    },
    removeMany: keys => storage.removeMany(keys),
  };
}

export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getSecret: async key => (await storage.getMany([key]))[key] ?? null,
    setSecret: (key, value) => storage.setMany({[key]: value}),
    removeSecret: key => storage.removeMany([key]),
  };
}

export function createFakeBlobStorage(storage: KeyValueStorage): BlobStorage {
  return {
    writeBlob: (name, bytes) => storage.setMany({[name]: base64.encode(bytes)}),
    async readBlob(name) {
      const encodedBytes = (await storage.getMany([name]))[name];
      if (typeof encodedBytes !== 'string') {
        throw new Error(`No blob has the name "${name}".`);
      }
      return base64.decode(encodedBytes);
    },
    removeBlob: name => storage.removeMany([name]),
  };
}
