import {MAX_TEMPLATE_FILE_BYTES} from '@keychime/protocol';
import {createId} from '../../../src/shared/lib';
import type {IncomingFile, OutgoingFile} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';

type FileContent = Pick<OutgoingFile, 'fileName' | 'bytes'>;

export function createFakeFiles({nativeEvents, recordEffect}: FakePlatform) {
  const cachedBytesByUri = new Map<string, Uint8Array>();
  const pickerResults: FileContent[] = [];
  const exportedFiles: OutgoingFile[] = [];
  const viewedFiles: OutgoingFile[] = [];

  function cacheFile({fileName, bytes}: FileContent): IncomingFile {
    if (bytes.length > MAX_TEMPLATE_FILE_BYTES) {
      return {fileName, byteCount: bytes.length};
    }
    const fileUri = `file:///cache/incoming/${createId()}`;
    cachedBytesByUri.set(fileUri, bytes);
    return {fileName, byteCount: bytes.length, fileUri};
  }

  return {
    /** The files that the next picks return. With none left, the user cancels. */
    pickerResults,
    exportedFiles,
    viewedFiles,
    cacheFile,
    /** Acts as a user who opens `file` with Keychime from another app. */
    openFile: (file: FileContent) =>
      nativeEvents.queueEvent({type: 'fileOpened', ...cacheFile(file)}),
    async pickFile() {
      const file = pickerResults.shift();
      return file ? cacheFile(file) : null;
    },
    async readFile(fileUri: string) {
      const bytes = cachedBytesByUri.get(fileUri);
      if (!bytes) {
        throw new Error(`No file exists at ${fileUri}.`);
      }
      return bytes;
    },
    async exportFile(file: OutgoingFile) {
      exportedFiles.push(file);
      recordEffect(`Saved ${file.fileName}`);
      return true;
    },
    async viewFile(file: OutgoingFile) {
      viewedFiles.push(file);
      recordEffect(`Opened ${file.fileName} in the viewer`);
    },
  };
}
