const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'];

/** Matches one character of a script that has no spaces between words. */
export const UNSPACED_CHARACTER_CLASS = `[${UNSPACED_SCRIPTS.map(name => `\\p{sc=${name}}`).join('')}ーｰ]`;

const UNSPACED_CHARACTER_PATTERN = new RegExp(UNSPACED_CHARACTER_CLASS, 'gu');
const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]|\p{Variation_Selector}/gu;
/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Letters that have no Unicode decomposition but are typed as these plain letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldNonAscii(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
}

/**
 * Prepares text for FTS5's `ascii` tokenizer, which handles ASCII case and separators itself.
 * Each character of an unspaced script becomes a token, so a phrase query finds any substring.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, foldNonAscii);
}

/** Returns the tokens that the index stores for `text`. */
export function tokenizeText(text: string): string[] {
  return (
    foldText(text)
      .toLowerCase()
      .match(/[a-z0-9\u0080-\uffff]+/g) ?? []
  );
}
