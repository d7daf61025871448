import type Database from 'libsql';
import {z} from 'zod';

const rowSchema = z.object({id: z.string(), json: z.string()});

/** JSON records by id. Reads come from memory; a write returns once it is on disk. */
export class RecordTable<Value> {
  private readonly records = new Map<string, Value>();

  constructor(
    private readonly database: Database.Database,
    private readonly tableName: string,
    schema: z.ZodType<Value>,
  ) {
    database.exec(
      `CREATE TABLE IF NOT EXISTS ${tableName} (id TEXT PRIMARY KEY, json TEXT NOT NULL)`,
    );
    const rows = database.prepare(`SELECT id, json FROM ${tableName} ORDER BY rowid`).all();
    for (const {id, json} of z.array(rowSchema).parse(rows)) {
      const record = schema.safeParse(JSON.parse(json));
      if (!record.success) {
        throw new Error(`Invalid record "${id}" in ${tableName}: ${z.prettifyError(record.error)}`);
      }
      this.records.set(id, record.data);
    }
  }

  getRecord(id: string): Value | undefined {
    return this.records.get(id);
  }

  /** Returns the records in order of first insertion. */
  listRecords(): Value[] {
    return [...this.records.values()];
  }

  putRecord(id: string, value: Value): void {
    this.putRecords([[id, value]]);
  }

  /** Writes all `entries` or none. */
  putRecords(entries: [id: string, value: Value][]): void {
    this.runTransaction(
      `INSERT INTO ${this.tableName} VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json`,
      entries.map(([id, value]) => [id, JSON.stringify(value)]),
    );
    entries.forEach(([id, value]) => this.records.set(id, value));
  }

  deleteRecords(isObsolete: (value: Value) => boolean): void {
    const ids = [...this.records].filter(([, value]) => isObsolete(value)).map(([id]) => id);
    this.runTransaction(
      `DELETE FROM ${this.tableName} WHERE id = ?`,
      ids.map(id => [id]),
    );
    ids.forEach(id => this.records.delete(id));
  }

  private runTransaction(sql: string, parameterLists: string[][]): void {
    const statement = this.database.prepare(sql);
    this.database.transaction(() => {
      parameterLists.forEach(parameters => statement.run(parameters));
    })();
  }
}
