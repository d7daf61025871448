import {parseMailMessage} from './parseMailMessage';
import {isDetachedAttachment, readDetachedPasses} from './readDetachedPasses';
import {readRawMessages} from './readRawMessages';
import type {RecordContent, SourceFile, SourceRecord} from './types';

async function parseRecord(bytes: Buffer, file: SourceFile): Promise<RecordContent> {
  const {relativePath, modifiedAt: storedAt} = file;
  const {item, sentAt, passAttachments: attachments} = await parseMailMessage(bytes, storedAt);
  return attachments.length > 0
    ? {item, passMail: {sentAt, storedAt, relativePath, attachments}}
    : {item};
}

export async function* readMailFile(
  file: SourceFile,
  indexedSize: number,
): AsyncGenerator<SourceRecord> {
  if (!isDetachedAttachment(file)) {
    for await (const {getBytes, ...record} of readRawMessages(file, indexedSize)) {
      yield {...record, parse: () => parseRecord(getBytes(), file)};
    }
  }
  yield* readDetachedPasses(file);
}
