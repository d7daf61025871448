import {Readable} from 'node:stream';
import fc from 'fast-check';
import {formatMboxMessage} from '../../../../../dev/desktop/sample-data/formatMail';
import {createMail, createSource, DEFAULT_MAIL} from '../../__tests__/setUpSearch';
import {MAX_PARSED_BYTES} from '../limits';
import {parseMailMessage} from '../parseMailMessage';
import {readRawMessages} from '../readRawMessages';
import {splitMbox} from '../splitMbox';
import {readItems} from './readTestFile';

function createEmlx(flags: number): string {
  const plist = `<plist><dict><key>flags</key>\n\t<integer>${flags}</integer></dict></plist>`;
  return `${createMail().length}  \n${createMail()}${plist}`;
}

it.each([
  ['an .eml file', 'a.eml', createMail()],
  ['a Maildir file', 'cur/1.host', createMail()],
  ['an mbox without an extension', 'Inbox', formatMboxMessage(DEFAULT_MAIL)],
  ['an mbox with a bare separator', 'Inbox', `From \r\n${createMail()}`],
  ['an .emlx file', '1.emlx', createEmlx(2 ** 33 + 1)],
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

it('uses the default date when the Date header is invalid', async () => {
  const {sentAt} = await parseMailMessage(Buffer.from('Subject: a\nDate: soon\n\nb'), 5000);

  expect(sentAt).toBe(5000);
});

it.each([
  ['expunged from an mbox', 'Inbox', formatMboxMessage(DEFAULT_MAIL).replace('0001', '0009')],
  ['flagged as deleted in an .emlx file', '1.emlx', createEmlx(2 ** 33 + 3)],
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

it('does not list an attachment of Apple Mail as a message', async () => {
  expect(await readItems('mail', 'Data/Attachments/7/2/forward.eml', createMail())).toEqual([]);
});

it('reads the HTML part when the plain part is a placeholder', async () => {
  const message = [
    'Subject: a\nContent-Type: multipart/alternative; boundary=b\n',
    '--b\nContent-Type: text/plain\n\nView online',
    '--b\nContent-Type: text/html\n\n<p>Your flight to Lisbon</p>',
    '--b--',
  ].join('\n');

  expect(await readItems('mail', 'a.eml', message)).toMatchObject([
    {text: 'Your flight to Lisbon'},
  ]);
});

it.each([
  ['a.eml', 'just\ntext', 'no From, To, Subject or Date header'],
  ['cr.eml', 'From: a\rSubject: b\r\rc', 'no LF or CRLF line ends'],
  ['a.emlx', 'Subject: a\n\nb', 'not a byte count'],
  ['a.mbox', 'Subject: a\n\nb', 'Not an mbox file'],
])('names the cause for the invalid file %s', async (name, content, expectedMessage) => {
  await expect(readItems('mail', name, content)).rejects.toThrow(expectedMessage);
});

it('refuses an oversized message without reading it', async () => {
  const messages = readRawMessages({path: 'absent.eml', size: MAX_PARSED_BYTES + 1});

  await expect(messages.next()).rejects.toThrow('the limit is');
});
