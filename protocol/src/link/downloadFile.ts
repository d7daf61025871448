import type {DesktopClient} from './createDesktopClient';
import {LinkError} from './LinkError';
import {FILE_CHUNK_BYTES, MAX_DOWNLOAD_BYTES} from './linkFormat';

type DownloadOptions = {
  onProgress?(receivedByteCount: number, totalByteCount: number): void;
  /** Checked between chunks. */
  signal?: {aborted: boolean};
};

/** Downloads the file of a search result or a pass. */
export async function downloadFile(
  client: DesktopClient,
  fileId: string,
  {onProgress, signal}: DownloadOptions = {},
): Promise<Uint8Array> {
  let content: Uint8Array | undefined;
  let offset = 0;
  do {
    if (signal?.aborted) {
      throw new LinkError('aborted', `Download was aborted at offset ${offset}`);
    }
    const {size, bytes} = await client.callMethod('getFileChunk', {fileId, offset});
    if (size > MAX_DOWNLOAD_BYTES) {
      throw new LinkError('fileTooLarge', `size ${size} exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
    }
    content ??= new Uint8Array(size);
    if (size !== content.length || bytes.length !== Math.min(FILE_CHUNK_BYTES, size - offset)) {
      throw new LinkError('fileChanged', `File size changed at offset ${offset}`);
    }
    content.set(bytes, offset);
    offset += bytes.length;
    onProgress?.(offset, size);
  } while (offset < content.length);
  return content;
}
