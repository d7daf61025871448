import {WAKE_FRAME} from '@keychime/protocol';
import type {Unsubscribe} from '../../src/shared/services';

const RECONNECT_DELAY_MS = 2000;

/** Holds a wake connection. Like Android, it also calls `onWake` on each connect, as frames are not stored. */
export function connectWakeSocket(url: string, onWake: () => void): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => onWake();
    socket.onmessage = ({data}) => data === WAKE_FRAME && onWake();
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    // A browser logs a warning if a socket is closed during its handshake.
    if (socket.readyState === WebSocket.CONNECTING) {
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  };
}
