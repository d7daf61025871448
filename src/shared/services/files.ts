/** `fileUri` is a `file://` copy, absent if the file was unreadable or larger than 10 MB. */
export type IncomingFile = {fileName: string; byteCount: number; fileUri?: string};

export type OutgoingFile = {fileName: string; mimeType: string; bytes: Uint8Array};

export interface Files {
  /** Shows the system file picker. Returns null if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  readFile(fileUri: string): Promise<Uint8Array>;
  /** Asks the user where to save `file`. Returns false if the user cancels. */
  exportFile(file: OutgoingFile): Promise<boolean>;
  /** Opens the system viewer. Rejects if no app can show `file`. */
  viewFile(file: OutgoingFile): Promise<void>;
}

/** Binary data that outlives the process and is excluded from system backups. */
export interface BlobStorage {
  /** `name` is a file name without a directory. */
  writeBlob(name: string, bytes: Uint8Array): Promise<void>;
  readBlob(name: string): Promise<Uint8Array>;
  removeBlob(name: string): Promise<void>;
}

export interface PhotoPicker {
  /** Returns the `file://` URI of a copy of the photo, or null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface ShareSheet {
  shareMessage(message: {text: string; imageUris: string[]}): Promise<void>;
}

export interface NearbyTransport {
  /** Offers `file` to AirDrop or Quick Share. The receiver gets a `fileOpened` event. */
  sendFile(file: OutgoingFile): Promise<void>;
}

/** Every string is plain text. */
export type PrintDocument = {
  /** Includes the `.pdf` extension. */
  fileName: string;
  title: string;
  subtitle: string;
  rows: {time: string; title: string; detail: string}[];
};

export interface Printer {
  printDocument(document: PrintDocument): Promise<void>;
  /** Asks the user where to save the PDF. Returns false if the user cancels. */
  savePdf(document: PrintDocument): Promise<boolean>;
}

/** `opened`: an Android wallet app received the pass; it reports no outcome. */
export const WALLET_RESULTS = ['added', 'opened', 'cancelled', 'unavailable', 'invalid'] as const;

export type WalletResult = (typeof WALLET_RESULTS)[number];

export interface Wallet {
  addPass(bytes: Uint8Array): Promise<WalletResult>;
}
