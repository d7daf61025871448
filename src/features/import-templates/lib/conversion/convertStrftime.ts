/** A leading `-` is the unpadded variant. */
const PATTERNS_BY_CODE: Record<string, string> = {
  Y: 'yyyy',
  y: 'yy',
  m: 'MM',
  '-m': 'M',
  B: 'MMMM',
  b: 'MMM',
  h: 'MMM',
  d: 'dd',
  '-d': 'd',
  e: 'd',
  '-e': 'd',
  j: 'DDD',
  '-j': 'D',
  A: 'EEEE',
  a: 'EEE',
  H: 'HH',
  '-H': 'H',
  k: 'H',
  I: 'hh',
  '-I': 'h',
  l: 'h',
  M: 'mm',
  '-M': 'm',
  S: 'ss',
  '-S': 's',
  p: 'a',
  F: 'yyyy-MM-dd',
  D: 'MM/dd/yy',
  T: 'HH:mm:ss',
  X: 'HH:mm:ss',
  R: 'HH:mm',
  r: 'hh:mm:ss a',
  n: '\n',
  t: '\t',
  '%': '%',
};

function quoteLiteral(text: string): string {
  return text.replaceAll("'", "''").replace(/[A-Za-z]+(?:'+[A-Za-z]+)*/g, "'$&'");
}

/** Returns the date format of a blank for the strftime `format`, or undefined if there is none. */
export function convertStrftime(format: string): string | undefined {
  if (format === '%x') {
    return 'short';
  }
  let pattern = '';
  for (const token of format.match(/%-?[^]?|[^%]+/g) ?? []) {
    const part = token.startsWith('%') ? PATTERNS_BY_CODE[token.slice(1)] : quoteLiteral(token);
    // Two adjacent fields with the same letter would read as one wider field.
    if (part === undefined || (pattern.endsWith(part.charAt(0)) && /^[A-Za-z]/.test(part))) {
      return undefined;
    }
    pattern += part;
  }
  return pattern;
}
