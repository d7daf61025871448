import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {base64urlnopad, hex} from '@scure/base';
import {z} from 'zod';

const SECRET_BYTES = 32;

/** 32 bytes in unpadded base64url: a desktop secret, reply secret, reply id or connection id. */
export const backendSecretSchema = z
  .string()
  // The last character holds four bits, followed by two zero bits.
  .regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/, 'Expected 32 bytes in unpadded base64url');

/** 32 random bytes in unpadded base64url. The backend compares an address and never decodes it. */
export const wakeAddressSchema = z
  .string()
  .regex(/^[\w-]{43}$/, 'Expected 43 base64url characters');

export const desktopIdSchema = z.uuid();

/** Returns 32 random bytes in unpadded base64url, for a desktop secret or a wake address. */
export function generateBackendSecret(): string {
  return base64urlnopad.encode(randomBytes(SECRET_BYTES));
}

/** Returns the SHA-256 of the bytes of `desktopSecret` as a version 8 UUID (RFC 9562, B.2). */
export function deriveDesktopId(desktopSecret: string): string {
  const digest = hex.encode(sha256(base64urlnopad.decode(desktopSecret)));
  const variantDigit = (0b1000 | (parseInt(digest.charAt(16), 16) & 0b0011)).toString(16);
  return [
    digest.slice(0, 8),
    digest.slice(8, 12),
    `8${digest.slice(13, 16)}`,
    `${variantDigit}${digest.slice(17, 20)}`,
    digest.slice(20, 32),
  ].join('-');
}

/** Returns the SHA-256 of the bytes of `replySecret` in unpadded base64url. */
export function deriveReplyId(replySecret: string): string {
  return base64urlnopad.encode(sha256(base64urlnopad.decode(replySecret)));
}
