import type {PrintDocument} from '../../src/shared/services';
import type {FakeServices} from '../fakes/createFakeServices';
import {downloadBlob} from './browserFiles';

const DELIVERY_INTERVAL_MS = 250;

async function renderPdf(document: PrintDocument): Promise<Blob> {
  const response = await fetch('/dev-api/pdf', {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(document),
  });
  if (!response.ok) {
    throw new Error(`POST /dev-api/pdf returned status ${response.status}.`);
  }
  return response.blob();
}

/** Makes the fake scheduler follow the running clock, and the fake printer download a real PDF. */
export function createBrowserAlarmServices({alarmScheduler, printer}: FakeServices) {
  setInterval(alarmScheduler.deliverDueGroups, DELIVERY_INTERVAL_MS);
  return {
    printer: {
      ...printer,
      async savePdf(document: PrintDocument) {
        downloadBlob(document.fileName, await renderPdf(document));
        return printer.savePdf(document);
      },
    },
  };
}
