/** Characters without a Unicode decomposition, and the quotation marks that iOS substitutes. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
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
