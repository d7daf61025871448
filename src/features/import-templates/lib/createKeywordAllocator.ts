import {normalizeKeyword, type TemplateDraft} from '@keychime/protocol';

/**
 * Returns a function that appends a numeric suffix which none of `templates` and no earlier call
 * uses. It resumes from the last suffix, so thousands of equal keywords take linear time.
 */
export function createKeywordAllocator(templates: TemplateDraft[]) {
  const reservedKeywords = new Set(templates.map(({keyword = ''}) => normalizeKeyword(keyword)));
  const lastSuffixes = new Map<string, number>();

  return (keyword: string): string => {
    const baseKeyword = normalizeKeyword(keyword);
    let suffix = lastSuffixes.get(baseKeyword) ?? 2;
    while (reservedKeywords.has(baseKeyword + suffix)) {
      suffix++;
    }
    lastSuffixes.set(baseKeyword, suffix);
    reservedKeywords.add(baseKeyword + suffix);
    return keyword + suffix;
  };
}
