import type {QrScannerProps} from '../../../src/shared/services';

export function QrScanner(_props: QrScannerProps) {
  return null;
}
