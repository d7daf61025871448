import type {OutgoingFile} from '../../src/shared/services';
import type {FakeServices} from '../fakes/createFakeServices';
import {chooseFile, downloadBlob} from './browserFiles';

/** Shows the browser's file dialog. Resolves to null if the user cancels. */
export async function chooseFileContent() {
  const file = await chooseFile();
  return file && {fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

function downloadFile({fileName, mimeType, bytes}: OutgoingFile): void {
  downloadBlob(fileName, new Blob([bytes.slice()], {type: mimeType}));
}

export function createBrowserTransferServices({files, nearby}: FakeServices) {
  // The other tabs of the preview act as nearby phones.
  const channel = new BroadcastChannel('nearby');
  nearby.connectReceiver(file => channel.postMessage(file));
  channel.onmessage = ({data}: MessageEvent<OutgoingFile>) => files.openFile(data);

  return {
    files: {
      ...files,
      async pickFile() {
        const content = await chooseFileContent();
        return content && files.cacheFile(content);
      },
      exportFile(file: OutgoingFile) {
        downloadFile(file);
        return files.exportFile(file);
      },
      viewFile(file: OutgoingFile) {
        downloadFile(file);
        return files.viewFile(file);
      },
    },
  };
}
