import BlobUtil from 'react-native-blob-util';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {OutgoingFile} from '../services';

const {fs} = BlobUtil;

const OUTGOING_DIRECTORY = `${fs.dirs.CacheDir}/outgoing`;

/** At most 255 bytes in UTF-8, the limit of both file systems. */
const MAX_FILE_NAME_LENGTH = 80;

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await fs.readFile(path, 'base64'));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return fs.writeFile(path, fromByteArray(bytes), 'base64');
}

/** Returns a path in the cache directory. `fileName` can come from a title or from a desktop. */
async function createOutgoingPath(fileName: string): Promise<string> {
  if (!(await fs.isDir(OUTGOING_DIRECTORY))) {
    await fs.mkdir(OUTGOING_DIRECTORY);
  }
  const safeName = fileName
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^\.|[^\p{L}\p{M}\p{N} ()._-]/gu, '_');
  return `${OUTGOING_DIRECTORY}/${safeName}`;
}

export async function writeOutgoingFile({
  fileName,
  bytes,
}: Pick<OutgoingFile, 'fileName' | 'bytes'>): Promise<string> {
  const path = await createOutgoingPath(fileName);
  await writeBytes(path, bytes);
  return path;
}
