import {hash} from 'node:crypto';
import {exchangeRateQuerySchema, weatherQuerySchema} from '@keychime/protocol';
import type {FastifyInstance} from 'fastify';
import {requireIntegration, type ServerDependencies} from '../dependencies';
import {describeError} from '../describeError';
import {MINUTE_MS} from '../durations';
import type {CachedValue} from '../storage/Repository';
import {parseCoordinates} from './parseCoordinates';

const CACHE_LIFETIME_MS = 30 * MINUTE_MS;

/** Part of every key, so that a change of a value's shape does not read the previous shape. */
const CACHE_FORMAT_VERSION = 1;

export function registerValueRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const {repository, integrations, getNow, writeLog} = dependencies;

  function logCacheFailure(error: unknown): null {
    writeLog(`The value cache is unavailable: ${describeError(error)}`);
    return null;
  }

  /** A database failure only bypasses the cache. */
  async function getValue(name: string, fetchValue: () => Promise<unknown>): Promise<CachedValue> {
    // Hashed, so that the database lists no place names.
    const key = hash('sha256', `${CACHE_FORMAT_VERSION}:${name}`, 'base64url');
    const cachedValue = await repository.findCachedValue(key, getNow()).catch(logCacheFailure);
    if (cachedValue) {
      return cachedValue;
    }
    const fetchedValue = {value: await fetchValue(), fetchedAt: getNow()};
    await repository
      .saveCachedValue(key, fetchedValue, fetchedValue.fetchedAt + CACHE_LIFETIME_MS)
      .catch(logCacheFailure);
    return fetchedValue;
  }

  app.get('/values/weather', async request => {
    const place = weatherQuerySchema.parse(request.query).place.normalize('NFC');
    const weather = requireIntegration(integrations, 'weather');
    return getValue(`weather:${place.toLowerCase()}`, async () => {
      const coordinates =
        parseCoordinates(place) ??
        (await requireIntegration(integrations, 'geocoding').findCoordinates(place));
      return weather.getWeather(coordinates);
    });
  });

  app.get('/values/currency', async request => {
    const {from, to} = exchangeRateQuerySchema.parse(request.query);
    const currency = requireIntegration(integrations, 'currency');
    return getValue(`currency:${from}:${to}`, () => currency.getExchangeRate(from, to));
  });
}
