import path from 'node:path';
import {parseString as parseTranscript} from 'whatsapp-chat-parser';
import {decodeText} from '../../lib/decodeText';
import {unzipEntries} from '../../lib/unzipEntries';
import {createChatRecord} from './createChatRecord';
import {listEncodingErrors} from './invalidRecords';
import {MAX_PARSED_BYTES} from './limits';
import {readFileBytes} from './readFileBytes';
import type {SourceFile, SourceRecord} from './types';

const NAME_PREFIX_PATTERN = /^.*?WhatsApp.*? (?:-|with|mit|avec|con|com|met) /;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/**
 * Text that WhatsApp generates: `<Media omitted>` on Android; on iOS, a line that starts with a
 * left-to-right mark. One with a colon names an attachment, a location or a poll, and is kept.
 */
const PLACEHOLDER_PATTERN = /^(<[^<>:\n]+>|\u200e[^:\n]+)$/;

function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARK_PATTERN, '').trim();
}

/** An export from iOS is `_chat.txt` in a directory that is named after the chat. */
function getChatName(filePath: string): string {
  const {name, dir} = path.parse(filePath);
  const exportName = name === '_chat' ? path.basename(dir) : name;
  return removeDirectionMarks(exportName.replace(NAME_PREFIX_PATTERN, ''));
}

function readTranscripts(file: SourceFile): string[] {
  const bytes = readFileBytes(file);
  const entries = /\.zip$/i.test(file.path)
    ? Object.values(unzipEntries(bytes, /\.txt$/i, MAX_PARSED_BYTES))
    : [bytes];
  return entries.map(entry => decodeText(entry));
}

export function* readWhatsAppExport(file: SourceFile): Generator<SourceRecord> {
  const transcripts = readTranscripts(file);
  const messages = transcripts.flatMap(transcript => parseTranscript(transcript));
  if (messages.length === 0) {
    throw new Error('Not a WhatsApp export: no line starts with a date and a time.');
  }
  yield* transcripts.flatMap(listEncodingErrors);
  const chatName = getChatName(file.path);
  for (const {author, date, message} of messages) {
    const text = removeDirectionMarks(message);
    // A line without an author is a notice from WhatsApp itself.
    if (author !== null && text && !PLACEHOLDER_PATTERN.test(message.trim())) {
      const sender = removeDirectionMarks(author);
      yield createChatRecord({chatName, sender, date: date.getTime(), text});
    }
  }
}
