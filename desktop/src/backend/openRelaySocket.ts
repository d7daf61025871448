import {once} from 'node:events';
import {
  BACKEND_TIMEOUT_MS,
  deriveDesktopId,
  MAX_RELAY_ENVELOPE_BYTES,
  RELAY_HEADERS,
  REPLY_ID_LENGTH,
} from '@keychime/protocol';
import {WebSocket} from 'ws';
import type {EnvelopeHandler} from '../link/EnvelopeHandler';

type RelaySocketOptions = {
  backendUrl: string;
  desktopSecret: string;
  connectionId: string;
  /** The token of the desktop's paid entitlement; null on the free tier. */
  token: string | null;
  handleEnvelope: EnvelopeHandler;
};

/** Opens one relay WebSocket and answers each request frame. The caller handles `close`. */
export function openRelaySocket(options: RelaySocketOptions): WebSocket {
  const {backendUrl, desktopSecret, connectionId, token, handleEnvelope} = options;
  const socket = new WebSocket(`${backendUrl}/relay/${deriveDesktopId(desktopSecret)}/connection`, {
    headers: {
      [RELAY_HEADERS.desktopSecret]: desktopSecret,
      [RELAY_HEADERS.connectionId]: connectionId,
      ...(token !== null && {authorization: `Bearer ${token}`}),
    },
    handshakeTimeout: BACKEND_TIMEOUT_MS,
    maxPayload: REPLY_ID_LENGTH + MAX_RELAY_ENVELOPE_BYTES,
    // Ciphertext does not compress.
    perMessageDeflate: false,
  });

  socket.on('error', () => socket.terminate());
  socket.on('message', async (frame: Buffer) => {
    const replyId = frame.subarray(0, REPLY_ID_LENGTH);
    const envelope = new Uint8Array(frame.subarray(REPLY_ID_LENGTH));
    const response = await handleEnvelope(envelope).catch(() => null);
    // A reply without an envelope makes the phone fail at once instead of after the timeout.
    socket.send(response ? Buffer.concat([replyId, response]) : replyId);
  });
  return socket;
}

/** Returns false if a ping gets no answer, as after a network change that sends no TCP reset. */
export function isSocketResponsive(socket: WebSocket): Promise<boolean> {
  socket.ping();
  return once(socket, 'pong', {signal: AbortSignal.timeout(BACKEND_TIMEOUT_MS)}).then(
    () => true,
    () => false,
  );
}
