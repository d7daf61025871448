const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Returns `text` without case and accents, for searching and sorting. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_DIACRITICS, '');
}
