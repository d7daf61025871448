import {lstatSync, realpathSync, type Stats} from 'node:fs';
import path from 'node:path';
import {hasErrorCode} from '../errors';

const MISSING_FILE_CODES = ['ENOENT', 'ENOTDIR', 'ELOOP'];

/**
 * Returns null unless `relativePath` is a regular file that is reached from `sourceDirectory`
 * through no symbolic link. The source directory itself may be a link.
 */
export function statSourceFile(sourceDirectory: string, relativePath: string): Stats | null {
  try {
    const filePath = path.join(realpathSync.native(sourceDirectory), relativePath);
    const stats = lstatSync(filePath);
    const isDirectPath = realpathSync.native(filePath).normalize() === filePath.normalize();
    return stats.isFile() && isDirectPath ? stats : null;
  } catch (error) {
    if (MISSING_FILE_CODES.some(code => hasErrorCode(error, code))) {
      return null;
    }
    throw error;
  }
}
