import {createMemoryStorage} from '../../../../dev/fakes/storage';
import type {KeyValueStorage} from '../../services';
import {createJournaledStorage} from '../createJournaledStorage';

const createEntries = (count: number, value: string) =>
  Object.fromEntries(Array.from({length: count}, (_, index) => [`key/${index}`, value]));

const readAllEntries = async (storage: KeyValueStorage) =>
  storage.getMany(await storage.getAllKeys());

/** Returns a database with the limits of Android 10. Writes fail once `quota.writeCount` is 0. */
function createLimitedDatabase(quota = {writeCount: Infinity}): KeyValueStorage {
  const memory = createMemoryStorage();

  function assertKeyCount(keys: string[]) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
  }

  function assertWritable(keys: string[]) {
    assertKeyCount(keys);
    if (quota.writeCount-- <= 0) {
      throw new Error('database or disk is full');
    }
  }

  return {
    getAllKeys: memory.getAllKeys,
    async getMany(keys) {
      assertKeyCount(keys);
      return memory.getMany(keys);
    },
    async setMany(entries) {
      assertWritable(Object.keys(entries));
      if (Object.values(entries).some(value => Buffer.byteLength(value) > 2_000_000)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return memory.setMany(entries);
    },
    async removeMany(keys) {
      assertWritable(keys);
      return memory.removeMany(keys);
    },
  };
}

it('reads 5,000 written entries after a restart', async () => {
  const database = createLimitedDatabase();
  const entries = createEntries(5000, 'value');

  await createJournaledStorage(database).setMany(entries);

  expect(await readAllEntries(createJournaledStorage(database))).toEqual(entries);
});

it('removes 5,000 keys', async () => {
  const storage = createJournaledStorage(createLimitedDatabase());
  await storage.setMany(createEntries(5000, 'value'));

  await storage.removeMany(await storage.getAllKeys());

  expect(await storage.getAllKeys()).toEqual([]);
});

// A write of 2,500 entries has five steps: the journal, three batches and the commit.
describe.each([0, 1, 2, 3, 4])('when a large write fails after %i steps', stepCount => {
  const previousEntries = createEntries(1200, '😀'.repeat(500));

  async function interruptWrite() {
    const quota = {writeCount: Infinity};
    const database = createLimitedDatabase(quota);
    const storage = createJournaledStorage(database);
    await storage.setMany(previousEntries);
    quota.writeCount = stepCount;
    await expect(storage.setMany(createEntries(2500, 'new'))).rejects.toThrow('disk is full');
    quota.writeCount = Infinity;
    return {database, storage};
  }

  it('reads only the previous entries after a restart', async () => {
    const {database} = await interruptWrite();

    expect(await readAllEntries(createJournaledStorage(database))).toEqual(previousEntries);
  });

  it('keeps a later write after a restart', async () => {
    const {database, storage} = await interruptWrite();

    await storage.setMany({'key/0': 'later'});

    expect(await createJournaledStorage(database).getMany(['key/0'])).toEqual({'key/0': 'later'});
  });
});
