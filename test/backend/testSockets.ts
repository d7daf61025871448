import {once} from 'node:events';
import {
  createBackendClient,
  deriveDesktopId,
  generateBackendSecret,
  RELAY_HEADERS,
} from '@keychime/protocol';
import {type ClientOptions, WebSocket} from 'ws';

export async function openSocket(url: string, options: ClientOptions = {}): Promise<WebSocket> {
  const socket = new WebSocket(url, {perMessageDeflate: false, ...options});
  await once(socket, 'open');
  // A server that stops may reset the connection. `close` follows.
  return socket.on('error', () => {});
}

type DesktopSocketOptions = {licenceKey?: string; token?: string | null; desktopSecret?: string};

/** Connects to the relay as a desktop that answers nothing by itself. */
export async function openDesktopSocket(backendUrl: string, options: DesktopSocketOptions = {}) {
  const {licenceKey, desktopSecret = generateBackendSecret()} = options;
  const desktopId = deriveDesktopId(desktopSecret);
  const connectionId = generateBackendSecret();
  const {token} = licenceKey
    ? await createBackendClient({backendUrl, fetch}).verifyEntitlement({licenceKey, desktopId})
    : options;
  const socket = await openSocket(`${backendUrl}/relay/${desktopId}/connection`, {
    headers: {
      [RELAY_HEADERS.desktopSecret]: desktopSecret,
      [RELAY_HEADERS.connectionId]: connectionId,
      ...(token && {authorization: `Bearer ${token}`}),
    },
  });

  return {
    desktopId,
    desktopSecret,
    connectionId,
    token,
    socket,
    /** Makes the desktop answer each request with the request's own envelope. */
    echoRequests: () => socket.on('message', frame => socket.send(frame)),
  };
}
