import {deriveDesktopId, DESKTOP_VERSION, type DesktopStatus} from '@keychime/protocol';
import {createActions} from './actions/createActions';
import {connectBackend, type BackendConnection} from './backend';
import type {Config} from './config/configSchema';
import {isDaemonRunning} from './control/controlClient';
import type {DaemonControl} from './control/controlCommands';
import {createDaemonControl} from './control/createDaemonControl';
import {startControlServer} from './control/startControlServer';
import {getErrorMessage, UserError} from './errors';
import {createEnvelopeHandler} from './link/createEnvelopeHandler';
import {createMethodHandlers} from './link/createMethodHandlers';
import {createRequestHandler} from './link/createRequestHandler';
import {startLinkServer} from './link/startLinkServer';
import {trackEnvelopes} from './link/trackEnvelopes';
import {openPassStore} from './passes';
import {openSearchService, type IndexStatus} from './search';
import {openState} from './state/openState';
import {getListenAddresses} from './system/getListenAddresses';
import type {AdvertiseService, SystemEffects} from './system/SystemEffects';

export type DaemonOptions = {
  dataDirectory: string;
  /** The output of `configSchema`, which includes the listen host and port. */
  config: Config;
  effects: SystemEffects;
  /** Returns epoch milliseconds. */
  getNow(): number;
  logMessage(message: string): void;
  advertiseService?: AdvertiseService;
  onIndexStatusChange?(status: IndexStatus): void;
  onActionRun?(actionName: string, text: string): void;
  /** Called while a phone waits for the approval of the offer with `secret`. */
  onPairingRequest?(secret: string): Promise<void>;
};

export type Daemon = {
  desktopId: string;
  port: number;
  control: DaemonControl;
  waitUntilIndexed(): Promise<void>;
  close(): Promise<void>;
};

/** Starts each service and appends the function that stops it to `cleanups`. */
async function startServices(options: DaemonOptions, cleanups: (() => unknown)[]) {
  const {dataDirectory, config, effects, getNow, logMessage} = options;
  let backend: BackendConnection | undefined;
  let port = config.network.port;

  const state = await openState(dataDirectory, getNow);
  cleanups.push(state.close);
  const {desktopSecret, licenceKey} = state.identity;
  const desktopId = deriveDesktopId(desktopSecret);

  const passes = openPassStore(dataDirectory);
  cleanups.push(() => passes.close());
  const search = openSearchService({
    dataDirectory,
    sources: config.sources,
    onStatusChange: options.onIndexStatusChange,
    onFileSkipped: file => logMessage(`Skipped ${file.path}: ${file.reason}`),
    onError: error => logMessage(`Indexing failed: ${getErrorMessage(error)}`),
    onNewPass: wakeInstantPhones,
  });
  cleanups.push(() => search.close());

  const actions = createActions(config, effects);
  const handlers = createMethodHandlers({...options, state, search, passes, actions, getStatus});
  const handleRequest = createRequestHandler({state, handlers, getNow, logMessage});
  const {handleEnvelope, waitUntilIdle} = trackEnvelopes(
    createEnvelopeHandler({...options, state, handleRequest, getStatus}),
  );
  // Cleanups run in reverse: the transports close, pending requests settle, the databases close.
  cleanups.push(waitUntilIdle);

  const linkServer = await startLinkServer(config.network, handleEnvelope);
  cleanups.push(linkServer.close);
  port = linkServer.port;

  if (config.backendUrl) {
    const {backendUrl} = config;
    backend = connectBackend({backendUrl, desktopSecret, licenceKey, handleEnvelope, getNow});
    cleanups.push(backend.close);
  }
  if (config.network.advertise && options.advertiseService) {
    const logError = (error: unknown) => logMessage(`mDNS failed: ${getErrorMessage(error)}`);
    cleanups.push(options.advertiseService({desktopId, port}, logError));
  }

  const control = createDaemonControl({desktopId, state, search, backend, getStatus});
  cleanups.push((await startControlServer(dataDirectory, control)).close);

  function getStatus(): DesktopStatus {
    const {isIndexing, processedFileCount, totalFileCount} = search.getStatus();
    return {
      name: config.name,
      version: DESKTOP_VERSION,
      actions: [...actions.keys()],
      sourceKinds: search.getSourceKinds(),
      indexing: isIndexing ? {processedFileCount, totalFileCount} : null,
      addresses: getListenAddresses(config.network.host, port),
      hasPaidTier: backend?.getStatus().licence.state === 'active',
    };
  }

  function wakeInstantPhones(): void {
    for (const {name, wake} of state.phones.listPairedPhones()) {
      if (wake?.mode === 'instant') {
        void backend?.notifyWakeAddress(wake.address, error => {
          logMessage(`Could not tell ${name} about a pass: ${getErrorMessage(error)}`);
        });
      }
    }
  }

  return {desktopId, port, control, waitUntilIndexed: () => search.waitUntilIdle()};
}

/** Resolves once the daemon listens. Indexing continues in the background. */
export async function startDaemon(options: DaemonOptions): Promise<Daemon> {
  if (await isDaemonRunning(options.dataDirectory)) {
    throw new UserError('The companion is already running.');
  }

  const cleanups: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const runCleanup of cleanups.splice(0).reverse()) {
      await runCleanup();
    }
  }

  try {
    return {...(await startServices(options, cleanups)), close};
  } catch (error) {
    await close();
    throw error;
  }
}
