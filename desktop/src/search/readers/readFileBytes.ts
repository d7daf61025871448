import {closeSync, openSync, readFileSync, readSync} from 'node:fs';
import {MAX_PARSED_BYTES} from './limits';
import type {SourceFile} from './types';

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
