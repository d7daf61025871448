import {readTelegramExport} from './readTelegramExport';
import {readWhatsAppExport} from './readWhatsAppExport';
import type {SourceFile, SourceRecord} from './types';

export function readChatFile(file: SourceFile): Iterable<SourceRecord> {
  return /\.json$/i.test(file.path) ? readTelegramExport(file) : readWhatsAppExport(file);
}
