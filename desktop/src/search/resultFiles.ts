import {rmSync, type Stats} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {ResultLocation} from './database/IndexReader';
import {readRawMessages} from './readers/readRawMessages';
import {ResultNotFoundError} from './ResultNotFoundError';
import {statSourceFile} from './statSourceFile';

const EXPORT_DIRECTORY_NAME = 'opened';
const EXECUTE_PERMISSIONS = 0o111;
/** File types that an operating system runs when asked to open them. */
const PROGRAM_EXTENSION_PATTERN =
  /\.(appimage|bat|cmd|com|command|cpl|desktop|exe|hta|jar|jse?|lnk|ms[cip]|pif|ps1|pyw?|reg|run|scr|sh|terminal|tool|vb[es]|ws[fh])$/i;

type ResultFile = {path: string; stats: Stats};

/** Checks the file on every use, because it can be replaced by a link after it was indexed. */
export function getResultFile(location: ResultLocation): ResultFile {
  const stats = statSourceFile(location.sourceDirectory, location.relativePath);
  if (!stats) {
    throw new ResultNotFoundError(location.resultId);
  }
  return {path: path.join(location.sourceDirectory, location.relativePath), stats};
}

function isProgram(file: ResultFile): boolean {
  return path.extname(file.path) === ''
    ? (file.stats.mode & EXECUTE_PERMISSIONS) !== 0
    : PROGRAM_EXTENSION_PATTERN.test(file.path);
}

async function exportMessage(file: ResultFile, location: ResultLocation, dataDirectory: string) {
  const messages = readRawMessages({path: file.path, size: file.stats.size}, location.byteOffset);
  for await (const message of messages) {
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
 * that a mail client opens, so it is copied to an `.eml` file. A program is never run: its
 * directory is opened.
 */
export async function resolveOpenPath(location: ResultLocation, dataDirectory: string) {
  const file = getResultFile(location);
  if (location.kind !== 'mail') {
    return isProgram(file) ? path.dirname(file.path) : file.path;
  }
  const openablePattern = process.platform === 'darwin' ? /\.emlx?$/i : /\.eml$/i;
  return openablePattern.test(file.path) ? file.path : exportMessage(file, location, dataDirectory);
}

export function deleteExportedMessages(dataDirectory: string): void {
  rmSync(path.join(dataDirectory, EXPORT_DIRECTORY_NAME), {recursive: true, force: true});
}
