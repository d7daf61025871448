import {createBackendClient, deriveDesktopId, generateBackendSecret} from '@keychime/protocol';
import {
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from '../../../../test/backend';
import {trackResources} from '../../../../test/backend/trackResources';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {connectBackend} from '..';

const closeAfterTest = trackResources();
const REQUEST = new Uint8Array([1, 2, 3]);
const RESPONSE = new Uint8Array([3, 2, 1]);

async function startBackend(options?: TestBackendOptions) {
  return closeAfterTest(await startTestBackend(options));
}

async function connectDesktop(
  backend: TestBackend,
  options: Partial<Parameters<typeof connectBackend>[0]> = {},
) {
  const desktopSecret = generateBackendSecret();
  const connection = closeAfterTest(
    connectBackend({
      backendUrl: backend.url,
      desktopSecret,
      licenceKey: await backend.issueLicence(),
      handleEnvelope: async envelope => envelope.reverse(),
      checkIntervalMs: 50,
      ...options,
    }),
  );
  await waitUntil(() => connection.getStatus().isConnected);

  async function relayRequest(currentBackend = backend) {
    return createBackendClient({backendUrl: backend.url, fetch}).relayEnvelope({
      desktopId: deriveDesktopId(desktopSecret),
      token: await currentBackend.createPhoneToken(),
      envelope: REQUEST,
    });
  }

  return {connection, relayRequest};
}

it('answers a relayed request with the result of handleEnvelope', async () => {
  const {relayRequest} = await connectDesktop(await startBackend());

  expect(await relayRequest()).toEqual(RESPONSE);
});

it.each([
  ['returns null', async () => null],
  ['throws', () => Promise.reject(new Error('Cannot open the envelope'))],
])(
  'reports envelopeRejected to the phone when handleEnvelope %s',
  async (_condition, handleEnvelope) => {
    const {relayRequest} = await connectDesktop(await startBackend(), {handleEnvelope});

    await expect(relayRequest()).rejects.toMatchObject({code: 'envelopeRejected'});
  },
);

it.each([
  [null, 'none'],
  ['not a key', 'invalid'],
])('connects on the free tier with the licence key %j', async (licenceKey, state) => {
  const {connection} = await connectDesktop(await startBackend(), {licenceKey});

  expect(connection.getStatus()).toEqual({isConnected: true, licence: {state}});
});

it('receives requests as soon as activateLicence resolves', async () => {
  const backend = await startBackend();
  const {connection, relayRequest} = await connectDesktop(backend, {licenceKey: null});

  const status = await connection.activateLicence(await backend.issueLicence({period: 'month'}));

  expect(status).toMatchObject({licence: {state: 'active', period: 'month'}});
  expect(await relayRequest()).toEqual(RESPONSE);
});

it('keeps the active licence when an expired key is activated', async () => {
  const backend = await startBackend();
  const {connection} = await connectDesktop(backend);

  await expect(
    connection.activateLicence(await backend.issueLicence({expiresAt: 1})),
  ).rejects.toThrow('expired');

  expect(connection.getStatus().licence.state).toBe('active');
});

it.each([
  [4999, 'active'],
  [5000, 'expired'],
])(
  'reports at %d a licence that expires at 5000 as %s without the backend',
  async (checkTime, state) => {
    let now = 1000;
    const getNow = () => now;
    const backend = await startBackend({getNow});
    const licenceKey = await backend.issueLicence({expiresAt: 5000});
    const {connection} = await connectDesktop(backend, {licenceKey, getNow});

    await backend.close();
    await waitUntil(() => !connection.getStatus().isConnected);
    now = checkTime;

    expect(connection.getStatus().licence.state).toBe(state);
  },
);

it('reconnects with a new token after a restart with another token secret', async () => {
  const backend = await startBackend();
  const {relayRequest} = await connectDesktop(backend);

  await backend.close();
  const restartedBackend = await startBackend({port: backend.port});
  await waitUntil(() => relayRequest(restartedBackend));

  expect(await relayRequest(restartedBackend)).toEqual(RESPONSE);
});

it('verifies again while connected when the first verification failed', async () => {
  const verifyLicence = jest
    .fn()
    .mockRejectedValueOnce(new Error('Unavailable'))
    .mockResolvedValue({period: 'year', expiresAt: Date.parse('2100-01-01T00:00Z')});
  const {connection, relayRequest} = await connectDesktop(
    await startBackend({integrations: {licences: {verifyLicence}}}),
  );

  await waitUntil(relayRequest);

  expect(connection.getStatus().licence.state).toBe('active');
});

it('notifies a registered wake address', async () => {
  const backend = await startBackend();
  const {connection} = await connectDesktop(backend);
  const address = generateBackendSecret();
  await createBackendClient({backendUrl: backend.url, fetch}).registerWakeAddress(address, {
    mode: 'instant',
    apnsDeviceToken: 'ab'.repeat(32),
  });

  await connection.notifyWakeAddress(address, jest.fn());

  expect(backend.sentPushes).toMatchObject([{kind: 'alert'}]);
});
