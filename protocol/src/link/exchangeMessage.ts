import type {z} from 'zod';
import {sealRequest, type SenderCredential} from './envelope';
import {LinkError} from './LinkError';
import {decodePlaintext, encodePlaintext} from './messages';

/** A transport: direct HTTP or the relay. Its errors reach the caller unchanged. */
export type SendEnvelope = (envelope: Uint8Array) => Promise<Uint8Array>;

type Channel = {desktopPublicKey: string; sender: SenderCredential; sendEnvelope: SendEnvelope};

/** Seals and sends `request`, then opens and validates the reply. */
export async function exchangeMessage<Reply>(
  {desktopPublicKey, sender, sendEnvelope}: Channel,
  request: object,
  replySchema: z.ZodType<Reply>,
): Promise<{message: Reply; attachment: Uint8Array}> {
  const sealedRequest = await sealRequest(encodePlaintext(request), desktopPublicKey, sender);
  const responseEnvelope = await sendEnvelope(sealedRequest.envelope);
  const plaintext = await sealedRequest.openResponse(responseEnvelope).catch(cause => {
    throw new LinkError('invalidReply', 'The response envelope did not decrypt', {cause});
  });
  const reply = decodePlaintext(replySchema, plaintext);
  if (!reply) {
    throw new LinkError('invalidReply', 'The reply does not match its schema');
  }
  return reply;
}
