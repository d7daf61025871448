import {MAX_TITLE_LENGTH, truncateText} from '@keychime/protocol';

const MAX_KEY_LENGTH = 40;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** A repeated prefix character, the name, and optionally the same character as a suffix. */
const DELIMITED_TRIGGER = /^([:,.!&/\\@#$~`])\1*(.+?)\1?$/;

export function toBlankKey(name: string): string {
  const words = name.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').normalize();
  return truncateText(words, MAX_KEY_LENGTH).trim() || 'blank';
}

/** Replaces another app's trigger prefix with `;`: `:sig`, `,sig` and `sig` all become `;sig`. */
export function toKeyword(trigger: string): string | undefined {
  const text = trigger.trim().replace(/\s+/g, '-');
  if (!text) {
    return undefined;
  }
  if (text.length > 1 && text.startsWith(';')) {
    return text;
  }
  return `;${LETTER_OR_DIGIT.test(text) ? text.replace(DELIMITED_TRIGGER, '$2') : text}`;
}

/** Returns `text` on one line and within the title limit. */
export function toTitle(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length > MAX_TITLE_LENGTH
    ? `${truncateText(line, MAX_TITLE_LENGTH - 1).trimEnd()}…`
    : line;
}

/** Names an untitled entry. Without words in `literalText` the keyword leads, to be searchable. */
export function deriveTitle(
  {plainText, literalText}: {plainText: string; literalText: string},
  keyword = '',
): string {
  const needsKeyword = !LETTER_OR_DIGIT.test(literalText) && LETTER_OR_DIGIT.test(keyword);
  return toTitle(needsKeyword ? `${keyword.slice(1)} ${plainText}` : plainText);
}
