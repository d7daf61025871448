import {BackendError, type BackendErrorCode, type BlankDraft} from '@keychime/protocol';
import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';
import {getBackendClient} from '../../shared/api';
import {logError, type AppThunk} from '../../shared/lib';
import type {Services} from '../../shared/services';
import {
  MAX_CACHE_AGE_MS,
  selectCachedValues,
  storeCachedValue,
  type CacheValue,
} from './cachedValueSlice';
import {getValueQuery, type ValueQuery} from './valueQuery';

const FRESH_CACHE_AGE_MS = minutesToMilliseconds(30);
const MAX_REFRESH_QUERY_COUNT = 20;

type ValueFailure = BackendErrorCode | 'offline';

/** Has both properties if the request failed and a stale entry is still usable. */
export type ValueResult = {entry?: CacheValue; failure?: ValueFailure};

async function requestValue(
  query: ValueQuery,
  {network, http, clock}: Services,
): Promise<ValueResult> {
  if ((await network.getConnectionType()) === 'offline') {
    return {failure: 'offline'};
  }
  try {
    const client = getBackendClient(http);
    const {value} = await (query.type === 'weather'
      ? client.getWeather(query.place)
      : client.getExchangeRate(query.from, query.to));
    return {entry: {key: query.cacheKey, value: JSON.stringify(value), fetchedAt: clock.getNow()}};
  } catch (error) {
    return {failure: error instanceof BackendError ? error.code : 'unreachable'};
  }
}

export const fetchValue =
  (query: ValueQuery): AppThunk<Promise<ValueResult>> =>
  async (dispatch, getState, services) => {
    const cachedEntry = selectCachedValues(getState()).find(({key}) => key === query.cacheKey);
    // The absolute value also expires an entry after the clock was set back.
    const cacheAge = cachedEntry
      ? Math.abs(services.clock.getNow() - cachedEntry.fetchedAt)
      : Infinity;
    if (cacheAge < FRESH_CACHE_AGE_MS) {
      return {entry: cachedEntry};
    }
    const {entry, failure} = await requestValue(query, services);
    if (!entry) {
      return {failure, entry: cacheAge < MAX_CACHE_AGE_MS ? cachedEntry : undefined};
    }
    await dispatch(storeCachedValue(entry)).catch(logError);
    return {entry};
  };

/** Keeps the values of `blanks` current for the keyboards, which cannot fetch them. */
export const refreshCachedValues =
  (blanks: BlankDraft[]): AppThunk =>
  async dispatch => {
    const queries = blanks.flatMap(blank => getValueQuery(blank) ?? []);
    const distinctQueries = [...new Map(queries.map(query => [query.cacheKey, query])).values()];
    await Promise.all(
      distinctQueries.slice(0, MAX_REFRESH_QUERY_COUNT).map(query => dispatch(fetchValue(query))),
    );
  };
