import PostalMime, {type Address, type Attachment, type Email} from 'postal-mime';
import {computeHash} from '../../lib/computeHash';
import {isPassAttachment} from '../../passes';
import {convertHtmlToText} from './convertHtmlToText';
import type {IndexItem} from './types';

/** A plain part up to this length may say only that the message needs an HTML viewer. */
const MAX_PLACEHOLDER_LENGTH = 300;

type ParsedMessage = {item: IndexItem; sentAt: number; passAttachments: Uint8Array[]};

function formatAddresses(addresses: Address[]): string[] {
  return addresses
    .flatMap(entry => entry.group ?? [entry])
    .map(({name, address}) => (name && address ? `${name} <${address}>` : address || name));
}

function getAttachmentBytes({content}: Attachment): Uint8Array {
  return typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
}

function getBodyText({text = '', html}: Email): string {
  const plainText = text.trim();
  if (!html || plainText.length > MAX_PLACEHOLDER_LENGTH) {
    return plainText;
  }
  const htmlText = convertHtmlToText(html);
  return htmlText.length > plainText.length ? htmlText : plainText;
}

function createMailItem(email: Email, date: number): IndexItem {
  const title = email.subject?.trim() || '(No subject)';
  const [from = ''] = formatAddresses(email.from ? [email.from] : []);
  const to = formatAddresses([...(email.to ?? []), ...(email.cc ?? [])]);
  const attachmentNames = email.attachments.flatMap(({filename}) => filename || []);
  const text = getBodyText(email);
  return {
    resultId: computeHash(['mail', email.messageId, email.date, from, to, title, text].join('\n')),
    properties: {kind: 'mail', title, date, from, to, attachmentNames},
    text,
    metadata: [from, ...to, ...attachmentNames],
  };
}

/** `defaultSentAt` replaces a missing or invalid Date header. Instants are epoch milliseconds. */
export async function parseMailMessage(
  bytes: Buffer,
  defaultSentAt: number,
): Promise<ParsedMessage> {
  if (!bytes.includes('\n')) {
    throw new Error('Not a mail message: it has no LF or CRLF line ends.');
  }
  const email = await PostalMime.parse(bytes);
  if (!email.from && !email.subject && !email.date && !email.to) {
    throw new Error('Not a mail message: it has no From, To, Subject or Date header.');
  }
  const sentAt = Date.parse(email.date ?? '') || defaultSentAt;
  const passAttachments = email.attachments
    .filter(({filename, mimeType}) => isPassAttachment(filename ?? '', mimeType))
    .map(getAttachmentBytes)
    .filter(attachment => attachment.length > 0);
  return {item: createMailItem(email, sentAt), sentAt, passAttachments};
}
