import {LETTER_REPLACEMENTS} from '@keychime/protocol';

const REPLACEMENTS: Record<string, string> = {
  ...LETTER_REPLACEMENTS,
  // The quotation marks that iOS substitutes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without case, accents and typographic quotation marks, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTERS, character => REPLACEMENTS[character] ?? '');
}
