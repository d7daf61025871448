import type {WebSocket} from 'ws';

/** Stores `connection` under `id` until its socket closes, and terminates the one it replaces. */
export function replaceConnection<Connection extends {socket: WebSocket}>(
  connections: Map<string, Connection>,
  id: string,
  connection: Connection,
): void {
  connections.get(id)?.socket.terminate();
  connections.set(id, connection);
  connection.socket.on('close', () => {
    if (connections.get(id) === connection) {
      connections.delete(id);
    }
  });
}
