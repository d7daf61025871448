import {statSync} from 'node:fs';
import path from 'node:path';
import PostalMime, {type Address, type Attachment, type Email} from 'postal-mime';
import {isPassAttachment} from '../../passes';
import {computeHash} from '../../lib/computeHash';
import {convertHtmlToText} from './convertHtmlToText';
import {MAX_TEXT_LENGTH, readFileBytes} from './readFileBytes';
import {readRawMessages} from './readRawMessages';
import type {IndexItem, RecordContent, SourceFile, SourceRecord} from './types';

/** Thunderbird sets these flags on a deleted message and removes it only when it compacts. */
const DELETED_FLAGS_BY_HEADER = new Map([
  ['x-mozilla-status', 0x0008],
  ['x-mozilla-status2', 0x0020_0000],
]);
/** Apple Mail stores the attachments of `Messages/12.partial.emlx` in `Attachments/12/<part>/`. */
const APPLE_ATTACHMENT_PATTERN = /^(.*)\/Attachments\/(\d+)\/[\d.]+\/[^/]+$/;

function isDeleted({headers}: Email): boolean {
  return headers.some(
    ({key, value}) => (parseInt(value, 16) & (DELETED_FLAGS_BY_HEADER.get(key) ?? 0)) !== 0,
  );
}

function getSentAt(email: Email, file: SourceFile): number {
  const sentAt = Date.parse(email.date ?? '');
  return Number.isNaN(sentAt) ? file.modifiedAt : sentAt;
}

function formatAddresses(addresses: Address[]): string[] {
  return addresses
    .flatMap(entry => entry.group ?? [entry])
    .map(({name, address}) => (name && address ? `${name} <${address}>` : address || name));
}

function getAttachmentBytes({content}: Attachment): Uint8Array {
  return typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
}

function createMailItem(email: Email, date: number): IndexItem {
  const title = email.subject?.trim() || '(No subject)';
  const [from = ''] = formatAddresses(email.from ? [email.from] : []);
  const to = formatAddresses([...(email.to ?? []), ...(email.cc ?? [])]);
  const attachmentNames = email.attachments.flatMap(({filename}) => filename || []);
  const text = email.text?.trim() || convertHtmlToText(email.html?.slice(0, MAX_TEXT_LENGTH) ?? '');
  return {
    resultId: computeHash(['mail', email.messageId, email.date, from, title, text].join('\n')),
    properties: {kind: 'mail', title, date, from, to, attachmentNames},
    text,
    metadata: [from, ...to, ...attachmentNames],
  };
}

async function parseMessage(bytes: Buffer, file: SourceFile): Promise<RecordContent> {
  if (!bytes.includes('\n')) {
    throw new Error('Not a mail message: it has no LF or CRLF line ends.');
  }
  const email = await PostalMime.parse(bytes);
  if (!email.from && !email.subject && !email.date && !email.to) {
    throw new Error('Not a mail message: it has no From, To, Subject or Date header.');
  }
  if (isDeleted(email)) {
    return {};
  }
  const sentAt = getSentAt(email, file);
  const attachments = email.attachments
    .filter(({filename, mimeType}) => isPassAttachment(filename ?? '', mimeType))
    .map(getAttachmentBytes)
    .filter(attachment => attachment.length > 0);
  return {
    item: createMailItem(email, sentAt),
    passMail: attachments.length > 0 ? {sentAt, storedAt: file.modifiedAt, attachments} : undefined,
  };
}

async function* readDetachedPass(file: SourceFile, messagePath: string) {
  const attachments = [readFileBytes(file)];
  const messageFile = {path: messagePath, size: statSync(messagePath).size};
  for await (const {fingerprint, getBytes} of readRawMessages(messageFile)) {
    const sentAt = getSentAt(await PostalMime.parse(getBytes()), file);
    const passMail = {sentAt, storedAt: file.modifiedAt, attachments};
    yield {fingerprint, parse: () => ({passMail})};
  }
}

export async function* readMailFile(file: SourceFile): AsyncGenerator<SourceRecord> {
  const [, dataDirectory, messageNumber] = APPLE_ATTACHMENT_PATTERN.exec(file.path) ?? [];
  if (dataDirectory && isPassAttachment(file.path)) {
    const messagePath = path.join(dataDirectory, 'Messages', `${messageNumber}.partial.emlx`);
    yield* readDetachedPass(file, messagePath);
    return;
  }
  for await (const {getBytes, ...record} of readRawMessages(file, file.indexedSize)) {
    yield {...record, parse: () => parseMessage(getBytes(), file)};
  }
}
