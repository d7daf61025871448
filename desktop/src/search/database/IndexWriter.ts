import {z} from 'zod';
import type {Database} from '../../lib/openPrivateDatabase';
import type {IndexItem, SourceRecord} from '../readers/types';
import type {Source} from '../sources';
import {serializeItem} from './serializeItem';

/** `items.id` is the item's date in seconds times this, plus a counter. It stays below 2^53. */
const IDS_PER_SECOND = 2 ** 20;

/** Buffers that hold a whole transaction, and less eager merging, avoid rewriting the same pages. */
const BULK_WRITE_SETTINGS = `
  PRAGMA cache_size = -32000;
  PRAGMA wal_autocheckpoint = 10000;
  PRAGMA journal_size_limit = 64000000;
  INSERT INTO item_terms (item_terms, rank) VALUES ('hashsize', 16000000);
  INSERT INTO item_terms (item_terms, rank) VALUES ('automerge', 8);
`;

const idRowSchema = z.object({id: z.number()});
const optionalIdRowSchema = idRowSchema.optional();
const optionalFileRowSchema = idRowSchema.extend({size: z.number()}).optional();
const signatureRowsSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

type IndexedFile = {fileId: number; indexedSize: number; indexedFingerprints: Set<string>};

function prepareStatements(database: Database) {
  return {
    selectFile: database.prepare(
      'SELECT id, size FROM files WHERE source_id = ? AND relative_path = ?',
    ),
    insertFile: database.prepare(
      'INSERT INTO files (source_id, relative_path, size) VALUES (?, ?, ?)',
    ),
    resetFile: database.prepare('UPDATE files SET signature = NULL, size = ? WHERE id = ?'),
    updateFile: database.prepare('UPDATE files SET signature = ?, skip_reason = ? WHERE id = ?'),
    deleteFile: database.prepare('DELETE FROM files WHERE source_id = ? AND relative_path = ?'),
    selectFingerprints: database.prepare('SELECT fingerprint FROM items WHERE file_id = ?').pluck(),
    selectLastItem: database.prepare(
      'SELECT id FROM items WHERE id >= ? AND id < ? ORDER BY id DESC LIMIT 1',
    ),
    insertItem: database.prepare(`
      INSERT INTO items (id, file_id, fingerprint, byte_offset, result_id, properties, metadata, text)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)`),
    deleteItem: database.prepare('DELETE FROM items WHERE file_id = ? AND fingerprint = ?'),
    insertTerms: database.prepare(
      'INSERT INTO item_terms (rowid, text, kind) VALUES (CAST(? AS INTEGER), ?, ?)',
    ),
  };
}

/** Writes to the index in a transaction that stays open until `commit`. */
export class IndexWriter {
  private readonly statements: ReturnType<typeof prepareStatements>;
  private pendingTerms: {itemId: number; terms: string; kind: string}[] = [];

  constructor(private readonly database: Database) {
    database.exec(BULK_WRITE_SETTINGS);
    this.statements = prepareStatements(database);
  }

  /** Registers `sources` and deletes everything that was indexed from any other source. */
  replaceSources(sources: Source[]): void {
    const selectSources = `SELECT value ->> 'kind', value ->> 'directory' FROM json_each(?)`;
    const json = JSON.stringify(sources);
    this.database
      .prepare(`DELETE FROM sources WHERE (kind, directory) NOT IN (${selectSources})`)
      .run(json);
    this.database
      .prepare(`INSERT OR IGNORE INTO sources (kind, directory) ${selectSources}`)
      .run(json);
  }

  getSourceId({kind, directory}: Source): number {
    const statement = this.database.prepare(
      'SELECT id FROM sources WHERE kind = ? AND directory = ?',
    );
    return idRowSchema.parse(statement.get(kind, directory)).id;
  }

  /** Returns the signature of each known file of the source, by relative path. */
  getFileSignatures(sourceId: number): Map<string, string | null> {
    const statement = this.database.prepare(
      'SELECT relative_path, signature FROM files WHERE source_id = ?',
    );
    return new Map(signatureRowsSchema.parse(statement.raw().all(sourceId)));
  }

  /** Marks a file as incomplete until `finishFile`, and returns what the index has of it. */
  beginFile(sourceId: number, relativePath: string, size = 0): IndexedFile {
    this.beginTransaction();
    const row = optionalFileRowSchema.parse(this.statements.selectFile.get(sourceId, relativePath));
    if (!row) {
      const {lastInsertRowid} = this.statements.insertFile.run(sourceId, relativePath, size);
      return {fileId: Number(lastInsertRowid), indexedSize: 0, indexedFingerprints: new Set()};
    }
    this.statements.resetFile.run(size, row.id);
    const indexedFingerprints = new Set(this.statements.selectFingerprints.all(row.id).map(String));
    return {fileId: row.id, indexedSize: row.size, indexedFingerprints};
  }

  finishFile(fileId: number, signature: string): void {
    this.beginTransaction();
    this.statements.updateFile.run(signature, null, fileId);
  }

  /** The file stays incomplete, so the next start reads it again. */
  skipFile(fileId: number, reason: string): void {
    this.beginTransaction();
    this.statements.updateFile.run(null, reason, fileId);
  }

  deleteFile(sourceId: number, relativePath: string): void {
    this.beginTransaction();
    this.flushTerms();
    this.statements.deleteFile.run(sourceId, relativePath);
  }

  addItem(fileId: number, record: Omit<SourceRecord, 'parse'>, item: IndexItem): void {
    this.beginTransaction();
    const itemId = this.allocateItemId('date' in item.properties ? item.properties.date : 0);
    const {properties, metadata, text, terms} = serializeItem(item);
    this.statements.insertItem.run(
      itemId,
      fileId,
      record.fingerprint,
      record.byteOffset ?? 0,
      item.resultId,
      properties,
      metadata,
      text,
    );
    this.pendingTerms.push({itemId, terms, kind: item.properties.kind});
  }

  deleteItem(fileId: number, fingerprint: string): void {
    this.beginTransaction();
    this.flushTerms();
    this.statements.deleteItem.run(fileId, fingerprint);
  }

  commit(): void {
    if (this.database.inTransaction) {
      this.flushTerms();
      this.database.exec('COMMIT');
    }
  }

  private beginTransaction(): void {
    if (!this.database.inTransaction) {
      this.database.exec('BEGIN IMMEDIATE');
    }
  }

  /** A future date sorts as the present, so that misdated mail does not stay first. */
  private allocateItemId(date: number): number {
    const seconds = Math.floor(Math.max(0, Math.min(date, Date.now())) / 1000);
    const firstId = seconds * IDS_PER_SECOND;
    const lastItem = optionalIdRowSchema.parse(
      this.statements.selectLastItem.get(firstId, firstId + IDS_PER_SECOND),
    );
    return (lastItem?.id ?? firstId) + 1;
  }

  /** FTS5 writes a segment whenever a rowid decreases, so terms are inserted in ascending order. */
  private flushTerms(): void {
    this.pendingTerms.sort((left, right) => left.itemId - right.itemId);
    for (const {itemId, terms, kind} of this.pendingTerms) {
      this.statements.insertTerms.run(itemId, terms, kind);
    }
    this.pendingTerms = [];
  }
}
