import {LETTER_REPLACEMENTS} from '@keychime/protocol';

const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const UNSPACED_CHARACTER_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS.map(name => `\\p{sc=${name}}`).join('')}ー]`,
  'gu',
);
/** A non-ASCII character with its combining marks, half-width kana marks or Hangul jamo. */
const CLUSTER_PATTERN = /\P{ASCII}(?:\p{M}|[\uff9e\uff9f\u1160-\u11ff]){0,8}/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]|\p{Variation_Selector}/gu;
/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** The contents of a character class that matches a token character in lower-case folded text. */
export const TOKEN_CHARACTERS = 'a-z0-9\\u0080-\\uffff';
const TOKEN_PATTERN = new RegExp(`[${TOKEN_CHARACTERS}]+`, 'g');

const foldedCharacters = new Map<string, string>();

function normalizeCluster(cluster: string): string {
  return cluster
    .replace(SEPARATOR_PATTERN, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
}

function foldCluster(cluster: string): string {
  let folded = foldedCharacters.get(cluster);
  if (folded === undefined) {
    folded = normalizeCluster(cluster);
    if (cluster.length === 1) {
      foldedCharacters.set(cluster, folded);
    }
  }
  return folded;
}

/**
 * Prepares text for FTS5's `ascii` tokenizer, which handles ASCII case and separators itself.
 * Each character of an unspaced script becomes a token, so a phrase query finds any substring.
 */
export function foldText(text: string): string {
  return text.replace(CLUSTER_PATTERN, foldCluster);
}

/** Returns the tokens that the index stores for `text`. */
export function tokenizeText(text: string): string[] {
  return foldText(text).toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/**
 * Maps an offset in `foldText(text)` back to `text`. An offset inside a folded character moves
 * to that character's `edge`.
 */
export function getSourceOffset(text: string, foldedOffset: number, edge: 'start' | 'end'): number {
  let lengthDelta = 0;
  for (const {0: cluster, index} of text.matchAll(CLUSTER_PATTERN)) {
    const foldedStart = index + lengthDelta;
    if (foldedOffset < foldedStart) {
      break;
    }
    const foldedLength = foldCluster(cluster).length;
    if (foldedOffset < foldedStart + foldedLength) {
      return edge === 'end' && foldedOffset > foldedStart ? index + cluster.length : index;
    }
    lengthDelta += foldedLength - cluster.length;
  }
  return foldedOffset - lengthDelta;
}
