import {readDamagedRecords} from '../../../shared/lib';
import type {KeyValueStorage, OutgoingFile} from '../../../shared/services';

export type DamageReport = {count: number; exportFile?: OutgoingFile};

/** The export omits the records of `deviceStorage`, because they can hold event data. */
export async function readDamageReport(
  storage: KeyValueStorage,
  deviceStorage: KeyValueStorage,
): Promise<DamageReport | undefined> {
  const exportableRecords = await readDamagedRecords(storage);
  const exportableCount = Object.keys(exportableRecords).length;
  const count = exportableCount + Object.keys(await readDamagedRecords(deviceStorage)).length;
  if (exportableCount === 0) {
    return count > 0 ? {count} : undefined;
  }
  const bytes = new TextEncoder().encode(JSON.stringify(exportableRecords, null, 2));
  return {
    count,
    exportFile: {fileName: 'keychime-damaged-data.json', mimeType: 'application/json', bytes},
  };
}
