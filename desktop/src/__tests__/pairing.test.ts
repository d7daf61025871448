import {
  createDirectTransport,
  DESKTOP_VERSION,
  generateBackendSecret,
  generateKeyPair,
  probeAddresses,
  requestPairing,
} from '@keychime/protocol';
import {MINUTE_MS, startTestDesktop} from './support/startTestDesktop';

async function createPhone() {
  return {publicKey: (await generateKeyPair()).publicKey, name: 'Sam’s Pixel'};
}

async function startPairing() {
  const desktop = await startTestDesktop();
  const link = await desktop.createPairingLink();
  const phone = await createPhone();
  const sendRequest = (sender = phone) => requestPairing(link, sender, desktop.sendEnvelope);
  return {desktop, control: desktop.getControl(), link, sendRequest};
}

it('answers pending and pairs no phone before the approval', async () => {
  const {control, sendRequest} = await startPairing();

  expect(await sendRequest()).toEqual({status: 'pending'});
  expect(await control.listPhones({})).toEqual([]);
});

it('answers approved with the version and actions after the approval', async () => {
  const {control, link, sendRequest} = await startPairing();
  await sendRequest();

  await control.approvePairingOffer(link);

  expect(await sendRequest()).toMatchObject({
    status: 'approved',
    desktop: {version: DESKTOP_VERSION, actions: ['Copy to clipboard', 'Append to a note']},
  });
});

it('answers refused after a refusal', async () => {
  const {control, link, sendRequest} = await startPairing();
  await sendRequest();

  await control.closePairingOffer(link);

  expect(await sendRequest()).toEqual({status: 'refused'});
});

it('answers expired to a secret first used after five minutes', async () => {
  const {desktop, sendRequest} = await startPairing();

  desktop.clock.now += 5 * MINUTE_MS + 1;

  expect(await sendRequest()).toEqual({status: 'expired'});
});

it('answers approved when the approval comes ten minutes after the scan', async () => {
  const {desktop, control, link, sendRequest} = await startPairing();
  await sendRequest();
  desktop.clock.now += 10 * MINUTE_MS;

  await control.approvePairingOffer(link);

  expect(await sendRequest()).toMatchObject({status: 'approved'});
});

it('answers used to a second phone key', async () => {
  const {sendRequest} = await startPairing();
  await sendRequest();

  expect(await sendRequest(await createPhone())).toEqual({status: 'used'});
});

it('answers used when a removed phone repeats its approved request', async () => {
  const {desktop, control, link, sendRequest} = await startPairing();
  await sendRequest();
  await control.approvePairingOffer(link);
  await desktop.removeAllPhones();

  expect(await sendRequest()).toEqual({status: 'used'});
  expect(await control.listPhones({})).toEqual([]);
});

it('rejects a secret that the desktop did not issue', async () => {
  const {desktop, link} = await startPairing();
  const foreignLink = {...link, secret: generateBackendSecret()};

  const reply = requestPairing(foreignLink, await createPhone(), desktop.sendEnvelope);

  await expect(reply).rejects.toMatchObject({code: 'rejected'});
});

it('answers a phone that the desktop removed with a sealed unpaired error after a restart', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  await desktop.removeAllPhones();

  await desktop.restartDaemon();

  await expect(phone.callMethod('getStatus', {})).rejects.toMatchObject({code: 'unpaired'});
});

it('removes only the calling phone on removePairing', async () => {
  const desktop = await startTestDesktop();
  await desktop.pairPhone({name: 'iPhone'});
  const phone = await desktop.pairPhone({name: 'Pixel'});

  await phone.callMethod('removePairing', {});

  expect(await desktop.getControl().listPhones({})).toMatchObject([{name: 'iPhone'}]);
});

it('finds a desktop at a new address without a new pairing', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  await desktop.restartDaemon();

  const probe = await probeAddresses([...phone.link.addresses, desktop.getAddress()], address =>
    phone.callMethod('getStatus', {}, {sendEnvelope: createDirectTransport({fetch, address})}),
  );

  expect(probe).toMatchObject({
    address: desktop.getAddress(),
    result: {addresses: [desktop.getAddress()]},
  });
});

it('keeps one working pairing when a phone that unpaired offline scans again', async () => {
  const desktop = await startTestDesktop();
  const {keyPair} = await desktop.pairPhone({name: 'Old name'});

  const phone = await desktop.pairPhone({keyPair, name: 'New name'});

  expect(await desktop.getControl().listPhones({})).toMatchObject([{name: 'New name'}]);
  expect(await phone.callMethod('getStatus', {})).toMatchObject({name: 'Test desktop'});
});

it.each([3, 90, -90])('pairs and serves with the desktop clock %d minutes ahead', async minutes => {
  const desktop = await startTestDesktop();

  const phone = await desktop.pairPhone({clockOffsetMs: -minutes * MINUTE_MS});

  expect(await phone.callMethod('getStatus', {})).toMatchObject({name: 'Test desktop'});
});
