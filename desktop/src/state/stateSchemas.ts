import {
  backendSecretSchema,
  keyPairSchema,
  linkKeySchema,
  linkReplySchema,
  pairingRequestSchema,
  wakeTargetSchema,
} from '@keychime/protocol';
import {z} from 'zod';

// All instants are epoch milliseconds.

export const identitySchema = z.object({
  keyPair: keyPairSchema,
  desktopSecret: backendSecretSchema,
  licenceKey: z.string().nullable(),
});

export const phoneSchema = pairingRequestSchema.extend({
  pairedAt: z.int(),
  lastSeenAt: z.int(),
  /** The key of a removed phone is kept to answer it with a sealed `unpaired` error. */
  removedAt: z.int().nullable(),
  wake: wakeTargetSchema.nullable(),
});

export const pairingOfferSchema = z.object({
  secret: linkKeySchema,
  status: z.enum(['unused', 'pending', 'approved', 'refused', 'expired']),
  /** When an `unused` or `pending` offer expires. */
  expiresAt: z.int(),
  /** The first phone that used `secret`. */
  phone: pairingRequestSchema.nullable(),
});

export const requestRecordSchema = z.object({
  receivedAt: z.int(),
  /** Null until the method has finished. */
  reply: linkReplySchema.nullable(),
});

export type Identity = z.infer<typeof identitySchema>;
export type Phone = z.infer<typeof phoneSchema>;
export type PairingOffer = z.infer<typeof pairingOfferSchema>;
export type RequestRecord = z.infer<typeof requestRecordSchema>;
