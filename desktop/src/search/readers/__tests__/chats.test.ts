import {strToU8, zipSync} from 'fflate';
import {readItems, readTestFile} from './readTestFile';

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
  ['left chat', {chats: {list: []}, left_chats: {list: [chat]}}],
])('joins the text entities of a Telegram %s export', async (_, json) => {
  expect(await readItems('message', 'result.json', JSON.stringify(json))).toMatchObject([
    {properties: {title: 'Club', date: 60_000}, text: 'See you'},
  ]);
});

it.each([
  ['Android', '28/12/2025, 19:02 - Sam: <Media omitted>\n'],
  ['iOS', '\u200e[28/12/2025, 19:02:00] Sam: \u200eimage omitted\r\n'],
])('omits a media placeholder of WhatsApp on %s', async (_, content) => {
  expect(await readItems('message', 'a.txt', content)).toEqual([]);
});

it('reads the file name of a Telegram attachment without a caption', async () => {
  const messages = [{date_unixtime: '60', file_name: 'Lease.pdf', text: ''}];

  const items = await readItems('message', 'result.json', JSON.stringify({messages}));

  expect(items).toMatchObject([{text: 'Lease.pdf'}]);
});

it('reads the other messages of a Telegram export that has an invalid one', async () => {
  const json = JSON.stringify({...chat, messages: [{text: 'No date'}, ...chat.messages]});

  expect(await readTestFile('message', 'result.json', json)).toMatchObject({
    items: [{text: 'See you'}],
    errorMessages: [expect.stringContaining('invalid date')],
  });
});

it.each([
  ['a.txt', 'Shopping list', 'Not a WhatsApp export'],
  ['a.json', '{}', 'Not a Telegram export'],
])('names the cause for the invalid file %s', async (name, content, expectedMessage) => {
  await expect(readItems('message', name, content)).rejects.toThrow(expectedMessage);
});
