import {
  startStubServer,
  type StubRequest,
  type StubResponse,
} from '../../../../test/backend/startStubServer';
import {closeAfterTest, setUpBackend} from '../../__tests__/setUpBackend';
import {MINUTE_MS} from '../../durations';
import {createFrankfurterClient} from '../createFrankfurterClient';
import {createForecastClient, createGeocodingClient} from '../openMeteoClients';

async function startProvider(body: object) {
  const handleRequest = jest.fn((_request: StubRequest): StubResponse => ({status: 200, body}));
  const getRequestPaths = () =>
    handleRequest.mock.calls.map(([{url}]) => url.pathname + url.search);
  return {...closeAfterTest(await startStubServer(handleRequest)), handleRequest, getRequestPaths};
}

async function setUpProviders() {
  const geocoding = await startProvider({
    results: [{name: 'Berlin', latitude: 52.5, longitude: 13.4}],
  });
  const forecast = await startProvider({
    current: {interval: 900, temperature_2m: -2.4, weather_code: 0},
  });
  const frankfurter = await startProvider({
    date: '2027-01-08',
    base: 'EUR',
    quote: 'USD',
    rate: 1.1568,
  });
  const integrations = {
    geocoding: createGeocodingClient(geocoding.url),
    weather: createForecastClient(forecast.url),
    currency: createFrankfurterClient(frankfurter.url),
  };
  return {...(await setUpBackend({integrations})), geocoding, forecast, frankfurter};
}

describe('weather', () => {
  it('returns the current weather at the coordinates of a place name', async () => {
    const {client, clock, forecast} = await setUpProviders();

    expect(await client.getWeather('Berlin')).toEqual({
      value: {temperatureCelsius: -2.4, weatherCode: 0},
      fetchedAt: clock.now,
    });
    expect(forecast.getRequestPaths()).toEqual([
      '/v1/forecast?latitude=52.5&longitude=13.4&current=temperature_2m,weather_code',
    ]);
  });

  it('encodes query syntax in a place name', async () => {
    const {client, geocoding} = await setUpProviders();

    await client.getWeather('Köln&count=9');

    expect(geocoding.getRequestPaths()).toEqual([
      '/v1/search?name=K%C3%B6ln%26count%3D9&count=1&language=en',
    ]);
  });

  it('reads an omitted longitude as 0', async () => {
    const {client, geocoding, forecast} = await setUpProviders();
    geocoding.handleRequest.mockReturnValue({status: 200, body: {results: [{latitude: 51.48}]}});

    await client.getWeather('Greenwich');

    expect(forecast.getRequestPaths()[0]).toContain('latitude=51.48&longitude=0&');
  });

  it('returns the weather for coordinates without a geocoding server', async () => {
    const {client} = await setUpBackend({integrations: {geocoding: undefined}});

    expect(await client.getWeather('-33.87, 151.21')).toHaveProperty('value');
  });

  it('reports notConfigured for a place name without a geocoding server', async () => {
    const {client} = await setUpBackend({integrations: {geocoding: undefined}});

    await expect(client.getWeather('Sydney')).rejects.toMatchObject({code: 'notConfigured'});
  });

  it('reports unknownPlace for a latitude over 90', async () => {
    const {client} = await setUpBackend();

    await expect(client.getWeather('91,0')).rejects.toMatchObject({code: 'unknownPlace'});
  });

  it.each([
    ['geocoding', 200, {generationtime_ms: 0.5}, 'unknownPlace'],
    ['geocoding', 500, {error: true, reason: 'Internal error'}, 'upstreamFailure'],
    ['forecast', 400, {error: true, reason: 'No data'}, 'unknownPlace'],
    ['forecast', 429, {error: true, reason: 'Limit exceeded'}, 'upstreamFailure'],
    ['forecast', 200, {current: {temperature_2m: null, weather_code: 3}}, 'upstreamFailure'],
    ['forecast', 200, '{"current":{"temperature_2m":2', 'upstreamFailure'],
    ['forecast', 200, 'Unexpected error while streaming', 'upstreamFailure'],
  ] as const)('maps a %s response %d %j to %s', async (provider, status, body, code) => {
    const backend = await setUpProviders();
    backend[provider].handleRequest.mockReturnValue({status, body});

    await expect(backend.client.getWeather('Berlin')).rejects.toMatchObject({code});
  });

  it('logs an unreachable provider without the place or an address', async () => {
    const {client, geocoding, logLines} = await setUpProviders();
    await geocoding.close();

    await expect(client.getWeather('Berlin')).rejects.toMatchObject({code: 'upstreamFailure'});

    expect(logLines).toEqual([expect.stringContaining('ECONNREFUSED')]);
    expect(logLines.join()).not.toMatch(/Berlin|127\.0/);
  });
});

describe('currency', () => {
  it('requests the rate with upper-case codes and no query string', async () => {
    const {client, clock, frankfurter} = await setUpProviders();

    expect(await client.getExchangeRate('eur', 'usd')).toEqual({
      value: 1.1568,
      fetchedAt: clock.now,
    });
    expect(frankfurter.getRequestPaths()).toEqual(['/v2/rate/EUR/USD']);
  });

  it('refuses a code that is not three letters', async () => {
    const {client} = await setUpBackend();

    await expect(client.getExchangeRate('EUR', '../')).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  it.each([
    [422, 'unknownCurrency'],
    [404, 'upstreamFailure'],
    [503, 'upstreamFailure'],
  ])('maps status %d to %s and does not cache it', async (status, code) => {
    const {client, frankfurter} = await setUpProviders();
    frankfurter.handleRequest.mockReturnValueOnce({status, body: {status, message: 'refused'}});

    await expect(client.getExchangeRate('EUR', 'USD')).rejects.toMatchObject({code});
    expect(await client.getExchangeRate('EUR', 'USD')).toMatchObject({value: 1.1568});
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('serves two requests %d minutes apart with %d provider calls', async (minutes, callCount) => {
    const {client, clock, frankfurter} = await setUpProviders();

    await client.getExchangeRate('EUR', 'USD');
    clock.now += minutes * MINUTE_MS;
    await client.getExchangeRate('EUR', 'USD');

    expect(frankfurter.handleRequest).toHaveBeenCalledTimes(callCount);
  });

  it('answers 503 without a configured provider', async () => {
    const {url} = await setUpBackend({integrations: {currency: undefined}});

    expect((await fetch(`${url}/values/currency?from=EUR&to=USD`)).status).toBe(503);
  });
});
