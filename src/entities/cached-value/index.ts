export {
  cachedValuesReducer,
  loadCachedValues,
  MAX_CACHE_AGE_MS,
  selectCachedValues,
  type CacheValue,
} from './cachedValueSlice';
export {fetchValue, refreshCachedValues, type ValueResult} from './fetchValue';
export {formatCachedValue} from './formatCachedValue';
export {getValueQuery} from './valueQuery';
