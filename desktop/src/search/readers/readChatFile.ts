import path from 'node:path';
import {parseString as parseWhatsAppText} from 'whatsapp-chat-parser';
import {z} from 'zod';
import {computeHash} from '../../lib/computeHash';
import {decodeText} from '../../lib/decodeText';
import {unzipEntries} from '../../lib/unzipEntries';
import {MAX_PARSED_BYTES, readFileBytes} from './readFileBytes';
import type {IndexItem, SourceFile, SourceRecord} from './types';

type ChatMessage = {chatName: string; sender: string; date: number; text: string};

const WHATSAPP_NAME_PREFIX_PATTERN = /^.*?WhatsApp.*? (?:-|with|mit|avec|con|com|met) /;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

const telegramTextPartSchema = z.union([
  z.string(),
  z.object({text: z.string()}).transform(entity => entity.text),
]);
const telegramChatSchema = z.object({
  name: z.string().nullish(),
  messages: z.array(
    z.object({
      date: z.iso.datetime({local: true}),
      date_unixtime: z.coerce.number().int().optional(),
      from: z.string().nullish(),
      text: z
        .union([z.string(), z.array(telegramTextPartSchema).transform(parts => parts.join(''))])
        .nullish(),
    }),
  ),
});
/** Telegram Desktop exports either one chat or a whole account. */
const telegramChatsSchema = z.union([
  telegramChatSchema.transform(chat => [chat]),
  z
    .object({chats: z.object({list: z.array(telegramChatSchema)})})
    .transform(account => account.chats.list),
]);

function parseTelegramExport(bytes: Uint8Array): ChatMessage[] {
  const chats = telegramChatsSchema.safeParse(JSON.parse(decodeText(bytes)));
  if (!chats.success) {
    throw new Error(
      'Not a Telegram export: expected "messages" or "chats.list", with an ISO date per message.',
    );
  }
  return chats.data.flatMap(chat =>
    chat.messages.map(message => ({
      chatName: chat.name || 'Telegram',
      sender: message.from ?? '',
      date: message.date_unixtime ? message.date_unixtime * 1000 : Date.parse(message.date),
      text: message.text ?? '',
    })),
  );
}

/** An export from iOS is `_chat.txt` in a directory that is named after the chat. */
function getWhatsAppChatName(filePath: string): string {
  const {name, dir} = path.parse(filePath);
  return (name === '_chat' ? path.basename(dir) : name).replace(WHATSAPP_NAME_PREFIX_PATTERN, '');
}

function parseWhatsAppExport(bytes: Uint8Array, filePath: string): ChatMessage[] {
  const transcripts = /\.zip$/i.test(filePath)
    ? Object.values(unzipEntries(bytes, /\.txt$/i, MAX_PARSED_BYTES))
    : [bytes];
  const messages = transcripts.flatMap(transcript => parseWhatsAppText(decodeText(transcript)));
  if (messages.length === 0) {
    throw new Error('Not a WhatsApp export: no line starts with a date and a time.');
  }
  const chatName = getWhatsAppChatName(filePath);
  // A line without an author is a notice from WhatsApp itself.
  return messages.flatMap(({author, date, message}) =>
    author === null
      ? []
      : {
          chatName,
          sender: author.replace(DIRECTION_MARK_PATTERN, ''),
          date: date.getTime(),
          text: message.replace(DIRECTION_MARK_PATTERN, '').trim(),
        },
  );
}

export function* readChatFile(file: SourceFile): Generator<SourceRecord> {
  const bytes = readFileBytes(file);
  const messages = /\.json$/i.test(file.path)
    ? parseTelegramExport(bytes)
    : parseWhatsAppExport(bytes, file.path);
  for (const {chatName, sender, date, text} of messages.filter(message => message.text)) {
    const item: IndexItem = {
      resultId: computeHash(['message', chatName, sender, date, text].join('\n')),
      properties: {kind: 'message', title: chatName, sender, date},
      text,
      metadata: [sender],
    };
    yield {fingerprint: item.resultId, parse: () => ({item})};
  }
}
