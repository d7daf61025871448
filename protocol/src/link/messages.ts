import {concatBytes, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad, utf8} from '@scure/base';
import {z} from 'zod';
import {sealedErrorCodeSchema} from './LinkError';

const LINE_FEED = 0x0a;
const REQUEST_ID_BYTES = 16;

export const linkRequestSchema = z.object({
  id: z.string().min(1).max(64),
  /** Epoch milliseconds on the desktop's clock, as estimated by the phone. */
  sentAt: z.int(),
  method: z.string().max(64),
  params: z.unknown(),
});

export const linkReplySchema = z.union([
  z.object({
    error: z.object({
      code: sealedErrorCodeSchema.catch('internalError'),
      message: z.string(),
      /** Epoch milliseconds; present with `clockSkew`. */
      desktopTime: z.int().optional(),
    }),
  }),
  z.object({result: z.looseObject({})}),
]);

export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkReply = z.infer<typeof linkReplySchema>;

export function createRequestId(): string {
  return base64urlnopad.encode(randomBytes(REQUEST_ID_BYTES));
}

/**
 * A plaintext is one line of JSON, optionally followed by a line feed and raw bytes. File content
 * uses the raw part, so the phone needs no base64 decode in JavaScript.
 */
export function encodePlaintext(message: object, attachment?: Uint8Array): Uint8Array {
  const json = utf8ToBytes(JSON.stringify(message));
  return attachment ? concatBytes(json, Uint8Array.of(LINE_FEED), attachment) : json;
}

/** Returns undefined unless `plaintext` holds JSON that matches `schema`. */
export function decodePlaintext<Message>(
  schema: z.ZodType<Message>,
  plaintext: Uint8Array,
): {message: Message; attachment: Uint8Array} | undefined {
  const lineFeedIndex = plaintext.indexOf(LINE_FEED);
  const jsonLength = lineFeedIndex < 0 ? plaintext.length : lineFeedIndex;
  try {
    const message = schema.parse(JSON.parse(utf8.encode(plaintext.subarray(0, jsonLength))));
    return {message, attachment: plaintext.subarray(jsonLength + 1)};
  } catch {
    return undefined;
  }
}
