import type {Socket} from 'node:net';

/** Enough for more than a day of pings and pongs, after which the client reconnects. */
const MAX_RECEIVED_BYTES = 64 * 1024;

/**
 * For a WebSocket whose client has no message to send. Without this limit, each such anonymous
 * connection could hold an unfinished frame of the size of an envelope in memory.
 */
export function limitReceivedBytes(tcpSocket: Socket): void {
  // A proxy may have used this connection for other requests before the upgrade.
  const initialByteCount = tcpSocket.bytesRead;
  tcpSocket.on('data', () => {
    if (tcpSocket.bytesRead - initialByteCount > MAX_RECEIVED_BYTES) {
      tcpSocket.destroy();
    }
  });
}
