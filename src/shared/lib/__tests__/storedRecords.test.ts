import {z} from 'zod';
import {createMemoryStorage} from '../../../../dev/fakes/storage';
import {defineCollection, defineRecord, readDamagedRecords} from '../storedRecords';

const counter = defineRecord('counter', z.number());
const notes = defineCollection('note', z.object({id: z.string()}), ({id}) => id);

it.each([
  ['malformed JSON', '{'],
  ['data of the wrong shape', '{"version":1,"data":5}'],
  ['an unknown version', '{"version":2,"data":{"id":"b"}}'],
])('returns the other records beside a record with %s', async (_name, json) => {
  const storage = createMemoryStorage();
  await notes.writeRecords(storage, [{id: 'a'}]);
  await storage.setMany({'note/b': json});

  expect(await notes.readRecords(storage)).toEqual([{id: 'a'}]);
});

it('keeps the value of a damaged record after its key is written again', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({counter: 'damaged'});
  await counter.readRecord(storage);

  await counter.writeRecord(storage, 1);

  expect(Object.values(await readDamagedRecords(storage))).toEqual(['damaged']);
});

it('reports a damaged record once after repeated reads', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({counter: 'damaged'});

  await counter.readRecord(storage);
  await counter.readRecord(storage);

  expect(Object.keys(await readDamagedRecords(storage))).toHaveLength(1);
});

it('skips an already copied damaged record when the storage is full', async () => {
  const storage = createMemoryStorage();
  await notes.writeRecords(storage, [{id: 'a'}]);
  await storage.setMany({'note/b': '{'});
  await notes.readRecords(storage);
  const fullStorage = {...storage, setMany: () => Promise.reject(new Error('The disk is full.'))};

  expect(await notes.readRecords(fullStorage)).toEqual([{id: 'a'}]);
});
