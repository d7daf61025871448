import {computeHash} from '../../lib/computeHash';
import type {IndexItem, SourceFile, SourceRecord} from './types';

/** Returns the record of an item that is a whole file. Its result id survives an edit. */
export function createFileRecord(
  file: SourceFile,
  content: Omit<IndexItem, 'resultId'>,
): SourceRecord {
  const resultId = computeHash(`${content.properties.kind}\n${file.path}`);
  return {
    fingerprint: computeHash(JSON.stringify(content)),
    parse: () => ({item: {resultId, ...content}}),
  };
}
