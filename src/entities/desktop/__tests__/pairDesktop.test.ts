import {parsePairingLink, type PairingLink} from '@keychime/protocol';
import {millisecondsInMinute} from 'date-fns/constants';
import {
  pairWithDesktop,
  startPairedApp,
  startTestDesktop,
  startTestPhone,
} from '../../../../test/startPairedApp';
import {callDesktop, pairDesktop, selectDesktops, selectIsConnected, unpairDesktop} from '..';

function parseValidLink(text: string): PairingLink {
  const parsedLink = parsePairingLink(text);
  if (parsedLink.status !== 'valid') {
    throw new Error(`The link has status "${parsedLink.status}"`);
  }
  return parsedLink.link;
}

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
