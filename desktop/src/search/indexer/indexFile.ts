import path from 'node:path';
import {SqliteError} from 'libsql';
import {getErrorMessage} from '../../errors';
import {detectPasses, type PassStore} from '../../passes';
import type {IndexWriter} from '../database/IndexWriter';
import {findSourceFile} from '../findSourceFile';
import {SOURCE_FORMATS} from '../readers';
import type {SourceFile, SourceRecord} from '../readers/types';
import type {Source} from '../sources';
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

/** A database error, such as a full disk, ends the process instead of skipping the file. */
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

/** Adds the file's new records and deletes the removed ones. An invalid one skips only itself. */
async function indexRecords(context: IndexContext, file: SourceFile) {
  const {source, sourceId, writer, progress} = context;
  const {relativePath, size} = file;
  const {fileId, indexedSize, indexedFingerprints} = writer.beginFile(sourceId, relativePath, size);
  const currentFingerprints = new Set<string>();
  let skipReason: string | undefined;
  for await (const record of SOURCE_FORMATS[source.kind].readFile(file, indexedSize)) {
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
    writer.finishFile(fileId, file.signature);
  } else {
    reportSkippedFile(context, relativePath, skipReason);
  }
}

/** Brings the index up to date with one added, changed or deleted file. */
export async function indexFile(context: IndexContext, relativePath: string): Promise<void> {
  const {source, sourceId, writer} = context;
  try {
    const file = findSourceFile(source.directory, relativePath);
    if (file) {
      await indexRecords(context, file);
    } else {
      writer.deleteFile(sourceId, relativePath);
    }
  } catch (error) {
    const reason = getSkipReason(error);
    writer.deleteFile(sourceId, relativePath);
    reportSkippedFile(context, relativePath, reason);
  }
}
