import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A desktop that is unavailable is not a failure of the check; its connection has that status. */
export type PassCheckFailure = 'storage' | 'desktop';

type PassCheck = {runningCount: number; failure: PassCheckFailure | null};

const INITIAL_CHECK: PassCheck = {runningCount: 0, failure: null};

const initialState: Record<string, PassCheck> = {};

const slice = createSlice({
  name: 'passChecks',
  initialState,
  reducers: {
    passCheckStarted(state, {payload: desktopId}: PayloadAction<string>) {
      const check = state[desktopId] ?? INITIAL_CHECK;
      state[desktopId] = {...check, runningCount: check.runningCount + 1};
    },
    passCheckEnded(
      state,
      {payload}: PayloadAction<{desktopId: string} & Pick<PassCheck, 'failure'>>,
    ) {
      const {runningCount} = state[payload.desktopId] ?? INITIAL_CHECK;
      state[payload.desktopId] = {runningCount: runningCount - 1, failure: payload.failure};
    },
  },
});

export const passChecksReducer = slice.reducer;
export const {passCheckStarted, passCheckEnded} = slice.actions;

export const selectPassCheck = (state: RootState, desktopId: string) =>
  state.passChecks[desktopId] ?? INITIAL_CHECK;

export const selectIsCheckingPasses = (state: RootState) =>
  Object.values(state.passChecks).some(({runningCount}) => runningCount > 0);
