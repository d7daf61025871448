import type {KeyValueStorage} from '../services';

/** AsyncStorage binds one SQL variable for each key, and SQLite before Android 12 allows 999. */
export const MAX_BATCH_SIZE = 999;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({length: Math.ceil(items.length / MAX_BATCH_SIZE)}, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

/** Accepts any number of keys. A write of more than `MAX_BATCH_SIZE` keys is not atomic. */
export function createBatchedStorage(database: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) {
        await database.setMany(Object.fromEntries(batch));
      }
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
