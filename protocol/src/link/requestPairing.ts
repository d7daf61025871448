import {z} from 'zod';
import {exchangeMessage, type SendEnvelope} from './exchangeMessage';
import {deviceNameSchema, linkKeySchema} from './linkFormat';
import {desktopStatusSchema} from './linkMethods';
import type {PairingLink} from './pairingLink';

export const pairingRequestSchema = z.object({publicKey: linkKeySchema, name: deviceNameSchema});

const pairingReplySchema = z.discriminatedUnion('status', [
  z.object({status: z.enum(['pending', 'refused', 'expired', 'used'])}),
  z.object({status: z.literal('approved'), desktop: desktopStatusSchema}),
]);

export type PairingRequest = z.infer<typeof pairingRequestSchema>;
export type PairingReply = z.infer<typeof pairingReplySchema>;

/** Sends one pairing request. Repeat it while the status is `pending`, or after a lost reply. */
export async function requestPairing(
  link: PairingLink,
  phone: PairingRequest,
  sendEnvelope: SendEnvelope,
): Promise<PairingReply> {
  const {message} = await exchangeMessage(
    {desktopPublicKey: link.desktopPublicKey, sender: {pairingSecret: link.secret}, sendEnvelope},
    pairingRequestSchema.parse(phone),
    pairingReplySchema,
  );
  return message;
}
