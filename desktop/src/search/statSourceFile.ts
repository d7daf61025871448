import {lstatSync, realpathSync, type Stats} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

const missingFileErrorSchema = z.object({code: z.enum(['ENOENT', 'ENOTDIR', 'ELOOP'])});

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
    if (missingFileErrorSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}
