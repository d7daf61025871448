import {LINK_PATH, parsePairingLink, type PairingLink} from '@keychime/protocol';
import {cleanup} from '@testing-library/react-native';
import type {DevDesktop} from '../dev/desktop/startDevDesktop';
import {runBackgroundTask, type AppStore} from '../src/app';
import {pairDesktop, probeDesktop, selectConnection} from '../src/entities/desktop';
import {verifyReceipt} from '../src/entities/entitlement';
import {createTemporaryDirectory} from './backend/createTemporaryDirectory';
import {trackResources} from './backend/trackResources';
import {waitUntil} from './backend/waitUntil';
import {startDevDesktop, startTestBackend} from './nodePrograms';
import {createTestServices, startTestApp} from './renderApp';

const trackResource = trackResources();

type DesktopOptions = {backendUrl?: string; dataDirectory?: string; hasSampleData?: boolean};

/** Starts the real daemon on a new port, by default without sources. It is closed after the test. */
export async function startTestDesktop({
  dataDirectory = trackResource(createTemporaryDirectory()).directory,
  hasSampleData = false,
  backendUrl,
}: DesktopOptions = {}) {
  const desktop = await startDevDesktop({dataDirectory, backendUrl, hasSampleData});
  return {...trackResource(desktop), dataDirectory};
}

/** Starts a phone on the real clock. Replace `transport.fetch` to delay or lose its requests. */
export async function startTestPhone(backendUrl: string | null) {
  const transport = {fetch};
  // A busy machine can exceed the one-second probe timeout, so direct requests are never aborted.
  const sendRequest = (input: RequestInfo | URL, init?: RequestInit) =>
    transport.fetch(input, String(input).endsWith(LINK_PATH) ? {...init, signal: undefined} : init);
  const services = createTestServices({
    getSystemTime: () => Date.now(),
    http: {backendUrl, fetch: sendRequest},
  });
  trackResource({
    async close() {
      // Unmounting comes first, because going offline updates the store outside `act`.
      await cleanup();
      services.network.currentNetwork.setValue('offline');
    },
  });
  return {...(await startTestApp(services)), transport};
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

export function parseValidLink(text: string): PairingLink {
  const parsedLink = parsePairingLink(text);
  if (parsedLink.status !== 'valid') {
    throw new Error(`Cannot parse the pairing link: status "${parsedLink.status}"`);
  }
  return parsedLink.link;
}

/** Pairs, and waits for the sync, the pass check and the wake registration that follow. */
export async function pairWithDesktop(store: AppStore, desktop: DevDesktop) {
  const link = parseValidLink(await desktop.createPairingLink({autoApprove: true}));
  await waitUntil(async () => (await store.dispatch(pairDesktop(link, 'Pixel 10'))) === 'approved');
  await store.dispatch(runBackgroundTask());
}

/** Returns a phone at home, on the free tier, that is paired with "Studio iMac". */
export async function startPairedApp(options?: Pick<DesktopOptions, 'hasSampleData'>) {
  const backend = trackResource(await startTestBackend());
  const desktop = await startTestDesktop({...options, backendUrl: backend.url});
  const phone = await startTestPhone(backend.url);
  await pairWithDesktop(phone.store, desktop);
  return {
    ...phone,
    backend,
    desktop,
    desktopId: desktop.desktopId,
    async subscribePhone() {
      const result = await phone.services.billing.purchase('month');
      if (result.status === 'purchased') {
        await phone.store.dispatch(verifyReceipt(result.receipt));
      }
    },
  };
}

export type PairedApp = Awaited<ReturnType<typeof startPairedApp>>;

/** Returns a phone on cellular data that reaches its desktop through the relay. */
export async function startRelayedApp(options?: Pick<DesktopOptions, 'hasSampleData'>) {
  const app = await startPairedApp(options);
  await app.subscribePhone();
  await app.desktop.activateLicence(await app.backend.issueLicence());
  app.services.network.currentNetwork.setValue('cellular');
  await waitForConnectionStatus(app, 'relay');
  await app.store.dispatch(runBackgroundTask());
  return app;
}

/** Repeats the probe, because the daemon connects to the relay asynchronously. */
export function waitForConnectionStatus({store, desktopId}: PairedApp, expectedStatus: string) {
  return waitUntil(async () => {
    await store.dispatch(probeDesktop(desktopId));
    return selectConnection(store.getState(), desktopId).status === expectedStatus;
  });
}
