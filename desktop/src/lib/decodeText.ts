import {legacyHookDecode} from '@exodus/bytes/encoding.js';

/** The WHATWG decode algorithm: a byte order mark takes precedence over `charset`. */
export function decodeText(bytes: Uint8Array, charset = 'utf-8'): string {
  return legacyHookDecode(bytes, charset);
}
