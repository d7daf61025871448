import {backendUrlSchema, createBackendClient, deriveDesktopId} from '@keychime/protocol';
import type {EnvelopeHandler} from '../link/EnvelopeHandler';
import {createWakeNotifier} from './createWakeNotifier';
import {DesktopLicence, type LicenceStatus} from './DesktopLicence';
import {RelayConnection} from './RelayConnection';

const DEFAULT_CHECK_INTERVAL_MS = 15_000;

type BackendStatus = {isConnected: boolean; licence: LicenceStatus};

type BackendOptions = {
  backendUrl: string;
  /** From `generateBackendSecret`. `deriveDesktopId` gives its `desktopId`. */
  desktopSecret: string;
  licenceKey: string | null;
  handleEnvelope: EnvelopeHandler;
  /** How often to check that the public route still reaches this desktop's socket. */
  checkIntervalMs?: number;
  getNow?: () => number;
};

export type BackendConnection = {
  getStatus(): BackendStatus;
  /**
   * Verifies `licenceKey` and reconnects with its token; the caller then stores the key. Rejects
   * with a `BackendError` and keeps the previous key if it is invalid, expired or not verifiable.
   */
  activateLicence(licenceKey: string): Promise<BackendStatus>;
  /**
   * Notifies the phone at `wakeAddress` that a pass arrived, and resolves after the first attempt.
   * A transient failure is retried; `onError` receives a failure that is not.
   */
  notifyWakeAddress(wakeAddress: string, onError: (error: unknown) => void): Promise<void>;
  close(): void;
};

/** Connects to the relay in the background and reconnects until `close` is called. */
export function connectBackend(options: BackendOptions): BackendConnection {
  const {desktopSecret, licenceKey, handleEnvelope, getNow = Date.now} = options;
  const backendUrl = backendUrlSchema.parse(options.backendUrl);
  const client = createBackendClient({backendUrl, fetch});
  const licence = new DesktopLicence(client, deriveDesktopId(desktopSecret), licenceKey, getNow);
  const wakeNotifier = createWakeNotifier(client);
  const relay = new RelayConnection({
    backendUrl,
    desktopSecret,
    client,
    licence,
    handleEnvelope,
    checkIntervalMs: options.checkIntervalMs ?? DEFAULT_CHECK_INTERVAL_MS,
  });

  function getStatus(): BackendStatus {
    return {isConnected: relay.isOpen(), licence: licence.getStatus()};
  }

  void relay.connect();

  return {
    getStatus,
    async activateLicence(newLicenceKey) {
      await licence.activateKey(newLicenceKey);
      await relay.replaceSocket();
      return getStatus();
    },
    notifyWakeAddress: wakeNotifier.notifyAddress,
    close() {
      wakeNotifier.close();
      relay.close();
    },
  };
}
