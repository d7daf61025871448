import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {type ApnsRefusal, startApnsStub} from '../../../../test/backend/startApnsStub';
import {trackResources} from '../../../../test/backend/trackResources';
import {MINUTE_MS} from '../../durations';
import {createApnsClient} from '../createApnsClient';

const closeAfterTest = trackResources();
const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});

async function setUpApns(refusals: ApnsRefusal[] = []) {
  const stub = closeAfterTest(await startApnsStub(refusals));
  const clock = {now: 1_800_000_000_000};
  const client = closeAfterTest(
    createApnsClient({
      url: stub.url,
      privateKey,
      keyId: 'KEY',
      teamId: 'TEAM',
      getNow: () => clock.now,
    }),
  );
  const getProviderTokens = () =>
    stub.requests.map(({headers}) => String(headers.authorization).replace('bearer ', ''));
  return {stub, clock, client, getProviderTokens};
}

it('sends a background push with priority 5 and no alert', async () => {
  const {stub, client} = await setUpApns();

  expect(await client.sendPush('ab12', 'background')).toBe('sent');
  expect(stub.requests).toEqual([
    {
      headers: expect.objectContaining({
        ':method': 'POST',
        ':path': '/3/device/ab12',
        'apns-topic': 'app.keychime',
        'apns-push-type': 'background',
        'apns-priority': '5',
      }),
      payload: {aps: {'content-available': 1}},
    },
  ]);
});

it('sends an alert with priority 10 and a generic title', async () => {
  const {stub, client} = await setUpApns();

  await client.sendPush('ab12', 'alert');

  expect(stub.requests[0]).toMatchObject({
    headers: {'apns-push-type': 'alert', 'apns-priority': '10'},
    payload: {aps: {alert: {title: 'A pass has arrived'}, sound: 'default'}},
  });
});

it('signs the provider token with ES256, the key id and the team id', async () => {
  const {client, getProviderTokens} = await setUpApns();

  await client.sendPush('ab12', 'alert');

  expect(await jwtVerify(getProviderTokens().join(), publicKey)).toEqual({
    protectedHeader: {alg: 'ES256', kid: 'KEY'},
    payload: {iss: 'TEAM', iat: 1_800_000_000},
  });
});

it.each([
  [19, 1],
  [59, 2],
])('sends two pushes %d minutes apart with %d provider tokens', async (minutes, tokenCount) => {
  const {clock, client, getProviderTokens} = await setUpApns();

  await client.sendPush('ab12', 'alert');
  clock.now += minutes * MINUTE_MS;
  await client.sendPush('ab12', 'alert');

  expect(new Set(getProviderTokens()).size).toBe(tokenCount);
});

it('retries with a new provider token after ExpiredProviderToken', async () => {
  const {client, getProviderTokens} = await setUpApns([
    {status: 403, reason: 'ExpiredProviderToken'},
  ]);

  expect(await client.sendPush('ab12', 'alert')).toBe('sent');
  expect(new Set(getProviderTokens()).size).toBe(2);
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [429, 'TooManyRequests', 'retryLater'],
  [500, 'InternalServerError', 'retryLater'],
  [503, 'ServiceUnavailable', 'retryLater'],
])('maps %d %s to %s', async (status, reason, expectedResult) => {
  const {client} = await setUpApns([{status, reason}]);

  expect(await client.sendPush('ab12', 'alert')).toBe(expectedResult);
});

it.each([
  [400, 'BadDeviceToken'],
  [403, 'InvalidProviderToken'],
  [413, 'PayloadTooLarge'],
])('throws for %d %s without a retry', async (status, reason) => {
  const {client} = await setUpApns([{status, reason}]);

  await expect(client.sendPush('ab12', 'alert')).rejects.toThrow(reason);
});

it('opens a new session after APNs drops the connection', async () => {
  const {stub, client} = await setUpApns();
  await client.sendPush('ab12', 'alert');

  stub.destroySessions();

  expect(await client.sendPush('ab12', 'alert')).toBe('sent');
});

it('returns retryLater when the connection is refused', async () => {
  const {stub, client} = await setUpApns();

  await stub.close();

  expect(await client.sendPush('ab12', 'alert')).toBe('retryLater');
});
