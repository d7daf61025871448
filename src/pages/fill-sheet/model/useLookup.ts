import type {BlankDraft} from '@keychime/protocol';
import {useEffect, useEffectEvent, useState} from 'react';
import {fetchValue, getValueQuery, type ValueResult} from '../../../entities/cached-value';
import {logError, useAppDispatch} from '../../../shared/lib';

/** Keeps each partly typed place from being sent to the backend. */
const TYPING_DEBOUNCE_MS = 600;

/** Fetches the weather or exchange rate for the current parameters of `blank`. */
export function useLookup(blank: BlankDraft) {
  const dispatch = useAppDispatch();
  const query = getValueQuery(blank);
  const cacheKey = query?.cacheKey;
  const [initialCacheKey] = useState(cacheKey);
  // Keyed by query, so a late reply cannot be shown for newer parameters.
  const [resultsByKey, setResultsByKey] = useState<Record<string, ValueResult>>({});
  const result = cacheKey ? resultsByKey[cacheKey] : undefined;
  const isLoading = cacheKey !== undefined && result === undefined;

  const requestValue = useEffectEvent(async () => {
    if (query) {
      const fetchedResult = await dispatch(fetchValue(query));
      setResultsByKey(current => ({...current, [query.cacheKey]: fetchedResult}));
    }
  });

  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(
        () => requestValue().catch(logError),
        cacheKey === initialCacheKey ? 0 : TYPING_DEBOUNCE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [cacheKey, initialCacheKey, isLoading]);

  return {...result, isLoading, retryLookup: () => setResultsByKey({})};
}
