import type {BackendClientOptions} from '../backendTransport';
import {createBackendClient} from '../createBackendClient';

const RELAY_REQUEST = {desktopId: 'desktop', token: 'token', envelope: new Uint8Array(1)};

function createClient(fetch: BackendClientOptions['fetch']) {
  return createBackendClient({backendUrl: 'http://localhost/backend/', fetch});
}

afterEach(() => {
  jest.useRealTimers();
});

it('appends the route and its encoded query to the path of backendUrl', async () => {
  const body = {value: {temperatureCelsius: 1, weatherCode: 2}, fetchedAt: 3};
  const fetch = jest.fn(async (_url: string) => Response.json(body));

  await createClient(fetch).getWeather('A&B #1');

  expect(fetch.mock.lastCall?.[0]).toBe(
    'http://localhost/backend/values/weather?place=A%26B%20%231',
  );
});

it('rejects with the code of an error body', async () => {
  const error = {code: 'desktopUnpaid', message: 'No token'};
  const client = createClient(async () => Response.json(error, {status: 402}));

  await expect(client.relayEnvelope(RELAY_REQUEST)).rejects.toMatchObject(error);
});

it.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ["a proxy's error page", async () => new Response('<html>', {status: 502})],
  ["a captive portal's page", async () => new Response('<html>')],
  ['a body of another shape', async () => Response.json({value: 'text'})],
])('rejects with unreachable for %s', async (_condition, fetch) => {
  await expect(createClient(fetch).getExchangeRate('EUR', 'USD')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('returns a reply in the response to the POST without reading the inbox', async () => {
  const fetch = jest.fn(async () => new Response(new Uint8Array([7])));

  expect(await createClient(fetch).relayEnvelope(RELAY_REQUEST)).toEqual(new Uint8Array([7]));
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('reads the reply from the inbox after a 202', async () => {
  const client = createClient(async url =>
    url.endsWith('/inbox') ? new Response(new Uint8Array([7])) : new Response(null, {status: 202}),
  );

  expect(await client.relayEnvelope(RELAY_REQUEST)).toEqual(new Uint8Array([7]));
});

it('rejects with timeout when the two relay requests take 6 seconds each', async () => {
  jest.useFakeTimers();
  const client = createClient(
    (_url, {signal}) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve(new Response(null, {status: 202})), 6000);
        signal?.addEventListener('abort', reject);
      }),
  );

  const result = client.relayEnvelope(RELAY_REQUEST).catch(error => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({code: 'timeout'});
});
