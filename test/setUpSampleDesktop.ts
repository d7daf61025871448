import {mkdirSync} from 'node:fs';
import path from 'node:path';
import type {DevDesktop} from '../dev/desktop/startDevDesktop';
import {createTemporaryDirectory} from './backend/createTemporaryDirectory';
import {startDevDesktop} from './nodePrograms';
import {pairWithDesktop, startTestPhone} from './startPairedApp';

/**
 * Indexes the sample data once for all tests of a file, with the files that `writeDocuments` adds.
 * Returns a function that pairs a new phone with that daemon.
 */
export function setUpSampleDesktop(writeDocuments?: (directory: string) => void) {
  let desktop: DevDesktop;
  let dataDirectory: ReturnType<typeof createTemporaryDirectory>;

  beforeAll(async () => {
    dataDirectory = createTemporaryDirectory();
    const documentDirectory = path.join(dataDirectory.directory, 'home', 'Documents');
    mkdirSync(documentDirectory, {recursive: true});
    writeDocuments?.(documentDirectory);
    desktop = await startDevDesktop({dataDirectory: dataDirectory.directory});
  });

  afterAll(async () => {
    await desktop.close();
    dataDirectory.close();
  });

  return async function startSearchApp() {
    const phone = await startTestPhone(null);
    await pairWithDesktop(phone.store, desktop);
    const earlierEffectCount = desktop.listEffects().length;
    return {
      ...phone,
      desktopId: desktop.desktopId,
      listEffects: () => desktop.listEffects().slice(earlierEffectCount),
    };
  };
}
