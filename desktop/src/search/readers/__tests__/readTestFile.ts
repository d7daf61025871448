import assert from 'node:assert';
import type {SearchKind} from '@keychime/protocol';
import {getErrorMessage} from '../../../errors';
import {createSource} from '../../__tests__/setUpSearch';
import {findSourceFile} from '../../findSourceFile';
import {SOURCE_FORMATS} from '..';
import type {IndexItem} from '../types';

/** Returns the items of a file with `content`, and the error message of each invalid record. */
export async function readTestFile(kind: SearchKind, name: string, content: string | Uint8Array) {
  const file = findSourceFile(createSource('files', {[name]: content}).directory, name);
  assert(file);
  const items: IndexItem[] = [];
  const errorMessages: string[] = [];
  for await (const record of SOURCE_FORMATS[kind].readFile(file, 0)) {
    try {
      const {item} = await record.parse();
      items.push(...(item ? [item] : []));
    } catch (error) {
      errorMessages.push(getErrorMessage(error));
    }
  }
  return {items, errorMessages};
}

/** Rejects if the file or one of its records is invalid. */
export async function readItems(...fileArguments: Parameters<typeof readTestFile>) {
  const {items, errorMessages} = await readTestFile(...fileArguments);
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
  return items;
}
