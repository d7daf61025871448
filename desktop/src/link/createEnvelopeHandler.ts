import {isUint8Array} from 'node:util/types';
import {
  decodePlaintext,
  encodePlaintext,
  linkRequestSchema,
  MAX_RESPONSE_PLAINTEXT_BYTES,
  openRequest,
  pairingRequestSchema,
  type DesktopStatus,
  type ExpectedSender,
  type LinkReply,
} from '@keychime/protocol';
import type {DesktopState} from '../state/openState';
import {createErrorReply, type RequestHandler} from './createRequestHandler';
import type {EnvelopeHandler} from './EnvelopeHandler';

type EnvelopeHandlerOptions = {
  state: DesktopState;
  handleRequest: RequestHandler;
  getStatus(): DesktopStatus;
  onPairingRequest?(secret: string): Promise<void>;
};

const MALFORMED_REPLY = createErrorReply('invalidRequest', 'The plaintext is not a valid request');
const OVERSIZED_REPLY = createErrorReply('internalError', 'The result does not fit in an envelope');

function encodeReply(reply: LinkReply): Uint8Array {
  if ('error' in reply) {
    return encodePlaintext(reply);
  }
  const {bytes, ...result} = reply.result;
  const plaintext = encodePlaintext({result}, isUint8Array(bytes) ? bytes : undefined);
  // The relay closes the socket on an oversized envelope, which would fail every phone's requests.
  return plaintext.length > MAX_RESPONSE_PLAINTEXT_BYTES
    ? encodePlaintext(OVERSIZED_REPLY)
    : plaintext;
}

/** The single entry point of phone traffic, whether it arrives directly or through the relay. */
export function createEnvelopeHandler(options: EnvelopeHandlerOptions): EnvelopeHandler {
  const {state, handleRequest, getStatus} = options;

  function listExpectedSenders(): ExpectedSender[] {
    const phones = [...state.phones.listPairedPhones(), ...state.phones.listRemovedPhones()];
    return [
      ...phones.map(phone => ({phonePublicKey: phone.publicKey})),
      ...state.pairingOffers.listSecrets().map(pairingSecret => ({pairingSecret})),
    ];
  }

  async function answerPairing(plaintext: Uint8Array, pairingSecret: string): Promise<Uint8Array> {
    const request = decodePlaintext(pairingRequestSchema, plaintext);
    if (!request) {
      return encodeReply(MALFORMED_REPLY);
    }
    const status = state.pairingOffers.claimOffer(pairingSecret, request.message);
    if (status === 'pending') {
      await options.onPairingRequest?.(pairingSecret);
    }
    return encodePlaintext(status === 'approved' ? {status, desktop: getStatus()} : {status});
  }

  async function answerCall(plaintext: Uint8Array, phonePublicKey: string): Promise<Uint8Array> {
    const request = decodePlaintext(linkRequestSchema, plaintext);
    return encodeReply(
      request ? await handleRequest(request.message, phonePublicKey) : MALFORMED_REPLY,
    );
  }

  return async envelope => {
    for (const sender of listExpectedSenders()) {
      const request = await openRequest(envelope, state.identity.keyPair, sender);
      if (request) {
        return request.sealResponse(
          'pairingSecret' in sender
            ? await answerPairing(request.plaintext, sender.pairingSecret)
            : await answerCall(request.plaintext, sender.phonePublicKey),
        );
      }
    }
    return null;
  };
}
