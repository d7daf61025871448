import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `waiting`: the desktop is unavailable. `oversized`: all but the largest templates were synced. */
export type SyncStatus =
  'syncing' | 'synced' | 'waiting' | 'storageFailed' | 'failed' | 'oversized';

type SyncState = {
  status: SyncStatus;
  /** True from a request until the start of the sync that serves it. */
  isRequested: boolean;
  /** The end of the last sync, in epoch milliseconds. */
  endedAt: number;
};

const INITIAL_SYNC_STATE: SyncState = {status: 'waiting', isRequested: false, endedAt: 0};

const initialState: Record<string, SyncState> = {};

const slice = createSlice({
  name: 'templateSync',
  initialState,
  reducers: {
    syncStateChanged(state, {payload}: PayloadAction<{desktopId: string} & Partial<SyncState>>) {
      const {desktopId, ...fields} = payload;
      state[desktopId] = {...INITIAL_SYNC_STATE, ...state[desktopId], ...fields};
    },
  },
});

export const templateSyncReducer = slice.reducer;
export const {syncStateChanged} = slice.actions;

export const selectSyncState = (state: RootState, desktopId: string) =>
  state.templateSync[desktopId] ?? INITIAL_SYNC_STATE;
