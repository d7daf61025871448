import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {isPassAttachment} from '../../passes';
import {findSourceFile} from '../findSourceFile';
import {parseMailMessage} from './parseMailMessage';
import {readFileBytes} from './readFileBytes';
import {readRawMessages} from './readRawMessages';
import type {SourceFile, SourceRecord} from './types';

// Apple Mail stores the attachments of `Messages/12.partial.emlx` in `Attachments/12/<part>/`.
const MESSAGE_PATH_PATTERN = /^(.*\/)?Messages\/(\d+)\.partial\.emlx$/;
const ATTACHMENT_PATH_PATTERN = /^(.*\/)?Attachments\/(\d+)\/[\d.]+\/[^/]+$/;

export function isDetachedAttachment(file: SourceFile): boolean {
  return ATTACHMENT_PATH_PATTERN.test(file.relativePath);
}

function listPassFiles(sourceDirectory: string, relativeDirectory: string): SourceFile[] {
  const directory = path.join(sourceDirectory, relativeDirectory);
  const entries = existsSync(directory) ? readdirSync(directory, {withFileTypes: true}) : [];
  return entries.flatMap(entry => {
    const relativePath = `${relativeDirectory}/${entry.name}`;
    if (entry.isDirectory()) {
      return listPassFiles(sourceDirectory, relativePath);
    }
    const isPass = isPassAttachment(entry.name) && !entry.name.startsWith('.');
    return isPass ? (findSourceFile(sourceDirectory, relativePath) ?? []) : [];
  });
}

/**
 * Yields the passes that Apple Mail stores outside a message. `file` is the message or one of its
 * attachments, because either can be written last.
 */
export async function* readDetachedPasses(file: SourceFile): AsyncGenerator<SourceRecord> {
  const {sourceDirectory, relativePath} = file;
  const [, prefix = '', messageNumber] =
    MESSAGE_PATH_PATTERN.exec(relativePath) ?? ATTACHMENT_PATH_PATTERN.exec(relativePath) ?? [];
  if (!messageNumber) {
    return;
  }
  const messagePath = `${prefix}Messages/${messageNumber}.partial.emlx`;
  const messageFile = findSourceFile(sourceDirectory, messagePath);
  const passFiles = listPassFiles(sourceDirectory, `${prefix}Attachments/${messageNumber}`);
  if (!messageFile || passFiles.length === 0) {
    return;
  }
  for await (const message of readRawMessages(messageFile)) {
    yield {
      fingerprint: 'detached-passes',
      async parse() {
        const storedAt = messageFile.modifiedAt;
        const {sentAt} = await parseMailMessage(message.getBytes(), storedAt);
        const attachments = passFiles.map(readFileBytes);
        return {passMail: {sentAt, storedAt, relativePath, attachments}};
      },
    };
  }
}
