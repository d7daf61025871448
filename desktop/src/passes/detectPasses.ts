import type {PassSummary} from '@keychime/protocol';
import {getErrorMessage} from '../errors';
import {parsePasses, type ParsedPass} from './parsePasses';
import type {MailSourceState, PassStore} from './PassStore';

/** Covers a mail client that was offline and downloads a message days after it was sent. */
const MAX_DELIVERY_DELAY_MS = 7 * 24 * 60 * 60 * 1000;
/** The usual names of mailboxes with junk, deleted or outgoing mail, in each client's layout. */
const EXCLUDED_MAILBOX_PATTERN =
  /(^|[/.])(junk|spam|bulk|trash|bin|deleted|drafts|sent)( e-?mail| items| mail| messages)?(\.mbox|\.sbd)?(\/|$)/i;

/** Instants are epoch milliseconds. */
export type PassMail = {
  sentAt: number;
  /** The modification time of the file that holds the message. */
  storedAt: number;
  /** The path of that file below its source directory, with forward slashes. */
  relativePath: string;
  attachments: Uint8Array[];
};

export function isPassAttachment(fileName: string, mimeType = ''): boolean {
  return /\.pkpass(es)?$/i.test(fileName) || /^application\/vnd\.apple\.pkpass/.test(mimeType);
}

function isNewlyArrived(mailDate: number, {addedAt, scannedAt}: MailSourceState): boolean {
  return mailDate > (scannedAt === null ? addedAt : scannedAt - MAX_DELIVERY_DELAY_MS);
}

function parseAttachments(attachments: Uint8Array[]) {
  const passes: ParsedPass[] = [];
  const errorMessages: string[] = [];
  for (const attachment of attachments) {
    try {
      passes.push(...parsePasses(attachment));
    } catch (error) {
      errorMessages.push(`Invalid pass attachment: ${getErrorMessage(error)}`);
    }
  }
  return {passes, errorMessages};
}

/** Records the passes of `mail`. Returns those to announce, and why any attachment is invalid. */
export function detectPasses(
  store: PassStore,
  mail: PassMail,
  sourceDirectory: string,
  now: number,
): {newPasses: PassSummary[]; errorMessages: string[]} {
  if (EXCLUDED_MAILBOX_PATTERN.test(mail.relativePath)) {
    return {newPasses: [], errorMessages: []};
  }
  const {passes, errorMessages} = parseAttachments(mail.attachments);
  // A Date header can be in the future; a message cannot be newer than its file.
  const mailDate = Math.min(mail.sentAt, mail.storedAt);
  if (!isNewlyArrived(mailDate, store.getMailSource(sourceDirectory))) {
    passes.forEach(pass => store.addOldMailPass(pass, mail.sentAt));
    return {newPasses: [], errorMessages};
  }
  const newPasses = passes
    .filter(pass => !store.isOldMailPass(pass, mail.sentAt))
    .flatMap(pass => store.addPass(pass, mailDate, now) ?? []);
  return {newPasses, errorMessages};
}
