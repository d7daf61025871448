import path from 'node:path';
import {MAX_RECENT_PASSES, passSummarySchema, type PassSummary} from '@keychime/protocol';
import {z} from 'zod';
import {openPrivateDatabase, type Database} from '../lib/openPrivateDatabase';
import type {ParsedPass} from './parsePasses';

const SCHEMA_VERSION = 1;

// A pass that left the list keeps its row, without content, so that it is not announced again.
// seen_passes has every pass file that was listed; old_mail_passes, those found in old mail.
const SCHEMA = `
  BEGIN IMMEDIATE;
  CREATE TABLE IF NOT EXISTS passes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    mail_date INTEGER NOT NULL,
    summary TEXT,
    bytes BLOB
  );
  CREATE TABLE IF NOT EXISTS seen_passes (content_hash TEXT PRIMARY KEY);
  CREATE TABLE IF NOT EXISTS old_mail_passes (
    content_hash TEXT NOT NULL,
    sent_at INTEGER NOT NULL,
    PRIMARY KEY (content_hash, sent_at)
  );
  CREATE TABLE IF NOT EXISTS mail_sources (
    directory TEXT PRIMARY KEY,
    added_at INTEGER NOT NULL,
    scanned_at INTEGER
  );
  PRAGMA user_version = ${SCHEMA_VERSION};
  COMMIT;
`;

const mailSourceStateSchema = z.object({
  addedAt: z.number(),
  /** When the source was last fully indexed; null until its first scan completes. */
  scannedAt: z.number().nullable(),
});
export type MailSourceState = z.infer<typeof mailSourceStateSchema>;

const versionRowSchema = z.object({user_version: z.number()});
const bytesRowSchema = z.object({bytes: z.custom<Buffer>(Buffer.isBuffer)}).optional();

/** The recent passes. It is separate from the search index, which can be rebuilt at any time. */
export class PassStore {
  constructor(private readonly database: Database) {}

  /** Returns the recent passes, newest first. */
  listPasses(): PassSummary[] {
    return this.database
      .prepare('SELECT summary FROM passes WHERE summary IS NOT NULL ORDER BY sequence DESC')
      .pluck()
      .all()
      .map(summary => passSummarySchema.parse(JSON.parse(String(summary))));
  }

  /** Returns null if `fileId` is not a recent pass. `size` is that of the whole file. */
  readFileChunk(
    fileId: string,
    offset: number,
    length: number,
  ): {bytes: Uint8Array; size: number} | null {
    const row = bytesRowSchema.parse(
      this.database.prepare(`SELECT bytes FROM passes WHERE summary ->> 'fileId' = ?`).get(fileId),
    );
    return row
      ? {bytes: row.bytes.subarray(offset, offset + length), size: row.bytes.length}
      : null;
  }

  /** Keeps `pass` from being announced when the mail dated `sentAt` is moved or read again. */
  addOldMailPass({summary}: ParsedPass, sentAt: number): void {
    this.database
      .prepare('INSERT OR IGNORE INTO old_mail_passes VALUES (?, ?)')
      .run(summary.contentHash, sentAt);
  }

  isOldMailPass({summary}: ParsedPass, sentAt: number): boolean {
    const statement = this.database.prepare(
      'SELECT 1 FROM old_mail_passes WHERE content_hash = ? AND sent_at = ?',
    );
    return statement.get(summary.contentHash, sentAt) !== undefined;
  }

  /** Adds or updates `pass`. Returns null if it is a duplicate, outdated or has left the list. */
  addPass(pass: ParsedPass, mailDate: number, now: number): PassSummary | null {
    const summary = {...pass.summary, receivedAt: now};
    return this.database
      .transaction(() => {
        if (this.isObsolete(summary.id, mailDate) || !this.markPassSeen(summary.contentHash)) {
          return null;
        }
        this.database
          .prepare('REPLACE INTO passes (id, mail_date, summary, bytes) VALUES (?, ?, ?, ?)')
          .run(summary.id, mailDate, JSON.stringify(summary), Buffer.from(pass.bytes));
        this.database.exec(`
          UPDATE passes SET summary = NULL, bytes = NULL
          WHERE summary IS NOT NULL AND sequence NOT IN
            (SELECT sequence FROM passes ORDER BY sequence DESC LIMIT ${MAX_RECENT_PASSES})`);
        return summary;
      })
      .immediate();
  }

  /** Registers `directories` and drops any other, so a source that returns has a first scan again. */
  replaceMailSources(directories: string[], now: number): void {
    const json = JSON.stringify(directories);
    this.database
      .prepare('DELETE FROM mail_sources WHERE directory NOT IN (SELECT value FROM json_each(?))')
      .run(json);
    this.database
      .prepare('INSERT OR IGNORE INTO mail_sources SELECT value, ?, NULL FROM json_each(?)')
      .run(now, json);
  }

  markMailSourceScanned(directory: string, now: number): void {
    this.database
      .prepare('UPDATE mail_sources SET scanned_at = ? WHERE directory = ?')
      .run(now, directory);
  }

  getMailSource(directory: string): MailSourceState {
    const statement = this.database.prepare(
      'SELECT added_at AS addedAt, scanned_at AS scannedAt FROM mail_sources WHERE directory = ?',
    );
    return mailSourceStateSchema.parse(statement.get(directory));
  }

  close(): void {
    this.database.close();
  }

  /** Returns false if `contentHash` was announced before. */
  private markPassSeen(contentHash: string): boolean {
    const statement = this.database.prepare('INSERT OR IGNORE INTO seen_passes VALUES (?)');
    return statement.run(contentHash).changes > 0;
  }

  private isObsolete(id: string, mailDate: number): boolean {
    const statement = this.database.prepare(
      'SELECT 1 FROM passes WHERE id = ? AND (summary IS NULL OR mail_date > ?)',
    );
    return statement.get(id, mailDate) !== undefined;
  }
}

export function openPassStore(dataDirectory: string): PassStore {
  const filePath = path.join(dataDirectory, 'passes.db');
  const database = openPrivateDatabase(filePath);
  const version = versionRowSchema.parse(
    database.prepare('PRAGMA user_version').get(),
  ).user_version;
  if (version > SCHEMA_VERSION) {
    database.close();
    throw new Error(
      `${filePath} has format version ${version}; this release supports ${SCHEMA_VERSION}.`,
    );
  }
  if (version < SCHEMA_VERSION) {
    database.exec(SCHEMA);
  }
  return new PassStore(database);
}
