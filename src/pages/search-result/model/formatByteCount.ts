import {t} from '../../../shared/i18n';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

export function formatByteCount(byteCount: number): string {
  return byteCount < MEBIBYTE
    ? t('desktop.result.kilobytes', {size: Math.ceil(byteCount / KIBIBYTE)})
    : t('desktop.result.megabytes', {size: (byteCount / MEBIBYTE).toFixed(1)});
}
