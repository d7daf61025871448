import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createTestDirectory, trackResource} from '../../__tests__/support/testResources';
import {openPrivateDatabase} from '../../lib/openPrivateDatabase';
import {openPassStore} from '..';

function createDataDirectory(sql: string): string {
  const directory = createTestDirectory();
  trackResource(openPrivateDatabase(path.join(directory, 'passes.db'))).exec(sql);
  return directory;
}

it('lists the passes of a store with format version 1', () => {
  const sql = readFileSync(path.join(__dirname, 'fixtures/passes-v1.sql'), 'utf8');

  const store = trackResource(openPassStore(createDataDirectory(sql)));

  expect(store.listPasses()).toMatchObject([{title: 'Bristol to Lisbon'}]);
});

it('refuses a store that has a newer format version', () => {
  const directory = createDataDirectory('PRAGMA user_version = 99');

  expect(() => openPassStore(directory)).toThrow('format version 99');
});
