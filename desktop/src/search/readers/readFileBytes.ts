import {closeSync, openSync, readFileSync, readSync} from 'node:fs';
import type {SourceFile} from './types';

/** The number of characters of a body, or bytes of a text file, that are indexed. */
export const MAX_TEXT_LENGTH = 1024 * 1024;
/** The limit for anything that is parsed in memory: one mail message, chat export or vCard file. */
export const MAX_PARSED_BYTES = 128 * 1024 * 1024;

export function readFileBytes({path, size}: Pick<SourceFile, 'path' | 'size'>): Buffer {
  if (size > MAX_PARSED_BYTES) {
    throw new Error(`The file has ${size} bytes; the limit is ${MAX_PARSED_BYTES}.`);
  }
  return readFileSync(path);
}

/** Returns fewer than `length` bytes at the end of the file. */
export function readFileRange(filePath: string, offset: number, length: number): Buffer {
  const descriptor = openSync(filePath, 'r');
  try {
    const buffer = Buffer.alloc(length);
    return buffer.subarray(0, readSync(descriptor, buffer, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}
