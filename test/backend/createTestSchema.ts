import {randomBytes} from 'node:crypto';
import {URL} from 'node:url';
import {Client} from 'pg';

export const DATABASE_PREREQUISITE = {
  name: 'DATABASE_URL',
  isAvailable: Boolean(process.env.DATABASE_URL),
};

/** Creates an empty schema in the database at DATABASE_URL. `close` drops it. */
export async function createTestSchema() {
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.searchParams.set('options', `-csearch_path=${schemaName}`);
  const client = new Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${schemaName}`);

  return {
    databaseUrl: url.href,
    /** Returns every row of every table as text. */
    async dumpRows(): Promise<string> {
      const query = `SELECT schema_to_xml($1, true, false, '')::text AS dump`;
      const {rows} = await client.query<{dump: string}>(query, [schemaName]);
      return rows.map(row => row.dump).join();
    },
    async close() {
      await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await client.end();
    },
  };
}
