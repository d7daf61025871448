export function isValidKeyword(keyword: string): boolean {
  return /^;\S+$/.test(keyword);
}

/** Returns the form in which keywords are compared. */
export function normalizeKeyword(keyword: string): string {
  return keyword.normalize('NFC').toLowerCase();
}

/** Appends the lowest suffix from 2 that makes `keyword` absent from the normalized `usedKeywords`. */
export function findUnusedKeyword(keyword: string, usedKeywords: ReadonlySet<string>): string {
  let candidate = keyword;
  for (let suffix = 2; usedKeywords.has(normalizeKeyword(candidate)); suffix++) {
    candidate = `${keyword}${suffix}`;
  }
  return candidate;
}
