import {rmSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {hasErrorCode} from '../errors';
import type {ResultLocation} from './database/IndexReader';
import {findSourceFile} from './findSourceFile';
import {readRawMessages} from './readers/readRawMessages';
import type {SourceFile} from './readers/types';
import {ResultNotFoundError} from './ResultNotFoundError';

const EXPORT_DIRECTORY_NAME = 'opened';
const LOCKED_FILE_CODES = ['EBUSY', 'EPERM', 'ENOTEMPTY'];

/** Checks the file on every use, because it can be replaced by a link after it was indexed. */
export function getResultFile(location: ResultLocation): SourceFile {
  const file = findSourceFile(location.sourceDirectory, location.relativePath);
  if (!file) {
    throw new ResultNotFoundError(location.resultId);
  }
  return file;
}

async function exportMessage(file: SourceFile, location: ResultLocation, dataDirectory: string) {
  for await (const message of readRawMessages(file, location.byteOffset)) {
    if (message.fingerprint === location.fingerprint) {
      const exportDirectory = path.join(dataDirectory, EXPORT_DIRECTORY_NAME);
      const exportPath = path.join(exportDirectory, `${location.resultId}.eml`);
      await mkdir(exportDirectory, {recursive: true, mode: 0o700});
      await writeFile(exportPath, message.getBytes(), {mode: 0o600});
      return exportPath;
    }
  }
  throw new ResultNotFoundError(location.resultId);
}

/**
 * Returns the path to hand to the operating system. A Maildir or mbox message has no file type
 * that a mail client opens, so it is copied to an `.eml` file.
 */
export async function resolveOpenPath(location: ResultLocation, dataDirectory: string) {
  const file = getResultFile(location);
  const mailFilePattern = process.platform === 'darwin' ? /\.emlx?$/i : /\.eml$/i;
  return location.kind === 'mail' && !mailFilePattern.test(file.path)
    ? exportMessage(file, location, dataDirectory)
    : file.path;
}

export function deleteExportedMessages(dataDirectory: string): void {
  try {
    rmSync(path.join(dataDirectory, EXPORT_DIRECTORY_NAME), {recursive: true, force: true});
  } catch (error) {
    // Windows locks a message that is open in a mail client. The next start deletes it.
    if (!LOCKED_FILE_CODES.some(code => hasErrorCode(error, code))) {
      throw error;
    }
  }
}
