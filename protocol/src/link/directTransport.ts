import {isLocalAddress} from './desktopAddress';
import type {SendEnvelope} from './exchangeMessage';
import {LinkError} from './LinkError';
import {ENVELOPE_CONTENT_TYPE, LINK_PATH} from './linkFormat';

export const DIRECT_TIMEOUT_MS = 10_000;
export const PROBE_TIMEOUT_MS = 1000;

type DirectTransportOptions = {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** `host:port` on a local network. */
  address: string;
  timeoutMs?: number;
};

/** The returned transport rejects only with a `LinkError` of code `unreachable` or `rejected`. */
export function createDirectTransport({
  fetch,
  address,
  timeoutMs = DIRECT_TIMEOUT_MS,
}: DirectTransportOptions): SendEnvelope {
  async function postEnvelope(envelope: Uint8Array) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(`http://${address}${LINK_PATH}`, {
        method: 'POST',
        headers: {'content-type': ENVELOPE_CONTENT_TYPE},
        body: new Uint8Array(envelope),
        signal: controller.signal,
      });
      return {status: response.status, body: new Uint8Array(await response.arrayBuffer())};
    } catch (cause) {
      throw new LinkError('unreachable', `No reply from ${address}`, {cause});
    } finally {
      clearTimeout(timer);
    }
  }

  return async envelope => {
    if (!isLocalAddress(address)) {
      throw new LinkError('unreachable', `address "${address}" is not on a local network`);
    }
    const {status, body} = await postEnvelope(envelope);
    if (status !== 200) {
      // A desktop refuses with a 4xx status; a 5xx status comes from a proxy in front of it.
      throw new LinkError(
        status < 500 ? 'rejected' : 'unreachable',
        `HTTP ${status} from ${address}`,
      );
    }
    return body;
  };
}
