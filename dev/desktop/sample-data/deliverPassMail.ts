import {randomUUID} from 'node:crypto';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {addDays, format} from 'date-fns';
import {createPassFile, SAMPLE_PASSES} from './createPassFile';
import {formatMail} from './formatMail';

type PassMailOptions = {kind?: keyof typeof SAMPLE_PASSES; now?: number};

/** Delivers a new pass for the day after `now` to the Maildir that `writeSampleData` created. */
export async function deliverPassMail(
  directory: string,
  {kind = 'boardingPass', now = Date.now()}: PassMailOptions = {},
): Promise<void> {
  const pass = SAMPLE_PASSES[kind];
  const serialNumber = randomUUID();
  const relevantDate = format(addDays(now, 1), "yyyy-MM-dd'T18:15'xxx");
  const message = formatMail({
    from: `${pass.organizationName} <tickets@example.com>`,
    subject: pass.description,
    // The daemon compares this date with its own clock, which a test's `now` does not change.
    date: Date.now(),
    text: 'Your pass is attached.',
    attachments: [
      {
        fileName: 'pass.pkpass',
        mimeType: 'application/vnd.apple.pkpass',
        bytes: createPassFile({...pass, serialNumber, relevantDate}),
      },
    ],
  });
  const temporaryPath = path.join(directory, 'Mail/Inbox/tmp', serialNumber);
  const deliveredPath = path.join(directory, 'Mail/Inbox/new', serialNumber);
  await mkdir(path.dirname(temporaryPath), {recursive: true});
  await mkdir(path.dirname(deliveredPath), {recursive: true});
  await writeFile(temporaryPath, message);
  await rename(temporaryPath, deliveredPath);
}
