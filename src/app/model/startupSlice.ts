import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type StartupState = {status: 'loading' | 'ready' | 'failed'};

const initialState: StartupState = {status: 'loading'};

const slice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupStatusChanged: (_state, {payload}: PayloadAction<StartupState['status']>) => ({
      status: payload,
    }),
  },
});

export const startupReducer = slice.reducer;
export const {startupStatusChanged} = slice.actions;
export const selectStartupStatus = (state: RootState) => state.startup.status;
