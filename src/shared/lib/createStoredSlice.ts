import {createAction, type Reducer, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import type {Services} from '../services';
import {defineRecord} from './storedRecords';

type Options<Name, State> = {
  /** The key of the slice in the root state, and of its record in storage. */
  name: Name;
  storageName: 'storage' | 'deviceStorage';
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
};

/** Creates a slice that mirrors one stored record. Its state changes only after a successful write. */
export function createStoredSlice<Name extends string, State>({
  name,
  storageName,
  schema,
  initialState,
}: Options<Name, State>) {
  type SliceThunk = ThunkAction<Promise<void>, Record<Name, State>, Services, UnknownAction>;

  const {readRecord, writeRecord} = defineRecord(name, schema);
  const stateReplaced = createAction<{state: State}>(`${name}/stateReplaced`);
  const writeMutex = new Mutex();

  const reducer: Reducer<State> = (state = initialState, action) =>
    stateReplaced.match(action) ? action.payload.state : state;

  const loadState = (): SliceThunk => async (dispatch, _getState, services) => {
    dispatch(stateReplaced({state: (await readRecord(services[storageName])) ?? initialState}));
  };

  /** Updates run one at a time, so `computeState` always receives the latest state. */
  const updateState =
    (computeState: (state: State) => State): SliceThunk =>
    (dispatch, getState, services) =>
      writeMutex.runExclusive(async () => {
        const state = computeState(getState()[name]);
        await writeRecord(services[storageName], state);
        dispatch(stateReplaced({state}));
      });

  return {reducer, loadState, updateState};
}
