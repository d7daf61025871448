import {once} from 'node:events';
import {generateBackendSecret} from '@keychime/protocol';
import {openSocket} from '../../../../test/backend/testSockets';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {setUpBackend} from '../../__tests__/setUpBackend';
import {DAY_MS, HOUR_MS} from '../../durations';

const address = generateBackendSecret();
const apnsDeviceToken = 'ab'.repeat(32);

it('sends the text frame "wake" to a connection opened without headers', async () => {
  const {url, client} = await setUpBackend();
  const socket = await openSocket(`${url}/wake/${address}/connection`);

  const [[frame, isBinary]] = await Promise.all([
    once(socket, 'message'),
    client.notifyWakeAddress(address),
  ]);

  expect([String(frame), isBinary]).toEqual(['wake', false]);
});

it('answers a connection check with 204 only while it holds the socket', async () => {
  const {url} = await setUpBackend();
  const connectionUrl = `${url}/wake/${address}/connection`;

  expect((await fetch(connectionUrl)).status).toBe(404);
  await openSocket(connectionUrl);
  expect((await fetch(connectionUrl)).status).toBe(204);
});

it('sends an APNs alert for a pass in instant mode', async () => {
  const {client, sentPushes} = await setUpBackend();
  await client.registerWakeAddress(address, {mode: 'instant', apnsDeviceToken});

  await client.notifyWakeAddress(address);

  expect(sentPushes).toEqual([{deviceToken: apnsDeviceToken, kind: 'alert'}]);
});

it('sends nothing for a pass in background mode', async () => {
  const {client, sentPushes} = await setUpBackend();
  await client.registerWakeAddress(address, {mode: 'background', apnsDeviceToken});

  await client.notifyWakeAddress(address);

  expect(sentPushes).toEqual([]);
});

it('sends a silent push one hour after the registration', async () => {
  const {client, clock, sentPushes} = await setUpBackend({limits: {maintenanceIntervalMs: 10}});
  await client.registerWakeAddress(address, {mode: 'background', apnsDeviceToken});

  clock.now += HOUR_MS;
  await waitUntil(() => sentPushes.length > 0);

  expect(sentPushes).toEqual([{deviceToken: apnsDeviceToken, kind: 'background'}]);
});

it('does not find a removed address', async () => {
  const {client} = await setUpBackend();
  await client.registerWakeAddress(address, {mode: 'instant'});

  await client.removeWakeAddress(address);

  await expect(client.notifyWakeAddress(address)).rejects.toMatchObject({code: 'notFound'});
});

it('does not find an address 30 days after its registration', async () => {
  const {client, clock} = await setUpBackend();
  await client.registerWakeAddress(address, {mode: 'instant'});

  clock.now += 30 * DAY_MS;

  await expect(client.notifyWakeAddress(address)).rejects.toMatchObject({code: 'notFound'});
});

it('removes an address whose alert APNs reports as unregistered', async () => {
  const {client} = await setUpBackend({
    integrations: {apns: {sendPush: async () => 'unregistered'}},
  });
  await client.registerWakeAddress(address, {mode: 'instant', apnsDeviceToken});

  await client.notifyWakeAddress(address);

  await expect(client.notifyWakeAddress(address)).rejects.toMatchObject({code: 'notFound'});
});

it('reports notConfigured for an iPhone when APNs is not configured', async () => {
  const {client} = await setUpBackend({integrations: {apns: undefined}});
  await client.registerWakeAddress(address, {mode: 'instant', apnsDeviceToken});

  await expect(client.notifyWakeAddress(address)).rejects.toMatchObject({code: 'notConfigured'});
});

it('refuses a notification that has a body', async () => {
  const {url} = await setUpBackend();

  const response = await fetch(`${url}/wake/${address}`, {method: 'POST', body: 'LHR to BER'});

  expect(response.status).toBe(400);
});

it.each([
  ['a short address', 'abc', apnsDeviceToken],
  ['a device token that is not lower-case hex', address, 'AB'.repeat(32)],
])('refuses a registration with %s', async (_condition, wakeAddress, deviceToken) => {
  const {client} = await setUpBackend();

  await expect(
    client.registerWakeAddress(wakeAddress, {mode: 'instant', apnsDeviceToken: deviceToken}),
  ).rejects.toMatchObject({code: 'invalidRequest'});
});
