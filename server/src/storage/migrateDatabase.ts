import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations to the first schema of the connection's `search_path`. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    const {rows} = await client.query<{name: string}>('SELECT current_schema() AS name');
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsSchema: rows[0]?.name,
      migrationsTable: 'migrations',
      // Several instances may start at the same time.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    client.release();
  }
}
