import {createReadStream} from 'node:fs';
import {computeHash} from '../../lib/computeHash';
import {hasThunderbirdDeletedFlag} from './hasThunderbirdDeletedFlag';
import {parseEmlx} from './parseEmlx';
import {readFileBytes, readFileRange} from './readFileBytes';
import {splitMbox, unescapeMboxMessage} from './splitMbox';
import type {SourceFile} from './types';

const MAILDIR_MESSAGE_PATTERN = /[/\\](cur|new)[/\\][^/\\]+$/;
const MAILDIR_TRASHED_PATTERN = /[:;!]2,[A-S]*T[A-Za-z]*$/;
const MBOX_SIGNATURE = 'From ';
const MBOX_CHUNK_BYTES = 1024 * 1024;
/** A mail client edits only the headers of a stored message, so the rest need not be hashed. */
const MBOX_FINGERPRINT_BYTES = 8192;

type RawMessage = {fingerprint: string; byteOffset?: number; getBytes(): Buffer};

function createRawMessage(bytes: Buffer): RawMessage {
  return {fingerprint: computeHash(bytes), getBytes: () => bytes};
}

function hasMboxSignature(filePath: string, offset: number): boolean {
  return readFileRange(filePath, offset, MBOX_SIGNATURE.length).toString() === MBOX_SIGNATURE;
}

async function* readMbox(filePath: string, start: number): AsyncGenerator<RawMessage> {
  const chunks = createReadStream(filePath, {
    start,
    encoding: 'latin1',
    highWaterMark: MBOX_CHUNK_BYTES,
  });
  let byteOffset = start;
  for await (const message of splitMbox(chunks)) {
    const head = message.slice(0, MBOX_FINGERPRINT_BYTES);
    if (!hasThunderbirdDeletedFlag(head)) {
      const fingerprint = computeHash(`${message.length}\n${head}`);
      yield {fingerprint, byteOffset, getBytes: () => unescapeMboxMessage(message)};
    }
    byteOffset += message.length + '\n'.length;
  }
}

/**
 * Yields the RFC 5322 messages of a file, except deleted ones. A mail client's other files yield
 * none. An mbox can have gigabytes, so its messages from `priorityOffset` on come first, and again
 * in file order.
 */
export async function* readRawMessages(
  file: Pick<SourceFile, 'path' | 'size'>,
  priorityOffset = 0,
): AsyncGenerator<RawMessage> {
  if (file.size === 0 || MAILDIR_TRASHED_PATTERN.test(file.path)) {
    return;
  }
  if (/\.emlx$/i.test(file.path)) {
    const {message, isDeleted} = parseEmlx(readFileBytes(file));
    if (!isDeleted) {
      yield createRawMessage(message);
    }
  } else if (/\.eml$/i.test(file.path) || MAILDIR_MESSAGE_PATTERN.test(file.path)) {
    yield createRawMessage(readFileBytes(file));
  } else if (hasMboxSignature(file.path, 0)) {
    if (priorityOffset > 0 && hasMboxSignature(file.path, priorityOffset)) {
      yield* readMbox(file.path, priorityOffset);
    }
    yield* readMbox(file.path, 0);
  } else if (/\.mbox$/i.test(file.path)) {
    throw new Error(`Not an mbox file: it does not start with "${MBOX_SIGNATURE}".`);
  }
}
