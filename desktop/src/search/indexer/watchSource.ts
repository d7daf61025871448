import {existsSync, realpathSync, type Stats} from 'node:fs';
import path from 'node:path';
import {watch} from 'chokidar';
import {z} from 'zod';
import {getErrorMessage} from '../../errors';
import {SOURCE_FORMATS} from '../readers';
import type {Source} from '../sources';
import {isHiddenPath} from './isHiddenPath';

/** Paths are relative to the source directory and have forward slashes. */
type SourceListener = {
  onScanComplete(files: Map<string, Stats>): void;
  /** A file was added, changed or deleted after the scan. */
  onFileChange(relativePath: string): void;
  onError(relativePath: string, reason: string): void;
};

const pathErrorSchema = z.object({path: z.string()});

function resolveDirectory(directory: string): string {
  return existsSync(directory) ? realpathSync.native(directory) : directory;
}

/** A Maildir's `tmp` directory holds messages that are still being delivered. */
function isMaildirTemporaryDirectory(entryPath: string): boolean {
  return path.basename(entryPath) === 'tmp' && existsSync(path.join(entryPath, '..', 'cur'));
}

/** Lists the indexable files of `source` and then follows their changes. */
export function watchSource(source: Source, dataDirectory: string, listener: SourceListener): void {
  const rootDirectory = resolveDirectory(source.directory);
  const scannedFiles = new Map<string, Stats>();
  let isScanComplete = false;

  function getRelativePath(entryPath: string): string {
    return path.relative(rootDirectory, entryPath).replaceAll(path.sep, '/');
  }

  function isIgnored(entryPath: string, stats?: Stats): boolean {
    if (!stats) {
      return false;
    }
    const relativePath = getRelativePath(entryPath);
    if (isHiddenPath(source.kind, relativePath, stats.isDirectory())) {
      return true;
    }
    return stats.isDirectory()
      ? source.kind === 'mail' && isMaildirTemporaryDirectory(entryPath)
      : !SOURCE_FORMATS[source.kind].filePattern.test(relativePath);
  }

  function handleFileEvent(filePath: string, stats?: Stats): void {
    const relativePath = getRelativePath(filePath);
    if (isScanComplete) {
      listener.onFileChange(relativePath);
    } else if (stats?.isFile()) {
      scannedFiles.set(relativePath, stats);
    } else {
      scannedFiles.delete(relativePath);
    }
  }

  watch(rootDirectory, {
    alwaysStat: true,
    followSymlinks: false,
    // The data directory holds the private keys.
    ignored: [{path: resolveDirectory(dataDirectory), recursive: true}, isIgnored],
  })
    .on('add', handleFileEvent)
    .on('change', handleFileEvent)
    .on('unlink', filePath => handleFileEvent(filePath))
    .on('error', error => {
      const errorPath = pathErrorSchema.safeParse(error).data?.path ?? rootDirectory;
      listener.onError(getRelativePath(errorPath), getErrorMessage(error));
    })
    .on('ready', () => {
      isScanComplete = true;
      listener.onScanComplete(scannedFiles);
      scannedFiles.clear();
    });
}
