import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `Files`, `PhotoPicker` and `Wallet`. Each `filePath` is in the cache directory. */
export interface Spec extends TurboModule {
  /** Returns a `file://` URI. */
  pickPhoto(): Promise<string | null>;
  /** Returns an `IncomingFile` as JSON. */
  pickFile(): Promise<string | null>;
  /** The last component of `filePath` is the suggested name. Returns false if the user cancels. */
  exportFile(filePath: string, mimeType: string): Promise<boolean>;
  viewFile(filePath: string, mimeType: string): Promise<void>;
  /** Returns a `WalletResult`. */
  addPassToWallet(filePath: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeFiles');
