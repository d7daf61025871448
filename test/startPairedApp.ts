import {parsePairingLink} from '@keychime/protocol';
import {configure} from '@testing-library/react-native';
import type * as DevDesktopModule from '../dev/desktop/startDevDesktop';
import type {AppStore} from '../src/app';
import {pairDesktop} from '../src/entities/desktop';
import {verifyReceipt} from '../src/entities/entitlement';
import {syncTemplates} from '../src/features/sync-templates';
import {createTemporaryDirectory} from './backend/createTemporaryDirectory';
import type * as TestBackendModule from './backend/startTestBackend';
import {trackResources} from './backend/trackResources';
import {waitUntil} from './backend/waitUntil';
import {createTestServices, startTestApp} from './renderApp';

// The daemon and the server are Node programs, so Node's own loader runs them, not Jest's with its
// React Native transform and export conditions.
const requireInNode = process.getBuiltinModule('node:module').createRequire(__filename);
const unregisterLoader = requireInNode('tsx/cjs/api').register();
const {startDevDesktop}: typeof DevDesktopModule = requireInNode('../dev/desktop/startDevDesktop');
const {startTestBackend}: typeof TestBackendModule = requireInNode('./backend/startTestBackend');
afterAll(() => unregisterLoader());

// These tests wait for real sockets, which a busy machine can delay beyond the default second.
configure({asyncUtilTimeout: 15_000});

const trackResource = trackResources();

/** Starts the real daemon on a new port. It is closed after the test. */
export async function startTestDesktop({
  backendUrl,
  dataDirectory = trackResource(createTemporaryDirectory()).directory,
}: {backendUrl?: string; dataDirectory?: string} = {}) {
  return {...trackResource(await startDevDesktop({dataDirectory, backendUrl})), dataDirectory};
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
export async function pairWithDesktop(store: AppStore, desktop: DevDesktopModule.DevDesktop) {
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
  const backend = trackResource(await startTestBackend());
  const desktop = await startTestDesktop({backendUrl: backend.url});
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

/** Takes the phone offline between the desktop's reply and its arrival, once `hasEffect` is true. */
export function loseReplyAfter(
  {transport, services}: PairedApp,
  hasEffect: () => boolean | Promise<boolean>,
) {
  transport.fetch = async (input, init) => {
    const response = await fetch(input, init);
    if (await hasEffect()) {
      transport.fetch = fetch;
      services.network.currentNetwork.setValue('offline');
    }
    return response;
  };
}
