import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import Libsql from 'libsql';

export type Database = Libsql.Database;

/** Opens a database that only its owner can read, in WAL mode so that a writer blocks no reader. */
export function openPrivateDatabase(filePath: string): Database {
  if (!existsSync(filePath)) {
    mkdirSync(path.dirname(filePath), {recursive: true, mode: 0o700});
    writeFileSync(filePath, '', {flag: 'a', mode: 0o600});
  }
  const database = new Libsql(filePath);
  try {
    database.exec('PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL');
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}
