import {computeHash} from '../../lib/computeHash';
import {decodeText} from '../../lib/decodeText';
import {createContactItem} from './createContactItem';
import {listEncodingErrors} from './invalidRecords';
import {readFileBytes} from './readFileBytes';
import type {SourceFile, SourceRecord} from './types';

const CARD_START_PATTERN = /^(?=BEGIN:VCARD)/im;
/** Outlook writes unencoded values in the Windows code page, which it names in a parameter. */
const CHARSET_PATTERN =
  /^(?![^:\r\n]*QUOTED-PRINTABLE)[^:\r\n]*;CHARSET=(windows-125[0-8]|iso-8859-(?:15|[1-9])|shift_jis|gb2312|big5|ks_c_5601-1987)\b/im;

/** Decodes each card with the character set that it declares. */
function decodeCards(bytes: Buffer): string {
  return bytes
    .toString('latin1')
    .split(CARD_START_PATTERN)
    .map(card => decodeText(Buffer.from(card, 'latin1'), CHARSET_PATTERN.exec(card)?.[1]))
    .join('');
}

export function readContactFile(file: SourceFile): SourceRecord[] {
  const content = decodeCards(readFileBytes(file));
  const cardTexts = content.split(CARD_START_PATTERN).filter(text => CARD_START_PATTERN.test(text));
  if (cardTexts.length === 0) {
    throw new Error('Not a vCard file: no line starts with BEGIN:VCARD.');
  }
  const records = cardTexts.map(text => ({
    fingerprint: computeHash(text),
    parse: () => ({item: createContactItem(text)}),
  }));
  return [...records, ...listEncodingErrors(content)];
}
