import {parsePairingLink} from '@keychime/protocol';
import {startDevHosts, type DesktopControls} from '../dev/server/startDevHosts';
import type {AppStore} from '../src/app';
import {pairDesktop} from '../src/entities/desktop';
import {verifyReceipt} from '../src/entities/entitlement';
import {syncTemplates} from '../src/features/sync-templates';
import {createTemporaryDirectory} from './backend/createTemporaryDirectory';
import {trackResources} from './backend/trackResources';
import {waitUntil} from './backend/waitUntil';
import {createTestServices, startTestApp} from './renderApp';

const trackResource = trackResources();

/** Starts the real server and daemon, which are closed after the test. */
export async function startTestHosts() {
  const {directory} = trackResource(createTemporaryDirectory());
  const {backend, desktop} = trackResource(await startDevHosts({desktopDataDirectory: directory}));
  if (!desktop) {
    throw new Error('startDevHosts started no desktop');
  }
  return {backend, desktop};
}

/** Starts a phone on the real clock. Replace `transport.fetch` to delay or lose its requests. */
export async function startTestPhone(backendUrl: string | null) {
  const transport = {fetch};
  const services = createTestServices({
    getSystemTime: () => Date.now(),
    http: {backendUrl, fetch: (input, init) => transport.fetch(input, init)},
  });
  trackResource({close: () => services.network.currentNetwork.setValue('offline')});
  return {...(await startTestApp(services)), transport};
}

/** Pairs and waits for the first sync. */
export async function pairWithDesktop(store: AppStore, desktop: DesktopControls) {
  const parsedLink = parsePairingLink(await desktop.createPairingLink({autoApprove: true}));
  await waitUntil(
    async () =>
      parsedLink.status === 'valid' &&
      (await store.dispatch(pairDesktop(parsedLink.link, 'Pixel 10'))) === 'approved',
  );
  await store.dispatch(syncTemplates());
}

/** Returns a phone at home, on the free tier, that is paired with "Studio iMac". */
export async function startPairedApp() {
  const {backend, desktop} = await startTestHosts();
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
