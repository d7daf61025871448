import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {z} from 'zod';
import {
  WALLET_RESULTS,
  type BlobStorage,
  type Files,
  type NearbyTransport,
  type PhotoPicker,
  type Printer,
  type ShareSheet,
  type Wallet,
} from '../services';
import {readBytes, writeBytes, writeOutgoingFile} from './fileSystem';
import NativeDevice from './specs/NativeKeychimeDevice';
import NativeFiles from './specs/NativeKeychimeFiles';
import NativePrinter from './specs/NativeKeychimePrinter';

const getBlobPath = (name: string) =>
  `${NativeDevice.getBlobDirectory()}/${encodeURIComponent(name)}`;

export const files: Files = {
  pickFile: async () => JSON.parse((await NativeFiles.pickFile()) ?? 'null'),
  readFile: fileUri => readBytes(decodeURIComponent(new URL(fileUri).pathname)),
  exportFile: async file => NativeFiles.exportFile(await writeOutgoingFile(file), file.mimeType),
  viewFile: async file => NativeFiles.viewFile(await writeOutgoingFile(file), file.mimeType),
};

export const blobStorage: BlobStorage = {
  writeBlob: (name, bytes) => writeBytes(getBlobPath(name), bytes),
  readBlob: name => readBytes(getBlobPath(name)),
  removeBlob: name => BlobUtil.fs.unlink(getBlobPath(name)),
};

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => (await NativeFiles.pickPhoto()) ?? null,
};

export const shareSheet: ShareSheet = {
  async shareMessage({text, imageUris}) {
    // On Android `urls` must not be empty, and hides the apps that accept only one image.
    const attachments = imageUris.length > 1 ? {urls: imageUris} : {url: imageUris[0]};
    await Share.open({message: text, ...attachments, type: 'image/*', failOnCancel: false});
  },
};

export const nearby: NearbyTransport = {
  async sendFile(file) {
    const path = await writeOutgoingFile(file);
    await Share.open({url: encodeURI(`file://${path}`), type: file.mimeType, failOnCancel: false});
  },
};

export const printer: Printer = {
  printDocument: document => NativePrinter.printDocument(JSON.stringify(document)),
  async savePdf(document) {
    const path = await NativePrinter.createPdf(JSON.stringify(document));
    return NativeFiles.exportFile(path, 'application/pdf');
  },
};

export const wallet: Wallet = {
  async addPass(bytes) {
    const path = await writeOutgoingFile({fileName: 'pass.pkpass', bytes});
    return z.enum(WALLET_RESULTS).parse(await NativeFiles.addPassToWallet(path));
  },
};
