import {BackendError, RELAY_WAIT_MS, REPLY_ID_LENGTH} from '@keychime/protocol';
import type {WebSocket} from 'ws';
import {replaceConnection} from '../http/replaceConnection';

const MAX_EXCHANGES_PER_DESKTOP = 32;

type RelayLimits = {
  replyTimeoutMs: number;
  /** The total size of the envelopes in memory above which no further envelope is stored. */
  maxBufferedBytes: number;
};

type DesktopIdentity = {
  desktopId: string;
  connectionId: string;
  /** The expiry of the desktop's token; 0 without a valid one. */
  paidUntil: number;
};

type DesktopConnection = DesktopIdentity & {socket: WebSocket; exchangeCount: number};

/** The response envelope, or the reason why there is none. */
type ExchangeResult = Buffer | BackendError;

/** One request, from its arrival until the phone has its reply or `replyTimeoutMs` has passed. */
type Exchange = {
  connection: DesktopConnection;
  timer: ReturnType<typeof setTimeout>;
  byteCount: number;
  isRequestFlushed: boolean;
  reply: Buffer | null;
  /** Set while the phone waits. */
  handleResult: ((result: ExchangeResult) => void) | null;
};

function sendRequest(exchange: Exchange, replyId: string, envelope: Buffer): void {
  exchange.connection.socket.send(Buffer.concat([Buffer.from(replyId, 'latin1'), envelope]), () => {
    exchange.isRequestFlushed = true;
  });
}

function getResult({reply}: Exchange): ExchangeResult {
  if (reply === null) {
    return new BackendError('timeout', 'The request was forwarded, but no reply arrived');
  }
  if (reply.length === 0) {
    return new BackendError('envelopeRejected', 'The desktop could not open the envelope');
  }
  return reply;
}

/** Matches phones' requests with the replies of the desktops connected to this process. */
export class Relay {
  private readonly connections = new Map<string, DesktopConnection>();
  private readonly exchanges = new Map<string, Exchange>();
  private bufferedBytes = 0;
  private resolveDrain: (() => void) | null = null;

  constructor(
    private readonly limits: RelayLimits,
    private readonly getNow: () => number,
  ) {}

  addDesktop(identity: DesktopIdentity, socket: WebSocket): void {
    const connection = {...identity, socket, exchangeCount: 0};
    replaceConnection(this.connections, identity.desktopId, connection);
    socket.on('message', (frame: Buffer) => this.receiveFrame(connection, frame));
    socket.on('close', () => this.endUnansweredExchanges(connection));
  }

  /** Throws unless a request for `desktopId` would be forwarded to `connectionId`. */
  assertReachable(desktopId: string, connectionId: string): void {
    if (this.connections.get(desktopId)?.connectionId !== connectionId) {
      throw new BackendError('desktopNotConnected', 'This instance does not hold the connection');
    }
    this.getPaidConnection(desktopId);
  }

  forwardRequest(desktopId: string, replyId: string, envelope: Buffer): void {
    const connection = this.getPaidConnection(desktopId);
    if (this.exchanges.has(replyId)) {
      throw new BackendError('invalidRequest', 'The reply id is already in use');
    }
    if (
      connection.exchangeCount >= MAX_EXCHANGES_PER_DESKTOP ||
      this.bufferedBytes >= this.limits.maxBufferedBytes ||
      this.resolveDrain !== null
    ) {
      throw new BackendError('overloaded', 'The relay accepts no further request at present');
    }

    const exchange: Exchange = {
      connection,
      timer: setTimeout(() => this.expireExchange(replyId, exchange), this.limits.replyTimeoutMs),
      byteCount: envelope.length,
      isRequestFlushed: false,
      reply: null,
      handleResult: null,
    };
    this.scheduleWrite(() => sendRequest(exchange, replyId, envelope));
    this.exchanges.set(replyId, exchange);
    this.bufferedBytes += envelope.length;
    connection.exchangeCount++;
  }

  /** Passes the result to `handleResult` once. A second call for `replyId` throws `notFound`. */
  takeResult(
    desktopId: string,
    replyId: string,
    handleResult: (result: ExchangeResult) => void,
  ): void {
    const exchange = this.getUnclaimedExchange(desktopId, replyId);
    exchange.handleResult = handleResult;
    const {socket} = exchange.connection;
    if (exchange.reply !== null || socket.readyState === socket.CLOSED) {
      this.endExchange(replyId, exchange);
    }
  }

  /** Like `takeResult`, but passes null after `RELAY_WAIT_MS` and leaves the result unclaimed. */
  takeFastResult(
    desktopId: string,
    replyId: string,
    handleResult: (result: ExchangeResult | null) => void,
  ): void {
    const exchange = this.getUnclaimedExchange(desktopId, replyId);
    const timer = setTimeout(() => {
      // An exchange that has ended has its result in a scheduled write.
      if (this.exchanges.has(replyId)) {
        exchange.handleResult = null;
        handleResult(null);
      }
    }, RELAY_WAIT_MS);
    this.takeResult(desktopId, replyId, result => {
      handleResult(result);
      clearTimeout(timer);
    });
  }

  /** Refuses new requests and resolves when those in progress have ended. */
  drainExchanges(): Promise<void> {
    return new Promise(resolve => {
      this.resolveDrain = resolve;
      if (this.exchanges.size === 0) {
        resolve();
      }
    });
  }

  private getPaidConnection(desktopId: string): DesktopConnection {
    const connection = this.connections.get(desktopId);
    if (!connection || connection.socket.readyState !== connection.socket.OPEN) {
      throw new BackendError('desktopNotConnected', 'The desktop is not connected');
    }
    if (connection.paidUntil <= this.getNow()) {
      throw new BackendError('desktopUnpaid', 'The desktop has no valid paid tier token');
    }
    return connection;
  }

  private getUnclaimedExchange(desktopId: string, replyId: string): Exchange {
    const exchange = this.exchanges.get(replyId);
    if (exchange?.connection.desktopId !== desktopId || exchange.handleResult !== null) {
      throw new BackendError('notFound', 'No pending request has this reply secret');
    }
    return exchange;
  }

  /**
   * While other exchanges are in progress, batches socket writes after the event loop's reads,
   * which saves CPU time. An idle relay writes at once, except during shutdown: the server then
   * closes each connection whose response has ended, even if it is not flushed.
   */
  private scheduleWrite(write: () => void): void {
    if (this.exchanges.size === 0 && this.resolveDrain === null) {
      write();
    } else {
      setImmediate(write);
    }
  }

  private receiveFrame(connection: DesktopConnection, frame: Buffer): void {
    const replyId = frame.toString('latin1', 0, REPLY_ID_LENGTH);
    const exchange = this.exchanges.get(replyId);
    if (exchange?.connection !== connection || exchange.reply !== null) {
      return;
    }
    exchange.reply = frame.subarray(REPLY_ID_LENGTH);
    exchange.byteCount += exchange.reply.length;
    this.bufferedBytes += exchange.reply.length;
    // Small requests can have large replies, so admitting requests alone does not bound memory.
    const isBufferFull = this.bufferedBytes - exchange.byteCount >= this.limits.maxBufferedBytes;
    if (exchange.handleResult !== null || isBufferFull) {
      this.endExchange(replyId, exchange);
    }
  }

  private endUnansweredExchanges(connection: DesktopConnection): void {
    for (const [replyId, exchange] of this.exchanges) {
      if (exchange.connection === connection && exchange.handleResult !== null) {
        this.endExchange(replyId, exchange);
      }
    }
  }

  private expireExchange(replyId: string, exchange: Exchange): void {
    this.endExchange(replyId, exchange);
    // A send buffer that does not drain would act as a queue, and grow without limit.
    if (!exchange.isRequestFlushed) {
      exchange.connection.socket.terminate();
    }
  }

  private endExchange(replyId: string, exchange: Exchange): void {
    clearTimeout(exchange.timer);
    this.exchanges.delete(replyId);
    this.bufferedBytes -= exchange.byteCount;
    exchange.connection.exchangeCount--;
    const {handleResult} = exchange;
    if (handleResult !== null) {
      this.scheduleWrite(() => handleResult(getResult(exchange)));
    }
    if (this.exchanges.size === 0) {
      this.resolveDrain?.();
    }
  }
}
