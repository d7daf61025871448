import {base64urlnopad} from '@scure/base';
import fc from 'fast-check';
import {backendSecretSchema, deriveDesktopId, deriveReplyId, desktopIdSchema} from '../identifiers';

/** 32 zero bytes, whose SHA-256 starts 66687aadf862bd776c8fc18b8e9f8e20. */
const ZERO_SECRET = 'A'.repeat(43);

it('derives desktopId from the SHA-256 with the UUID version and variant bits set', () => {
  expect(deriveDesktopId(ZERO_SECRET)).toBe('66687aad-f862-8d77-ac8f-c18b8e9f8e20');
});

it('derives the reply id as the SHA-256 in base64url', () => {
  expect(deriveReplyId(ZERO_SECRET)).toBe('Zmh6rfhivXdsj8GLjp-OIAiXFIVu4jOzkCpZHQ1fKSU');
});

it('accepts any 32 bytes as a secret and derives a valid desktopId from them', () => {
  fc.assert(
    fc.property(fc.uint8Array({minLength: 32, maxLength: 32}), bytes => {
      const secret = backendSecretSchema.parse(base64urlnopad.encode(bytes));

      expect(desktopIdSchema.safeParse(deriveDesktopId(secret)).success).toBe(true);
    }),
    {seed: 1},
  );
});
