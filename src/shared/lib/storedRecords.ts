import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';
import type {KeyValueStorage} from '../services';

const SCHEMA_VERSION = 1;
const DAMAGED_KEY_PREFIX = 'damaged/';

function encodeRecord(data: unknown): string {
  return JSON.stringify({version: SCHEMA_VERSION, data});
}

/** Skips the write if every key exists, so that a repeated call succeeds on full storage. */
async function writeAbsentEntries(storage: KeyValueStorage, entries: Record<string, string>) {
  const keys = Object.keys(entries);
  if (keys.length > 0 && Object.values(await storage.getMany(keys)).includes(null)) {
    await storage.setMany(entries);
  }
}

/**
 * Returns a function that reads the valid records among `keys`. A record that fails to parse stays
 * in storage and is also copied to a `damaged/` key, so that a later write cannot destroy it.
 */
function createRecordReader<Data>(schema: z.ZodType<Data>) {
  const envelopeSchema = z.object({version: z.literal(SCHEMA_VERSION), data: schema});

  return async (storage: KeyValueStorage, keys: string[]): Promise<Data[]> => {
    const records: Data[] = [];
    const damagedCopies: Record<string, string> = {};
    for (const [key, json] of Object.entries(await storage.getMany(keys))) {
      if (json === null) {
        continue;
      }
      try {
        records.push(envelopeSchema.parse(JSON.parse(json)).data);
      } catch {
        const contentHash = bytesToHex(sha256(utf8ToBytes(json))).slice(0, 8);
        damagedCopies[`${DAMAGED_KEY_PREFIX}${key}/${contentHash}`] = json;
      }
    }
    await writeAbsentEntries(storage, damagedCopies);
    return records;
  };
}

async function findKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Defines one versioned record at `key`. */
export function defineRecord<Data>(key: string, schema: z.ZodType<Data>) {
  const readRecords = createRecordReader(schema);
  return {
    readRecord: async (storage: KeyValueStorage) => (await readRecords(storage, [key]))[0],
    writeRecord: (storage: KeyValueStorage, data: Data) =>
      storage.setMany({[key]: encodeRecord(data)}),
  };
}

/** Defines versioned records with one key each, `name/id`. */
export function defineCollection<Data>(
  name: string,
  schema: z.ZodType<Data>,
  getId: (data: Data) => string,
) {
  const readRecords = createRecordReader(schema);
  const getKey = (id: string) => `${name}/${id}`;
  const encodeRecords = (records: Data[]) =>
    Object.fromEntries(records.map(data => [getKey(getId(data)), encodeRecord(data)]));
  return {
    /** Returns storage entries, for one atomic write to several collections. */
    encodeRecords,
    readRecords: async (storage: KeyValueStorage) =>
      readRecords(storage, await findKeys(storage, getKey(''))),
    writeRecords: (storage: KeyValueStorage, records: Data[]) =>
      storage.setMany(encodeRecords(records)),
    removeRecords: (storage: KeyValueStorage, ids: string[]) => storage.removeMany(ids.map(getKey)),
  };
}

/** Returns the raw value of every record that has failed to parse, by storage key. */
export async function readDamagedRecords(
  storage: KeyValueStorage,
): Promise<Record<string, string | null>> {
  return storage.getMany(await findKeys(storage, DAMAGED_KEY_PREFIX));
}
