import type {SourceRecord} from './types';

/** The decoder's substitute for an invalid byte. At the end it marks only a truncated read. */
const REPLACEMENT_CHARACTER_PATTERN = /\ufffd(?!$)/;

/** Returns a record that has its file reported with `reason`; the other records are indexed. */
export function createInvalidRecord(reason: string): SourceRecord {
  return {
    fingerprint: reason,
    parse() {
      throw new Error(reason);
    },
  };
}

/** Returns one invalid record if decoding `text` lost characters. */
export function listEncodingErrors(text: string): SourceRecord[] {
  const reason = 'Some letters are not valid UTF-8 and cannot be searched. Save the file as UTF-8.';
  return REPLACEMENT_CHARACTER_PATTERN.test(text) ? [createInvalidRecord(reason)] : [];
}
