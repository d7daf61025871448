import {stripVTControlCharacters} from 'node:util';
import {decodeText} from '../../lib/decodeText';
import {MAX_TEXT_LENGTH} from './limits';
import {readFileRange} from './readFileBytes';
import type {SourceFile} from './types';

/** Returns the start of a text file, or null for a binary one: more than one stray NUL. */
export function readFileText(file: SourceFile): string | null {
  const text = decodeText(readFileRange(file.path, 0, Math.min(file.size, MAX_TEXT_LENGTH)));
  if (text.indexOf('\0') !== text.lastIndexOf('\0')) {
    return null;
  }
  // A colour code in a log would become part of the next token.
  return stripVTControlCharacters(text.replace('\0', ' '));
}
