import {MAX_TEXT_LENGTH} from '../readers/limits';
import type {IndexItem} from '../readers/types';
import {foldText} from '../text/foldText';
import {sliceText} from '../text/sliceText';

// These limits keep a result's detail inside one envelope.
const MAX_PROPERTY_LENGTH = 1000;
const MAX_LIST_LENGTH = 50;
/** Soft hyphens, which would split a token, and the invisible padding of a mail's preview text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\ufeff]|\u034f|\u200c(?!\S)/g;

function limitProperty(_key: string, value: unknown): unknown {
  if (typeof value === 'string') {
    return sliceText(value, 0, MAX_PROPERTY_LENGTH);
  }
  return Array.isArray(value) ? value.slice(0, MAX_LIST_LENGTH) : value;
}

/** libsql reads a text column only up to its first NUL character. */
function normalizeText(text: string): string {
  return sliceText(text, 0, MAX_TEXT_LENGTH)
    .replaceAll('\0', ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Returns the column values of `item`, and the `terms` for the full-text table. */
export function serializeItem(item: IndexItem) {
  const text = normalizeText(item.text);
  const metadata = normalizeText(item.metadata.filter(Boolean).join('\n\n'));
  return {
    properties: JSON.stringify(item.properties, limitProperty),
    metadata,
    text,
    terms: foldText(`${item.properties.title}\n${metadata}\n${text}`),
  };
}
