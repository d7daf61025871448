export const DATE_STYLES = ['short', 'medium', 'long', 'full'] as const;

/** The pattern fields that TypeScript, Kotlin and Swift format alike. */
const SUPPORTED_FIELD = /^(y{1,4}|M{1,4}|E{1,4}|D{1,3}|dd?|HH?|hh?|mm?|ss?|a)$/;

/** Matches each quoted literal and each run of one letter in a Unicode date pattern. */
export const DATE_PATTERN_TOKENS = /(?:'[^']*')+|([A-Za-z])\1*/g;

export function isValidDateFormat(dateFormat: string): boolean {
  if (DATE_STYLES.some(style => style === dateFormat)) {
    return true;
  }
  const unsupportedText = dateFormat.replace(DATE_PATTERN_TOKENS, token =>
    token.startsWith("'") || SUPPORTED_FIELD.test(token) ? '' : token,
  );
  return dateFormat !== '' && !/[A-Za-z']/.test(unsupportedText);
}
