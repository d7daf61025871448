import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Backs `Printer`. `documentJson` is a `PrintDocument`. */
export interface Spec extends TurboModule {
  printDocument(documentJson: string): Promise<void>;
  /** Writes the paginated PDF to a temporary file named `fileName` and returns its path. */
  createPdf(documentJson: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimePrinter');
