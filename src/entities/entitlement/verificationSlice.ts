import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `deferred`: the verification gave no answer, or its answer could not be stored. */
type VerificationFailure = 'deferred' | 'rejected';

/** Not persisted: the app store keeps the receipt, and each launch on the free tier verifies it. */
const initialState: {failure: VerificationFailure | null} = {failure: null};

const slice = createSlice({
  name: 'receiptVerification',
  initialState,
  reducers: {
    verificationEnded: (_state, {payload}: PayloadAction<typeof initialState>) => payload,
  },
});

export const receiptVerificationReducer = slice.reducer;
export const {verificationEnded} = slice.actions;

export const selectVerificationFailure = (state: RootState) => state.receiptVerification.failure;
