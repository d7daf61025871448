import {BackendError} from '@keychime/protocol';
import type {FastifyRequest} from 'fastify';
import type {WebSocket} from 'ws';
import {getClientKey} from './getClientKey';

type SocketLimits = {maxSockets: number; maxSocketsPerClient: number};

/** Counts the open WebSockets against their limits and removes those whose peer is unresponsive. */
export class SocketPool {
  private readonly sockets = new Set<WebSocket>();
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();
  private readonly socketCountByClient = new Map<string, number>();

  constructor(private readonly limits: SocketLimits) {}

  assertCapacity(request: FastifyRequest): void {
    const {maxSockets, maxSocketsPerClient} = this.limits;
    if (this.sockets.size >= maxSockets) {
      throw new BackendError('overloaded', 'The server has reached its WebSocket limit');
    }
    if ((this.socketCountByClient.get(getClientKey(request)) ?? 0) >= maxSocketsPerClient) {
      throw new BackendError('rateLimited', `A client may hold ${maxSocketsPerClient} WebSockets`);
    }
  }

  addSocket(socket: WebSocket, request: FastifyRequest): void {
    const clientKey = getClientKey(request);
    this.sockets.add(socket);
    this.changeSocketCount(clientKey, 1);
    socket.on('close', () => {
      this.sockets.delete(socket);
      this.changeSocketCount(clientKey, -1);
    });
  }

  /** Terminates each socket that has not answered the previous call's ping, and pings the rest. */
  pingSockets(): void {
    for (const socket of this.sockets) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.once('pong', () => this.socketsAwaitingPong.delete(socket));
        socket.ping();
      }
    }
  }

  /** Skips the closing handshake, which a sleeping peer would leave open for 30 seconds. */
  terminateSockets(): void {
    this.sockets.forEach(socket => socket.terminate());
  }

  private changeSocketCount(clientKey: string, difference: number): void {
    const socketCount = (this.socketCountByClient.get(clientKey) ?? 0) + difference;
    if (socketCount === 0) {
      this.socketCountByClient.delete(clientKey);
    } else {
      this.socketCountByClient.set(clientKey, socketCount);
    }
  }
}
