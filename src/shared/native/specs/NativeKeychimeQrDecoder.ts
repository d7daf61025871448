import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Android only. iOS decodes QR codes in the camera session. */
export interface Spec extends TurboModule {
  /** Decodes and deletes the image at `filePath`. Returns null if it has no QR code. */
  decodeQrCode(filePath: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('KeychimeQrDecoder');
