import {wakeRegistrationSchema} from '@keychime/protocol';
import {z} from 'zod';
import {createStoredSlice} from '../../shared/lib';

const wakeStateSchema = z.object({
  address: z.string().nullable(),
  /** The desktops that may have received `address`. */
  desktopIds: z.array(z.string()),
  /** What the backend last accepted for `address`. `registeredAt` is epoch milliseconds. */
  registration: wakeRegistrationSchema.extend({registeredAt: z.number()}).nullable(),
  hasRegistrationFailed: z.boolean(),
  /** Earlier addresses that the backend has not removed yet. */
  obsoleteAddresses: z.array(z.string()),
});

export type WakeState = z.infer<typeof wakeStateSchema>;

const slice = createStoredSlice({
  name: 'wake',
  storageName: 'deviceStorage',
  schema: wakeStateSchema,
  initialState: {
    address: null,
    desktopIds: [],
    registration: null,
    hasRegistrationFailed: false,
    obsoleteAddresses: [],
  },
});

export const {reducer: wakeReducer, loadState: loadWakeState} = slice;

export const updateWakeState = (fields: Partial<WakeState>) =>
  slice.updateState(state => ({...state, ...fields}));

export const selectWakeState = (state: RootState) => state.wake;

export const selectHasRegistrationFailed = (state: RootState) => state.wake.hasRegistrationFailed;
