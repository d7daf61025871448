import {truncateText} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../services';
import {createBatchedStorage, MAX_BATCH_SIZE} from './createBatchedStorage';

const JOURNAL_KEY_PREFIX = 'undoJournal/v1/';
/** At most 1.5 MB in UTF-8. Android cannot read a value of more than 2 MB. */
const MAX_PART_LENGTH = 500_000;

/** The value of each key before a write, or null if the write adds the key. */
type UndoJournal = Record<string, string | null>;

/** Stores `journal` in one atomic write and returns the keys of its parts. */
async function writeJournal(storage: KeyValueStorage, journal: UndoJournal): Promise<string[]> {
  const parts: Record<string, string> = {};
  let remainingJson = JSON.stringify(journal);
  for (let index = 0; remainingJson; index++) {
    const part = truncateText(remainingJson, MAX_PART_LENGTH);
    parts[JOURNAL_KEY_PREFIX + index] = part;
    remainingJson = remainingJson.slice(part.length);
  }
  await storage.setMany(parts);
  return Object.keys(parts);
}

/** Reverts an incomplete write, if there is one. An interrupted rollback can be repeated. */
async function rollBackWrite(storage: KeyValueStorage): Promise<void> {
  const partKeys = (await storage.getAllKeys()).filter(key => key.startsWith(JOURNAL_KEY_PREFIX));
  if (partKeys.length === 0) {
    return;
  }
  const parts = await storage.getMany(partKeys);
  const json = partKeys.map((_key, index) => parts[JOURNAL_KEY_PREFIX + index]).join('');
  const journal: UndoJournal = JSON.parse(json);
  const replacedEntries = Object.entries(journal).flatMap(([key, value]) =>
    value === null ? [] : [[key, value] as const],
  );

  await storage.removeMany(Object.keys(journal).filter(key => journal[key] === null));
  await storage.setMany(Object.fromEntries(replacedEntries));
  await storage.removeMany(partKeys);
}

/**
 * Makes a write of any number of keys atomic. A write of several batches first stores an undo
 * journal and commits by removing it. After a failure or a crash, the next operation rolls it back.
 */
export function createJournaledStorage(database: KeyValueStorage): KeyValueStorage {
  const storage = createBatchedStorage(database);
  const mutex = new Mutex();
  let mayHaveJournal = true;

  function runAfterRecovery<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (mayHaveJournal) {
        await rollBackWrite(storage);
        mayHaveJournal = false;
      }
      return operation();
    });
  }

  async function writeAtomically(entries: Record<string, string>): Promise<void> {
    const keys = Object.keys(entries);
    if (keys.length <= MAX_BATCH_SIZE) {
      return storage.setMany(entries);
    }
    mayHaveJournal = true;
    const partKeys = await writeJournal(storage, await storage.getMany(keys));
    await storage.setMany(entries);
    await storage.removeMany(partKeys);
    mayHaveJournal = false;
  }

  return {
    getAllKeys: () => runAfterRecovery(() => storage.getAllKeys()),
    getMany: keys => runAfterRecovery(() => storage.getMany(keys)),
    setMany: entries => runAfterRecovery(() => writeAtomically(entries)),
    removeMany: keys => runAfterRecovery(() => storage.removeMany(keys)),
  };
}
