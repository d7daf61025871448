import type {DesktopStatus} from '@keychime/protocol';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addAppListener} from '../../../shared/lib';
import type {ConnectionFailure} from './connectionFailure';
import {selectDesktops} from './pairedDesktopsSlice';

/** `checking` lasts until the first probe ends. A later probe keeps the previous status. */
export type ConnectionStatus = 'checking' | 'home' | 'relay' | ConnectionFailure;

type Connection = {
  status: ConnectionStatus;
  isProbing: boolean;
  indexing: DesktopStatus['indexing'];
};

const INITIAL_CONNECTION: Connection = {status: 'checking', isProbing: false, indexing: null};

const initialState: Record<string, Connection> = {};

const slice = createSlice({
  name: 'desktopConnections',
  initialState,
  reducers: {
    connectionChanged(state, {payload}: PayloadAction<{desktopId: string} & Partial<Connection>>) {
      const {desktopId, ...fields} = payload;
      state[desktopId] = {...INITIAL_CONNECTION, ...state[desktopId], ...fields};
    },
  },
});

export const desktopConnectionsReducer = slice.reducer;
export const {connectionChanged} = slice.actions;

export const isConnected = (status: ConnectionStatus) => status === 'home' || status === 'relay';

export const selectConnection = (state: RootState, desktopId: string) =>
  state.desktopConnections[desktopId] ?? INITIAL_CONNECTION;

export const selectIsConnected = (state: RootState, desktopId: string) =>
  isConnected(selectConnection(state, desktopId).status);

/** Returns the desktops that are connected in `state` and were not in `previousState`. */
function findReconnectedIds(state: RootState, previousState: RootState): string[] {
  return selectDesktops(state)
    .map(({id}) => id)
    .filter(id => selectIsConnected(state, id) && !selectIsConnected(previousState, id));
}

/** Returns an action that has `listener` called for each desktop that becomes connected. */
export const addReconnectListener = (listener: (desktopId: string) => void) =>
  addAppListener({
    predicate: (_action, state, previousState) =>
      findReconnectedIds(state, previousState).length > 0,
    effect: (_action, {getState, getOriginalState}) =>
      findReconnectedIds(getState(), getOriginalState()).forEach(listener),
  });
