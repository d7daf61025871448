import {lstatSync, realpathSync} from 'node:fs';
import path from 'node:path';
import {hasErrorCode} from '../errors';
import type {SourceFile} from './readers/types';

const MISSING_FILE_CODES = ['ENOENT', 'ENOTDIR', 'ELOOP'];

/** Returns a value that changes whenever the file's content does. */
export function getFileSignature(stats: {size: number; mtimeMs: number; ctimeMs: number}): string {
  return `${stats.size}:${stats.mtimeMs}:${stats.ctimeMs}`;
}

/**
 * Returns null unless `relativePath` is a regular file that is reached from `sourceDirectory`
 * through no symbolic link. The source directory itself may be a link.
 */
export function findSourceFile(sourceDirectory: string, relativePath: string): SourceFile | null {
  try {
    const directPath = path.join(realpathSync.native(sourceDirectory), relativePath);
    const stats = lstatSync(directPath);
    // macOS can return a name in another Unicode normalization form.
    if (!stats.isFile() || realpathSync.native(directPath).normalize() !== directPath.normalize()) {
      return null;
    }
    return {
      path: path.join(sourceDirectory, relativePath),
      sourceDirectory,
      relativePath,
      size: stats.size,
      modifiedAt: Math.floor(stats.mtimeMs),
      signature: getFileSignature(stats),
    };
  } catch (error) {
    if (MISSING_FILE_CODES.some(code => hasErrorCode(error, code))) {
      return null;
    }
    throw error;
  }
}
