import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {delayReply} from '../../../../test/networkFaults';
import {startTestApp} from '../../../../test/renderApp';
import {
  pairWithDesktop,
  startPairedApp,
  startRelayedApp,
  startTestDesktop,
  startTestPhone,
  waitForConnectionStatus,
  type PairedApp,
} from '../../../../test/startPairedApp';
import {callDesktop, probeDesktop, selectConnection, selectDesktop} from '..';

type Caller = Pick<PairedApp, 'store' | 'desktopId'>;

const EMPTY_PAGE = {results: [], nextCursor: null};

const searchDesktop = ({store, desktopId}: Caller) =>
  store.dispatch(callDesktop(desktopId, 'searchDesktop', {query: 'lisbon'}));
const getStatus = ({store, desktopId}: Caller) =>
  selectConnection(store.getState(), desktopId).status;

describe('on the free tier', () => {
  it.each([
    ['cellular', 'phoneUnpaid'],
    ['offline', 'offline'],
  ] as const)('on network %s rejects with %s and sends nothing', async (networkName, reason) => {
    const app = await startPairedApp();
    app.services.network.currentNetwork.setValue(networkName);
    await app.store.dispatch(probeDesktop(app.desktopId));
    app.services.http.attemptedRequests.length = 0;

    await expect(searchDesktop(app)).rejects.toMatchObject({reason, wasRequestSent: false});

    expect(app.services.http.attemptedRequests).toEqual([]);
  });

  it('rejects with phoneUnpaid on another Wi-Fi network', async () => {
    const app = await startPairedApp();
    app.services.network.currentNetwork.setValue('otherWifi');

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'phoneUnpaid'});
  });

  it('rejects with unreachable at home while the desktop is stopped', async () => {
    const app = await startPairedApp();
    await app.desktop.stop();

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'unreachable'});
  });

  it('rejects with noBackend away from home in a build without a backend', async () => {
    const desktop = await startTestDesktop();
    const {store, services} = await startTestPhone(null);
    await pairWithDesktop(store, desktop);
    services.network.currentNetwork.setValue('cellular');

    await expect(searchDesktop({store, ...desktop})).rejects.toMatchObject({reason: 'noBackend'});
  });

  it('reports localNetworkDenied without the permission', async () => {
    const app = await startPairedApp();
    app.services.permissions.setStatus('localNetwork', 'denied');

    await app.store.dispatch(probeDesktop(app.desktopId));

    expect(getStatus(app)).toBe('localNetworkDenied');
  });

  it('uses the newer probe if the phone arrives home while a probe is failing', async () => {
    const app = await startPairedApp();
    app.transport.fetch = async () => {
      app.transport.fetch = fetch;
      app.services.network.currentNetwork.setValue('homeWifi');
      throw new TypeError('Network request failed');
    };
    app.store.dispatch(probeDesktop(app.desktopId));

    expect(await searchDesktop(app)).toEqual(EMPTY_PAGE);
  });

  it('does not send a request after a suspension of an hour during its probe', async () => {
    const app = await startPairedApp();
    const delayedReply = delayReply(app);
    app.store.dispatch(probeDesktop(app.desktopId));
    const search = searchDesktop(app);
    const releaseReply = await delayedReply;

    app.services.clock.advanceTime(millisecondsInHour);
    releaseReply();

    await expect(search).rejects.toMatchObject({reason: 'unreachable', wasRequestSent: false});
  });

  it('succeeds with a clock that is an hour behind the desktop', async () => {
    const app = await startPairedApp();
    app.services.clock.advanceTime(-millisecondsInHour);

    expect(await searchDesktop(app)).toEqual(EMPTY_PAGE);
  });
});

describe('pairing state', () => {
  it('stores a sealed unpaired reply across a restart', async () => {
    const app = await startPairedApp();
    await app.desktop.removePhone();

    await app.store.dispatch(probeDesktop(app.desktopId));

    const {store} = await startTestApp(app.services);
    expect(selectDesktop(store.getState(), app.desktopId)?.isRevoked).toBe(true);
  });

  it.each([401, 410, 200])(
    'is unchanged by an unsealed reply with HTTP status %d',
    async status => {
      const app = await startPairedApp();
      app.transport.fetch = async () => new Response('{"error":{"code":"unpaired"}}', {status});

      await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'unreachable'});

      expect(selectDesktop(app.store.getState(), app.desktopId)?.isRevoked).toBe(false);
    },
  );
});

describe('on the paid tier', () => {
  it('rejects with desktopUnpaid away from a desktop without a licence', async () => {
    const app = await startPairedApp();
    await app.subscribePhone();
    app.services.network.currentNetwork.setValue('cellular');
    await waitForConnectionStatus(app, 'desktopUnpaid');

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'desktopUnpaid'});
  });

  it('sends no plaintext query through the relay', async () => {
    const app = await startRelayedApp({hasSampleData: true});

    const {results} = await searchDesktop(app);

    const bodies = await Promise.all(
      app.services.http.attemptedRequests.map(({init}) => new Response(init?.body).text()),
    );
    expect(results).toHaveLength(5);
    expect(bodies.join()).not.toContain('lisbon');
  });

  it('finishes through the relay a request that started at home', async () => {
    const app = await startRelayedApp();
    const {currentNetwork} = app.services.network;
    currentNetwork.setValue('homeWifi');
    await app.store.dispatch(probeDesktop(app.desktopId));
    app.transport.fetch = (input, init) => {
      app.transport.fetch = fetch;
      currentNetwork.setValue('cellular');
      return fetch(input, init);
    };

    expect(await searchDesktop(app)).toEqual(EMPTY_PAGE);
  });

  it('verifies the receipt and retries after a 402 for the phone', async () => {
    const app = await startRelayedApp();
    app.transport.fetch = async (input, init) => {
      if (String(input).endsWith('/entitlements/verify')) {
        app.transport.fetch = fetch;
        return fetch(input, init);
      }
      return Response.json({code: 'phoneUnpaid', message: ''}, {status: 402});
    };

    expect(await searchDesktop(app)).toEqual(EMPTY_PAGE);
  });

  it('rejects with phoneUnpaid if the 402 persists after verification', async () => {
    const app = await startRelayedApp();
    app.transport.fetch = async (input, init) =>
      String(input).includes('/relay/')
        ? Response.json({code: 'phoneUnpaid', message: ''}, {status: 402})
        : fetch(input, init);

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'phoneUnpaid'});
  });

  it('rejects with phoneUnpaid after the entitlement has expired', async () => {
    const app = await startRelayedApp();
    app.services.clock.advanceTime(31 * millisecondsInDay);

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'phoneUnpaid'});
  });

  it('rejects with unreachable while the desktop is stopped', async () => {
    const app = await startRelayedApp();
    await app.desktop.stop();

    await expect(searchDesktop(app)).rejects.toMatchObject({reason: 'unreachable'});
  });
});

describe('with a relay that never replies', () => {
  /** Resolves to the abort signal of the next inbox request, which ends only when it is aborted. */
  function stallInbox({transport}: PairedApp) {
    return new Promise<RequestInit['signal']>(resolveWithSignal => {
      transport.fetch = async (input, init) =>
        String(input).endsWith('/inbox')
          ? new Promise((_resolve, reject) => {
              init?.signal?.addEventListener('abort', reject);
              resolveWithSignal(init?.signal);
            })
          : new Response(null, {status: 202});
    });
  }

  afterEach(() => {
    jest.useRealTimers();
  });

  it('rejects with unreachable after exactly ten seconds', async () => {
    const app = await startRelayedApp();
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
    const inboxRequest = stallInbox(app);
    const search = searchDesktop(app);
    const signal = await inboxRequest;
    jest.advanceTimersByTime(9999);
    expect(signal?.aborted).toBe(false);

    jest.advanceTimersByTime(1);

    await expect(search).rejects.toMatchObject({reason: 'unreachable'});
    expect(getStatus(app)).toBe('unreachable');
  });
});
