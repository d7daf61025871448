import type {KeyPair} from './envelope';
import {exchangeMessage, type SendEnvelope} from './exchangeMessage';
import {LinkError} from './LinkError';
import {LINK_METHODS, type LinkMethod, type LinkParams, type LinkResults} from './linkMethods';
import {createRequestId, linkReplySchema} from './messages';

export type DesktopClientOptions = {
  phoneKeyPair: KeyPair;
  desktopPublicKey: string;
  /** Returns epoch milliseconds. */
  getNow(): number;
  sendEnvelope: SendEnvelope;
};

export type CallOptions = {
  /** Pass the same id again to retry a method with side effects; the desktop runs it once. */
  requestId?: string;
  /** Replaces the client's transport for this call. */
  sendEnvelope?: SendEnvelope;
};

export type DesktopClient = {
  /** Rejects with a `LinkError`, or with the error of the transport. */
  callMethod<Method extends LinkMethod>(
    method: Method,
    params: LinkParams[Method],
    options?: CallOptions,
  ): Promise<LinkResults[Method]>;
};

/** Keep one client per desktop: it remembers the offset of that desktop's clock. */
export function createDesktopClient(clientOptions: DesktopClientOptions): DesktopClient {
  const {phoneKeyPair, desktopPublicKey, getNow} = clientOptions;
  let clockOffsetMs = 0;

  async function sendRequest(request: object, sendEnvelope: SendEnvelope) {
    const channel = {desktopPublicKey, sender: {phoneKeyPair}, sendEnvelope};
    const sendAttempt = () =>
      exchangeMessage(channel, {...request, sentAt: getNow() + clockOffsetMs}, linkReplySchema);

    const reply = await sendAttempt();
    if ('error' in reply.message && reply.message.error.desktopTime !== undefined) {
      clockOffsetMs = reply.message.error.desktopTime - getNow();
      return sendAttempt();
    }
    return reply;
  }

  return {
    async callMethod(method, params, options = {}) {
      const {requestId = createRequestId(), sendEnvelope = clientOptions.sendEnvelope} = options;
      const request = {id: requestId, method, params};
      const {message, attachment} = await sendRequest(request, sendEnvelope);
      if ('error' in message) {
        throw new LinkError(message.error.code, message.error.message);
      }
      const result = LINK_METHODS[method].result.safeParse({...message.result, bytes: attachment});
      if (!result.success) {
        throw new LinkError('invalidReply', `Invalid result of ${method}`, {cause: result.error});
      }
      return result.data;
    },
  };
}
