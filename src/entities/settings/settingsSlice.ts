import {z} from 'zod';
import {THEME_NAMES} from '../../shared/config';
import {createStoredSlice} from '../../shared/lib';
import {RAMP_SECONDS_PRESETS} from '../../shared/services';

export const MAX_USER_NAME_LENGTH = 60;

const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  userName: z.string(),
  themeName: z.enum(THEME_NAMES),
  isHapticsEnabled: z.boolean(),
  /** `HH:mm`. */
  allDayTime: z.iso.time({precision: -1}),
  rampSeconds: z.literal(RAMP_SECONDS_PRESETS),
  /** How passes are checked. */
  syncMode: z.enum(['background', 'instant']),
  /** The number of damaged records when the user last dismissed their report. */
  dismissedDamagedCount: z.int(),
});

export type Settings = z.infer<typeof settingsSchema>;

const slice = createStoredSlice({
  name: 'settings',
  storageName: 'storage',
  schema: settingsSchema,
  initialState: {
    isOnboardingComplete: false,
    userName: '',
    themeName: 'automatic',
    isHapticsEnabled: true,
    allDayTime: '08:00',
    rampSeconds: 30,
    syncMode: 'background',
    dismissedDamagedCount: 0,
  },
});

export const {reducer: settingsReducer, loadState: loadSettings} = slice;

export const updateSettings = (changes: Partial<Settings>) =>
  slice.updateState(settings => ({...settings, ...changes}));

export const selectSettings = (state: RootState) => state.settings;
