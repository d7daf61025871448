import {type BackendClient, type BackendError, generateBackendSecret} from '@keychime/protocol';
import {WebSocket} from 'ws';
import type {EnvelopeHandler} from '../link/EnvelopeHandler';
import type {DesktopLicence} from './DesktopLicence';
import {getReconnectDelay} from './getReconnectDelay';
import {isSocketResponsive, openRelaySocket} from './openRelaySocket';

type RelayConnectionOptions = {
  backendUrl: string;
  desktopSecret: string;
  client: BackendClient;
  licence: DesktopLicence;
  checkIntervalMs: number;
  handleEnvelope: EnvelopeHandler;
};

/** Keeps one relay WebSocket open, with a current token, on the instance that phones reach. */
export class RelayConnection {
  private socket: WebSocket | null = null;
  /** The next connection check while a socket is open, and otherwise the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly options: RelayConnectionOptions) {}

  isOpen(): boolean {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  async connect(): Promise<void> {
    await this.options.licence.renewToken();
    if (this.socket === null) {
      await this.replaceSocket();
    }
  }

  /** Opens a socket with the current token. Resolves when the attempt has succeeded or failed. */
  async replaceSocket(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.discardSocket();
    const connectionId = generateBackendSecret();
    const token = this.options.licence.getToken();
    const socket = openRelaySocket({...this.options, connectionId, token});
    this.socket = socket;
    socket.on('open', () => this.scheduleCheck(socket, connectionId));
    socket.on('close', () => {
      if (socket === this.socket) {
        this.scheduleReconnect();
      }
    });
    await new Promise(resolve => socket.once('open', resolve).once('close', resolve));
  }

  close(): void {
    this.isClosed = true;
    this.discardSocket();
  }

  private discardSocket(): void {
    clearTimeout(this.timer);
    this.socket?.terminate();
    this.socket = null;
  }

  private scheduleReconnect(): void {
    this.discardSocket();
    const delayMs = getReconnectDelay(this.failureCount++, Math.random());
    this.timer = setTimeout(() => this.connect(), delayMs);
  }

  private scheduleCheck(socket: WebSocket, connectionId: string): void {
    this.timer = setTimeout(async () => {
      const isUsable =
        (await isSocketResponsive(socket)) && (await this.checkConnection(connectionId));
      if (socket !== this.socket) {
        return;
      }
      if (isUsable) {
        // Reset here, not on `open`, so that a socket that closes at once still backs off.
        this.failureCount = 0;
        this.scheduleCheck(socket, connectionId);
      } else {
        this.scheduleReconnect();
      }
    }, this.options.checkIntervalMs);
  }

  /** Returns false if the public route does not reach `connectionId` or its token is outdated. */
  private async checkConnection(connectionId: string): Promise<boolean> {
    const {client, desktopSecret, licence} = this.options;
    const errorCode = await client.checkRelayConnection(desktopSecret, connectionId).then(
      () => null,
      (error: BackendError) => error.code,
    );
    if (errorCode !== 'desktopUnpaid') {
      return errorCode === null || errorCode === 'rateLimited';
    }
    const presentedToken = licence.getToken();
    if (presentedToken !== null || licence.getStatus().state === 'unverified') {
      await licence.renewToken();
    }
    return licence.getToken() === presentedToken;
  }
}
