import {hash} from 'node:crypto';
import {createBackendClient, downloadFile, generateBackendSecret} from '@keychime/protocol';
import {deliverPassMail, writeSampleData} from '../../../dev/desktop/sample-data';
import {startTestBackend} from '../../../test/backend';
import {waitUntil} from '../../../test/backend/waitUntil';
import {START_TIME, startTestDesktop} from './support/startTestDesktop';
import {createTestDirectory, trackResource} from './support/testResources';

const INSTANT_DEVICE_TOKEN = 'a'.repeat(64);
const BACKGROUND_DEVICE_TOKEN = 'b'.repeat(64);

async function startConnectedDesktop(config: object = {}) {
  const backend = trackResource(await startTestBackend({getNow: () => START_TIME}));
  const desktop = await startTestDesktop({config: {...config, backendUrl: backend.url}});
  const activateLicence = async () =>
    desktop.getControl().activateLicence({licenceKey: await backend.issueLicence()});
  return {
    backend,
    desktop,
    activateLicence,
    backendClient: createBackendClient({backendUrl: backend.url, fetch}),
  };
}

it('runs an action that arrives through the relay once the licence is active', async () => {
  const {backend, backendClient, desktop, activateLicence} = await startConnectedDesktop();
  const phone = await desktop.pairPhone();
  const route = {desktopId: phone.link.desktopId, token: await backend.createPhoneToken()};
  await activateLicence();

  await phone.callMethod(
    'runAction',
    {actionName: 'Copy to clipboard', text: 'From away'},
    {sendEnvelope: envelope => backendClient.relayEnvelope({...route, envelope})},
  );

  expect(desktop.effects.writeClipboard.mock.calls).toEqual([['From away']]);
});

it('reports the paid tier after a restart without a new activation', async () => {
  const {desktop, activateLicence} = await startConnectedDesktop();
  const phone = await desktop.pairPhone();
  await activateLicence();

  await desktop.restartDaemon();
  await waitUntil(async () => (await desktop.getControl().getStatus({})).backend?.isConnected);

  expect(await phone.callMethod('getStatus', {})).toMatchObject({hasPaidTier: true});
});

it('rejects the activation of a forged licence key as not valid', async () => {
  const {desktop} = await startConnectedDesktop();

  const activation = desktop.getControl().activateLicence({licenceKey: 'forged'});

  await expect(activation).rejects.toThrow('not valid');
});

it('wakes only the phone in instant mode when a pass arrives', async () => {
  const sampleDirectory = createTestDirectory();
  const sources = await writeSampleData(sampleDirectory, START_TIME);
  const {backend, backendClient, desktop} = await startConnectedDesktop({sources});
  for (const [mode, apnsDeviceToken] of [
    ['background', BACKGROUND_DEVICE_TOKEN],
    ['instant', INSTANT_DEVICE_TOKEN],
  ] as const) {
    const address = generateBackendSecret();
    // The backend would deliver to both, so only the desktop's choice is tested.
    await backendClient.registerWakeAddress(address, {mode: 'instant', apnsDeviceToken});
    await (await desktop.pairPhone()).callMethod('setWakeAddress', {wake: {address, mode}});
  }
  await desktop.getDaemon().waitUntilIndexed();

  await deliverPassMail(sampleDirectory);
  await waitUntil(() => backend.sentPushes.length > 0);

  expect(backend.sentPushes).toMatchObject([{deviceToken: INSTANT_DEVICE_TOKEN}]);
});

it('serves the original bytes of a new pass without a backend', async () => {
  const sampleDirectory = createTestDirectory();
  const sources = await writeSampleData(sampleDirectory, START_TIME);
  const desktop = await startTestDesktop({config: {sources}});
  const phone = await desktop.pairPhone();
  const getLatestPass = async () => (await phone.callMethod('listPasses', {})).passes[0];
  await desktop.getDaemon().waitUntilIndexed();
  await deliverPassMail(sampleDirectory);
  await waitUntil(getLatestPass);
  const pass = await getLatestPass();

  const bytes = await downloadFile(phone, pass?.fileId ?? '');

  expect(hash('sha256', bytes)).toBe(pass?.contentHash);
});
