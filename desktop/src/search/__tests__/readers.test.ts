import {Readable} from 'node:stream';
import type {SearchKind} from '@keychime/protocol';
import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {formatMboxMessage} from '../../../../dev/desktop/sample-data/formatMail';
import {SOURCE_FORMATS} from '../readers';
import {MAX_PARSED_BYTES, readFileBytes} from '../readers/readFileBytes';
import {readRawMessages} from '../readers/readRawMessages';
import {splitMbox} from '../readers/splitMbox';
import type {IndexItem} from '../readers/types';
import {createMail, createSource, DEFAULT_MAIL} from './setUpSearch';

const MODIFIED_AT = Date.parse('2026-05-01T00:00Z');

async function readItems(kind: SearchKind, name: string, content: string | Uint8Array) {
  const path = createSource('files', {[name]: content}).getPath(name);
  const size = Buffer.byteLength(content);
  const file = {path, displayDirectory: 'Source', size, indexedSize: 0, modifiedAt: MODIFIED_AT};
  const items: IndexItem[] = [];
  for await (const record of SOURCE_FORMATS[kind].readFile(file)) {
    const {item} = await record.parse();
    items.push(...(item ? [item] : []));
  }
  return items;
}

function encodeUtf16(text: string): Buffer {
  return Buffer.from(`\ufeff${text}`, 'utf16le');
}

function createCard(...lines: string[]): string {
  return ['BEGIN:VCARD', 'VERSION:2.1', ...lines, 'END:VCARD', ''].join('\n');
}

describe('mail', () => {
  it.each([
    ['an .eml file', 'a.eml', createMail()],
    ['a Maildir file', 'cur/1.host', createMail()],
    ['an mbox without an extension', 'Inbox', formatMboxMessage(DEFAULT_MAIL)],
    ['an mbox with a bare separator', 'Inbox', `From \r\n${createMail()}`],
    ['an .emlx file', '1.emlx', `${createMail().length}  \n${createMail()}<plist/>`],
  ])('reads the headers and body of %s', async (_, name, content) => {
    const items = await readItems('mail', name, content);

    expect(items).toMatchObject([
      {
        properties: {title: 'Booking', from: DEFAULT_MAIL.from, date: DEFAULT_MAIL.date},
        text: 'Flight to Lisbon',
      },
    ]);
  });

  it('decodes a Shift_JIS body', async () => {
    const header = Buffer.from('Subject: a\nContent-Type: text/plain; charset=Shift_JIS\n\n');
    const message = Buffer.concat([header, Buffer.from('938c8b9e', 'hex')]);

    expect(await readItems('mail', 'a.eml', message)).toMatchObject([{text: '東京'}]);
  });

  it('converts an HTML-only body to text without styles or link targets', async () => {
    const html = '<style>p{}</style><table><td>Caf&eacute;</td><td><a href="/x">Menu</a></table>';
    const message = `Subject: a\nContent-Type: text/html\n\n${html}`;

    expect(await readItems('mail', 'a.eml', message)).toMatchObject([{text: 'Café\nMenu'}]);
  });

  it('uses the modification time when the Date header is invalid', async () => {
    const items = await readItems('mail', 'a.eml', 'Subject: a\nDate: soon\n\nb');

    expect(items).toMatchObject([{properties: {date: MODIFIED_AT}}]);
  });

  it.each([
    ['expunged from an mbox', 'Inbox', formatMboxMessage(DEFAULT_MAIL).replace('0001', '0009')],
    ['trashed in a Maildir', 'cur/1.host;2,ST', createMail()],
  ])('omits a message that is %s', async (_, name, content) => {
    expect(await readItems('mail', name, content)).toEqual([]);
  });

  it('keeps body lines that start with "From " in their mbox message', async () => {
    const mbox = formatMboxMessage({...DEFAULT_MAIL, text: 'a\n\nFrom here\nNote: b\n>From there'});

    expect(await readItems('mail', 'Inbox', mbox)).toMatchObject([
      {text: 'a\n\nFrom here\nNote: b\nFrom there'},
    ]);
  });

  it('yields the messages from the priority offset of an mbox first', async () => {
    const message = formatMboxMessage(DEFAULT_MAIL);
    const path = createSource('mail', {Inbox: message.repeat(2)}).getPath('Inbox');

    const messages = readRawMessages({path, size: message.length * 2}, message.length);

    expect(await Readable.from(messages).toArray()).toMatchObject(
      [message.length, 0, message.length].map(byteOffset => ({byteOffset})),
    );
  });

  it('splits an mbox identically for any chunk length', async () => {
    const messages = ['a', 'b'.repeat(900), 'c'].map(
      body => `From a@b Mon Jan  1 10:00:00 2024\nSubject: s\n\n${body}\n`,
    );
    const mbox = `${messages.join('\n')}\n`;

    await fc.assert(
      fc.asyncProperty(fc.integer({min: 1, max: mbox.length}), async chunkLength => {
        const chunks = mbox.match(new RegExp(`.{1,${chunkLength}}`, 'gs')) ?? [];

        expect(await Readable.from(splitMbox(Readable.from(chunks))).toArray()).toEqual(messages);
      }),
      {seed: 1},
    );
  });
});

describe('messages', () => {
  const androidExport = '28/12/2025, 19:00 - Priya joined\n28/12/2025, 19:02 - Sam: Hi\nthere\n';
  const iosExport = '[12/28/25, 7:02:00\u202fPM] Sam: \u200eHi\nthere';

  it.each([
    ['WhatsApp Chat with Priya.txt', androidExport],
    ['WhatsApp Chat - Priya/_chat.txt', iosExport],
    ['WhatsApp Chat - Priya.zip', zipSync({'_chat.txt': strToU8(iosExport)})],
  ])('reads the chat name, sender, date and text of %s', async (name, content) => {
    const date = new Date(2025, 11, 28, 19, 2).getTime();

    expect(await readItems('message', name, content)).toMatchObject([
      {properties: {title: 'Priya', sender: 'Sam', date}, text: 'Hi\nthere'},
    ]);
  });

  const text = ['See ', {type: 'bold', text: 'you'}];
  const chat = {name: 'Club', messages: [{date: '2026-01-01T10:00:00', date_unixtime: '60', text}]};

  it.each([
    ['chat', chat],
    ['account', {chats: {list: [chat]}}],
  ])('joins the text entities of a Telegram %s export', async (_, json) => {
    expect(await readItems('message', 'result.json', JSON.stringify(json))).toMatchObject([
      {properties: {title: 'Club', date: 60_000}, text: 'See you'},
    ]);
  });
});

describe('notes and files', () => {
  it('takes the title of a note from the heading after its front matter', async () => {
    const items = await readItems('note', 'a.md', '---\ntags: food\n---\n# Places\nTarts');

    expect(items).toMatchObject([{properties: {title: 'Places'}, metadata: ['a', 'tags: food']}]);
  });

  it('decodes a UTF-16 note', async () => {
    expect(await readItems('note', 'a.txt', encodeUtf16('Inês'))).toMatchObject([{text: 'Inês'}]);
  });

  it.each([
    ['a.csv', 'x,y', 'x,y'],
    ['a.py', 'pass', 'pass'],
    ['a.pdf', '%PDF', ''],
    ['a.ts', 'G\0\0\0', ''],
  ])('indexes the content of %s only if it is text', async (name, content, expectedText) => {
    expect(await readItems('file', name, content)).toMatchObject([{text: expectedText}]);
  });
});

describe('contacts', () => {
  it.each([
    [
      'wrapped quoted-printable',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:In=C3= \n=AAs',
      'Inês',
    ],
    ['Latin-1 quoted-printable', 'FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:In=EAs', 'Inês'],
    ['a folded, escaped name', 'FN:Doe\\, Jo\n hn', 'Doe, John'],
    ['only a structured name', 'FN:\nN:Doe;John;;;', 'John Doe'],
    ['no name', 'EMAIL;PREF:a@example.com', 'a@example.com'],
  ])('titles a card with %s', async (_, line, title) => {
    expect(await readItems('contact', 'a.vcf', createCard(line))).toMatchObject([
      {properties: {title}},
    ]);
  });

  it('reads the labelled fields of each card in a file', async () => {
    const cards = createCard('TEL;CELL;PREF:123') + createCard('ADR;TYPE=WORK:;;1 Rua;Lisbon;;;');

    expect(await readItems('contact', 'a.vcf', cards)).toMatchObject([
      {properties: {phones: [{label: 'cell', value: '123'}]}},
      {properties: {addresses: [{label: 'work', value: '1 Rua, Lisbon'}]}},
    ]);
  });
});

it.each<[SearchKind, string, string, string]>([
  ['mail', 'a.eml', 'just\ntext', 'no From, To, Subject or Date header'],
  ['mail', 'cr.eml', 'From: a\rSubject: b\r\rc', 'no LF or CRLF line ends'],
  ['mail', 'a.emlx', 'Subject: a\n\nb', 'not a byte count'],
  ['mail', 'a.mbox', 'Subject: a\n\nb', 'Not an mbox file'],
  ['message', 'a.txt', 'Shopping list', 'Not a WhatsApp export'],
  ['message', 'a.json', '{}', 'Not a Telegram export'],
  ['note', 'a.txt', '\0\0\0', 'Not a text file'],
  ['contact', 'a.vcf', 'Name,Phone', 'Not a vCard file'],
])('names the cause for the invalid %s file %s', async (kind, name, content, expectedMessage) => {
  await expect(readItems(kind, name, content)).rejects.toThrow(expectedMessage);
});

it('refuses an oversized file without reading it', () => {
  expect(() => readFileBytes({path: 'absent', size: MAX_PARSED_BYTES + 1})).toThrow('the limit is');
});
