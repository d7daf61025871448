import type {PrintDocument} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';
import {createFakeCalendar} from './calendar';
import {createFakeAlarmScheduler} from './scheduler';

function createFakePrinter({recordEffect}: FakePlatform) {
  const printedDocuments: PrintDocument[] = [];
  const savedDocuments: PrintDocument[] = [];
  return {
    printedDocuments,
    savedDocuments,
    async printDocument(document: PrintDocument) {
      printedDocuments.push(document);
      recordEffect(`Printed “${document.title}” (${document.subtitle})`);
    },
    async savePdf(document: PrintDocument) {
      savedDocuments.push(document);
      recordEffect(`Saved ${document.fileName}`);
      return true;
    },
  };
}

export function createFakeAlarmServices(platform: FakePlatform) {
  return {
    calendar: createFakeCalendar(platform),
    alarmScheduler: createFakeAlarmScheduler(platform),
    printer: createFakePrinter(platform),
  };
}
