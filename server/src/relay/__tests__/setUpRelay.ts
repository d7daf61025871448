import {
  deriveReplyId,
  generateBackendSecret,
  RELAY_HEADERS,
  type RelayRequest,
} from '@keychime/protocol';
import {openDesktopSocket} from '../../../../test/backend/testSockets';
import {setUpBackend} from '../../__tests__/setUpBackend';
import type {ServerLimits} from '../../serverLimits';

export const ENVELOPE = new Uint8Array([0, 255, 7]);

/** Starts a backend with a paid phone and a connected, paid desktop that does not answer yet. */
export async function setUpRelay(limits: Partial<ServerLimits> = {}) {
  const backend = await setUpBackend({limits});
  const desktop = await openDesktopSocket(backend.url, {licenceKey: await backend.issueLicence()});
  const token = await backend.createPhoneToken();
  const relayUrl = `${backend.url}/relay/${desktop.desktopId}`;
  const replySecret = generateBackendSecret();

  return {
    ...backend,
    desktop,
    relayEnvelope: (fields: Partial<RelayRequest> = {}) =>
      backend.client.relayEnvelope({
        desktopId: desktop.desktopId,
        token,
        envelope: ENVELOPE,
        ...fields,
      }),
    postEnvelope: (headers: Record<string, string> = {}) =>
      fetch(relayUrl, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/octet-stream',
          [RELAY_HEADERS.replyId]: deriveReplyId(replySecret),
          ...headers,
        },
        body: ENVELOPE,
      }),
    replyId: deriveReplyId(replySecret),
    readInbox: (secret = replySecret) =>
      fetch(`${relayUrl}/inbox`, {headers: {[RELAY_HEADERS.replySecret]: secret}}),
  };
}
