export type BodySegment =
  | {kind: 'text'; text: string}
  /** `start` and `end` are the UTF-16 offsets of the token in the body, braces included. */
  | {kind: 'token'; key: string; start: number; end: number};

const KEY_SOURCE = '[\\p{L}\\p{M}\\p{N}_-]+(?: +[\\p{L}\\p{M}\\p{N}_-]+)*';
const KEY_PATTERN = new RegExp(`^${KEY_SOURCE}$`, 'u');
const ESCAPE_OR_TOKEN_PATTERN = new RegExp(`\\\\\\{\\{|\\{\\{ *(${KEY_SOURCE}) *\\}\\}`, 'gu');

export function isValidBlankKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function formatToken(key: string): string {
  return `{{${key}}}`;
}

/** Returns a body fragment that renders as exactly `text`. */
export function escapeBodyText(text: string): string {
  return text.replaceAll('{{', '\\{{');
}

/** Splits `body` into literal text and tokens. Keys are in NFC; `\{{` becomes the text `{{`. */
export function parseTemplateBody(body: string): BodySegment[] {
  const segments: BodySegment[] = [];
  let text = '';
  let offset = 0;
  let match;
  // The loop runs until exec returns null, which resets lastIndex of the shared pattern.
  while ((match = ESCAPE_OR_TOKEN_PATTERN.exec(body))) {
    const key = match[1];
    text += body.slice(offset, match.index);
    offset = ESCAPE_OR_TOKEN_PATTERN.lastIndex;
    if (key === undefined) {
      text += '{{';
      continue;
    }
    if (text) {
      segments.push({kind: 'text', text});
      text = '';
    }
    segments.push({kind: 'token', key: key.normalize(), start: match.index, end: offset});
  }
  text += body.slice(offset);
  if (text) {
    segments.push({kind: 'text', text});
  }
  return segments;
}

/** Returns the distinct token keys of `body` in order of first occurrence. */
export function getTokenKeys(body: string): string[] {
  const keys = parseTemplateBody(body).flatMap(segment =>
    segment.kind === 'token' ? [segment.key] : [],
  );
  return [...new Set(keys)];
}
