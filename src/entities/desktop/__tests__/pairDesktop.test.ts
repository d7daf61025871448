import {millisecondsInMinute} from 'date-fns/constants';
import {
  pairWithDesktop,
  parseValidLink,
  startPairedApp,
  startTestDesktop,
  startTestPhone,
} from '../../../../test/startPairedApp';
import {
  callDesktop,
  pairDesktop,
  selectConnection,
  selectDesktops,
  selectIsConnected,
  unpairDesktop,
} from '..';

it('finds a desktop at a new address through discovery, with no new pairing', async () => {
  const {store, services, desktop, desktopId} = await startPairedApp();
  await desktop.stop();
  const {host, port} = await startTestDesktop({dataDirectory: desktop.dataDirectory});
  services.discovery.advertisedDesktops.setValue([{desktopId, host, port}]);

  const {addresses} = await store.dispatch(callDesktop(desktopId, 'getStatus', {}));

  expect(addresses).toEqual([`${host}:${port}`]);
});

it('has one working pairing after unpairing from a stopped desktop and scanning again', async () => {
  const {store, desktop, desktopId} = await startPairedApp();
  await desktop.stop();
  await store.dispatch(unpairDesktop(desktopId));
  await desktop.start();

  await pairWithDesktop(store, desktop);

  expect(await desktop.listPhones()).toHaveLength(1);
  expect(selectDesktops(store.getState())).toHaveLength(1);
  expect(selectIsConnected(store.getState(), desktopId)).toBe(true);
});

it('pairs with a desktop whose clock is three minutes ahead', async () => {
  const desktop = await startTestDesktop();
  const {store, services} = await startTestPhone(null);
  services.clock.advanceTime(-3 * millisecondsInMinute);

  await pairWithDesktop(store, desktop);

  expect(selectIsConnected(store.getState(), desktop.desktopId)).toBe(true);
});

it('returns used for a link that another phone has sent', async () => {
  const desktop = await startTestDesktop();
  const link = parseValidLink(await desktop.createPairingLink());
  await (await startTestPhone(null)).store.dispatch(pairDesktop(link, 'First'));
  const {store} = await startTestPhone(null);

  expect(await store.dispatch(pairDesktop(link, 'Second'))).toBe('used');
});

it('completes with the same link a pairing that a full storage interrupted', async () => {
  const desktop = await startTestDesktop();
  const link = parseValidLink(await desktop.createPairingLink({autoApprove: true}));
  const {store, services} = await startTestPhone(null);
  await store.dispatch(pairDesktop(link, 'Pixel 10'));
  services.storageCondition.setValue('full');
  await expect(store.dispatch(pairDesktop(link, 'Pixel 10'))).rejects.toThrow('full');
  services.storageCondition.setValue('working');

  expect(await store.dispatch(pairDesktop(link, 'Pixel 10'))).toBe('approved');
});

it('removes the pairing on both sides when the desktop is reachable', async () => {
  const {store, desktop, desktopId} = await startPairedApp();

  expect(await store.dispatch(unpairDesktop(desktopId))).toBe(true);

  expect(await desktop.listPhones()).toHaveLength(0);
  expect(selectDesktops(store.getState())).toEqual([]);
});

describe('phone key pair', () => {
  const SECRET_KEY = 'phoneKeyPair.v1';

  it('reports an earlier pairing as unpaired after a lost key pair is replaced', async () => {
    const {store, services, desktopId} = await startPairedApp();
    await services.secureStorage.removeSecret(SECRET_KEY);

    await pairWithDesktop(store, await startTestDesktop());

    expect(selectConnection(store.getState(), desktopId).status).toBe('unpaired');
  });

  it('pairs after a reinstall that left an unreadable key pair in the keychain', async () => {
    const desktop = await startTestDesktop();
    const {store, services} = await startTestPhone(null);
    await services.secureStorage.setSecret(SECRET_KEY, 'not JSON');

    await pairWithDesktop(store, desktop);

    expect(selectIsConnected(store.getState(), desktop.desktopId)).toBe(true);
  });

  it('keeps the key pair of an existing pairing when one keychain read fails', async () => {
    const {store, services} = await startPairedApp();
    const link = parseValidLink(await (await startTestDesktop()).createPairingLink());
    const expectedSecret = await services.secureStorage.getSecret(SECRET_KEY);
    jest.spyOn(services.secureStorage, 'getSecret').mockRejectedValueOnce(new Error('Locked'));

    await expect(store.dispatch(pairDesktop(link, 'Pixel 10'))).rejects.toThrow('Locked');

    expect(await services.secureStorage.getSecret(SECRET_KEY)).toBe(expectedSecret);
  });
});
