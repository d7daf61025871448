import {once} from 'node:events';
import {generateBackendSecret} from '@keychime/protocol';
import type {ClientOptions} from 'ws';
import {openSocket} from '../../../../test/backend/testSockets';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {setUpBackend} from '../../__tests__/setUpBackend';

function openWakeSocket(url: string, options?: ClientOptions) {
  return openSocket(`${url}/wake/${generateBackendSecret()}/connection`, options);
}

async function getHealthStatus(url: string, forwardedAddress: string): Promise<number> {
  return (await fetch(`${url}/health`, {headers: {'x-forwarded-for': forwardedAddress}})).status;
}

it('refuses a request over requestsPerMinute', async () => {
  const {client} = await setUpBackend({limits: {requestsPerMinute: 1}});
  await client.getWeather('Berlin');

  await expect(client.getWeather('Berlin')).rejects.toMatchObject({code: 'rateLimited'});
});

it('counts clients separately behind a trusted proxy', async () => {
  const {url} = await setUpBackend({limits: {requestsPerMinute: 1}, trustedProxies: '127.0.0.1'});
  await getHealthStatus(url, '127.0.0.2');

  expect(await getHealthStatus(url, '127.0.0.3')).toBe(200);
  expect(await getHealthStatus(url, '127.0.0.2')).toBe(429);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const {url} = await setUpBackend({limits: {requestsPerMinute: 1}});
  await getHealthStatus(url, '127.0.0.2');

  expect(await getHealthStatus(url, '127.0.0.3')).toBe(429);
});

it.each([
  [{maxSockets: 1}, '503'],
  [{maxSocketsPerClient: 1}, '429'],
])('refuses a WebSocket over %j with status %s until one closes', async (limits, status) => {
  const {url} = await setUpBackend({limits});
  const socket = await openWakeSocket(url);

  await expect(openWakeSocket(url)).rejects.toThrow(status);
  socket.close();
  await waitUntil(() => openWakeSocket(url));
});

it('terminates a WebSocket that answers no ping', async () => {
  const {url} = await setUpBackend({limits: {pingIntervalMs: 20}});
  const socket = await openWakeSocket(url, {autoPong: false});

  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(1006);
});

it('closes a wake WebSocket that sends 128 KiB', async () => {
  const {url} = await setUpBackend();
  const socket = await openWakeSocket(url);

  socket.send(Buffer.alloc(128 * 1024));
  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(1006);
});

it.each([
  ['malformed JSON', '{"store":', 'invalidRequest'],
  ['an unknown store', '{"store":"other","token":"a"}', 'invalidRequest'],
  ['a body over 32 KiB', JSON.stringify({token: 'a'.repeat(33_000)}), 'payloadTooLarge'],
])('refuses %s', async (_condition, body, expectedCode) => {
  const {url} = await setUpBackend();

  const response = await fetch(`${url}/entitlements/verify`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body,
  });

  expect(await response.json()).toMatchObject({code: expectedCode});
});
