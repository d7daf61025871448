import {hash} from 'node:crypto';

/** Returns the first 128 bits of the SHA-256 of `data`, in hexadecimal. */
export function computeHash(data: string | Uint8Array): string {
  return hash('sha256', data).slice(0, 32);
}
