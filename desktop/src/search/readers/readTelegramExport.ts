import {z} from 'zod';
import {decodeText} from '../../lib/decodeText';
import {createChatRecord} from './createChatRecord';
import {createInvalidRecord, listEncodingErrors} from './invalidRecords';
import {readFileBytes} from './readFileBytes';
import type {SourceFile, SourceRecord} from './types';

const textPartSchema = z.union([
  z.string(),
  z.object({text: z.string()}).transform(entity => entity.text),
]);

const messageSchema = z.object({
  from: z.string().nullish(),
  file_name: z.string().nullish(),
  text: z.union([z.string(), z.array(textPartSchema).transform(parts => parts.join(''))]).nullish(),
});

/** Epoch milliseconds. An older export has only the local time. */
const messageDateSchema = z.union([
  z
    .object({date_unixtime: z.coerce.number().positive().pipe(z.uint32())})
    .transform(message => message.date_unixtime * 1000),
  z.object({date: z.iso.datetime({local: true})}).transform(message => Date.parse(message.date)),
]);

const chatSchema = z.object({
  name: z.string().nullish(),
  type: z.string().nullish(),
  messages: z.array(z.unknown()),
});
const chatListSchema = z.object({list: z.array(chatSchema.partial({messages: true}))});

/** Telegram Desktop exports either one chat or a whole account. */
const exportSchema = z.union([
  chatSchema.transform(chat => [chat]),
  z
    .object({chats: chatListSchema, left_chats: chatListSchema.optional()})
    .transform(account => [...account.chats.list, ...(account.left_chats?.list ?? [])]),
]);

function readMessage(chatName: string, json: unknown): SourceRecord[] {
  const message = messageSchema.safeParse(json).data;
  const date = messageDateSchema.safeParse(json).data;
  if (!message || date === undefined) {
    return [createInvalidRecord(`A message in "${chatName}" has an invalid date, from or text.`)];
  }
  const text = [message.text, message.file_name].filter(Boolean).join('\n');
  return text ? [createChatRecord({chatName, sender: message.from ?? '', date, text})] : [];
}

export function* readTelegramExport(file: SourceFile): Generator<SourceRecord> {
  const content = decodeText(readFileBytes(file));
  const chats = exportSchema.safeParse(JSON.parse(content)).data;
  if (!chats) {
    throw new Error('Not a Telegram export: expected "messages" or "chats.list".');
  }
  yield* listEncodingErrors(content);
  for (const {name, type, messages = []} of chats) {
    const chatName = name || (type === 'saved_messages' ? 'Saved Messages' : 'Telegram');
    for (const message of messages) {
      yield* readMessage(chatName, message);
    }
  }
}
