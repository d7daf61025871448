import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {hasErrorCode} from '../../errors';
import {openPrivateDatabase, type Database} from '../../lib/openPrivateDatabase';

/** Increment after a change to the schema, a reader or `foldText`; the index is then rebuilt. */
const INDEX_VERSION = 1;
const FILE_NAME = `index-v${INDEX_VERSION}.db`;
const INDEX_FILE_PATTERN = /^index-v\d+\.db/;

// files.signature is null until the file is completely indexed.
// items.id increases with the item's date, so FTS5 returns the newest matches without sorting.
const SCHEMA = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = NORMAL;
  CREATE TABLE IF NOT EXISTS sources (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    directory TEXT NOT NULL,
    UNIQUE (kind, directory)
  );
  CREATE TABLE IF NOT EXISTS files (
    id INTEGER PRIMARY KEY,
    source_id INTEGER NOT NULL REFERENCES sources ON DELETE CASCADE,
    relative_path TEXT NOT NULL,
    size INTEGER NOT NULL DEFAULT 0,
    signature TEXT,
    skip_reason TEXT,
    UNIQUE (source_id, relative_path)
  );
  CREATE INDEX IF NOT EXISTS skipped_files ON files (id) WHERE skip_reason IS NOT NULL;
  CREATE TABLE IF NOT EXISTS items (
    id INTEGER NOT NULL UNIQUE,
    file_id INTEGER NOT NULL REFERENCES files ON DELETE CASCADE,
    fingerprint TEXT NOT NULL,
    byte_offset INTEGER NOT NULL,
    result_id TEXT NOT NULL,
    properties TEXT NOT NULL,
    metadata TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS items_by_file ON items (file_id, fingerprint);
  CREATE INDEX IF NOT EXISTS items_by_result ON items (result_id, id);
  CREATE VIRTUAL TABLE IF NOT EXISTS item_terms USING fts5 (
    text, kind, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
  );
  CREATE TRIGGER IF NOT EXISTS delete_item_terms AFTER DELETE ON items BEGIN
    DELETE FROM item_terms WHERE rowid = old.id;
  END;
`;

function deleteIndexFiles(dataDirectory: string, shouldDelete: (fileName: string) => boolean) {
  readdirSync(dataDirectory)
    .filter(fileName => INDEX_FILE_PATTERN.test(fileName) && shouldDelete(fileName))
    .forEach(fileName => rmSync(path.join(dataDirectory, fileName), {force: true}));
}

function openCurrentVersion(dataDirectory: string): Database {
  const database = openPrivateDatabase(path.join(dataDirectory, FILE_NAME));
  try {
    database.exec(SCHEMA);
  } catch (error) {
    database.close();
    throw error;
  }
  deleteIndexFiles(dataDirectory, fileName => !fileName.startsWith(FILE_NAME));
  return database;
}

/** The index is derived data, so one that is corrupt or has another version is replaced. */
export function openIndexDatabase(dataDirectory: string): Database {
  try {
    return openCurrentVersion(dataDirectory);
  } catch (error) {
    if (!hasErrorCode(error, 'SQLITE_CORRUPT') && !hasErrorCode(error, 'SQLITE_NOTADB')) {
      throw error;
    }
    deleteIndexFiles(dataDirectory, () => true);
    return openCurrentVersion(dataDirectory);
  }
}
