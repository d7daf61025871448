import {hoursToMilliseconds} from 'date-fns/hoursToMilliseconds';
import {z} from 'zod';
import {createStoredSlice} from '../../shared/lib';

/** An older value is never used, also when the phone is offline. */
export const MAX_CACHE_AGE_MS = hoursToMilliseconds(24);

const cacheValueSchema = z.object({
  key: z.string(),
  /** The `value` of the backend's response, as JSON. */
  value: z.string(),
  fetchedAt: z.number(),
});

export type CacheValue = z.infer<typeof cacheValueSchema>;

const slice = createStoredSlice({
  name: 'cachedValues',
  storageName: 'deviceStorage',
  schema: z.array(cacheValueSchema),
  initialState: [],
});

export const {reducer: cachedValuesReducer, loadState: loadCachedValues} = slice;

export const storeCachedValue = (entry: CacheValue) =>
  slice.updateState(entries => [
    entry,
    ...entries.filter(
      ({key, fetchedAt}) => key !== entry.key && entry.fetchedAt - fetchedAt < MAX_CACHE_AGE_MS,
    ),
  ]);

export const selectCachedValues = (state: RootState) => state.cachedValues;
