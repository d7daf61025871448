import type {Stats} from 'node:fs';
import path from 'node:path';
import {SqliteError} from 'libsql';
import {detectPasses, type PassStore} from '../../passes';
import type {IndexWriter} from '../database/IndexWriter';
import {getErrorMessage} from '../../errors';
import {SOURCE_FORMATS} from '../readers';
import type {SourceRecord} from '../readers/types';
import type {Source} from '../sources';
import {statSourceFile} from '../statSourceFile';
import type {IndexerEvent} from './messages';
import type {ProgressTracker} from './ProgressTracker';

export type IndexContext = {
  source: Source;
  sourceId: number;
  writer: IndexWriter;
  passStore: PassStore;
  progress: ProgressTracker;
  sendEvent(event: IndexerEvent): void;
};

export function getFileSignature({size, mtimeMs, ctimeMs}: Stats): string {
  return `${size}:${mtimeMs}:${ctimeMs}`;
}

/** A database error, such as a full disk, is not the file's fault: it ends the process. */
function getSkipReason(error: unknown): string {
  if (error instanceof SqliteError) {
    throw error;
  }
  return getErrorMessage(error);
}

export function reportSkippedFile(context: IndexContext, relativePath: string, reason: string) {
  const {source, sourceId, writer, sendEvent} = context;
  writer.skipFile(writer.beginFile(sourceId, relativePath).fileId, reason);
  sendEvent({type: 'fileSkipped', file: {path: path.join(source.directory, relativePath), reason}});
}

/** Returns the reason if the record, or one of its passes, is invalid. */
async function indexRecord(context: IndexContext, fileId: number, record: SourceRecord) {
  const {source, writer, passStore, sendEvent} = context;
  try {
    const {item, passMail} = await record.parse();
    if (item) {
      writer.addItem(fileId, record, item);
    }
    // Passes are stored before the item is committed, so a crash cannot lose one.
    const detection = passMail && detectPasses(passStore, passMail, source.directory, Date.now());
    detection?.newPasses.forEach(pass => sendEvent({type: 'newPass', pass}));
    return detection?.errorMessages[0];
  } catch (error) {
    return getSkipReason(error);
  }
}

function describeFile({directory}: Source, relativePath: string, stats: Stats) {
  return {
    path: path.join(directory, relativePath),
    displayDirectory: path.posix.dirname(`${path.basename(directory)}/${relativePath}`),
    size: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
  };
}

/** Adds the file's new records and deletes the vanished ones. An invalid one skips only itself. */
async function indexRecords(context: IndexContext, relativePath: string, stats: Stats) {
  const {source, sourceId, writer, progress} = context;
  const {fileId, indexedSize, indexedFingerprints} = writer.beginFile(
    sourceId,
    relativePath,
    stats.size,
  );
  const file = {...describeFile(source, relativePath, stats), indexedSize};
  const currentFingerprints = new Set<string>();
  let skipReason: string | undefined;
  for await (const record of SOURCE_FORMATS[source.kind].readFile(file)) {
    const {fingerprint} = record;
    if (!indexedFingerprints.has(fingerprint) && !currentFingerprints.has(fingerprint)) {
      skipReason = (await indexRecord(context, fileId, record)) ?? skipReason;
    }
    currentFingerprints.add(fingerprint);
    await progress.runCheckpoint();
  }
  for (const fingerprint of indexedFingerprints) {
    if (!currentFingerprints.has(fingerprint)) {
      writer.deleteItem(fileId, fingerprint);
      await progress.runCheckpoint();
    }
  }
  if (skipReason === undefined) {
    writer.finishFile(fileId, getFileSignature(stats));
  } else {
    reportSkippedFile(context, relativePath, skipReason);
  }
}

/** Brings the index up to date with one added, changed or deleted file. */
export async function indexFile(context: IndexContext, relativePath: string): Promise<void> {
  const {source, sourceId, writer} = context;
  try {
    const stats = statSourceFile(source.directory, relativePath);
    if (stats) {
      await indexRecords(context, relativePath, stats);
    } else {
      writer.deleteFile(sourceId, relativePath);
    }
  } catch (error) {
    const reason = getSkipReason(error);
    writer.deleteFile(sourceId, relativePath);
    reportSkippedFile(context, relativePath, reason);
  }
}
