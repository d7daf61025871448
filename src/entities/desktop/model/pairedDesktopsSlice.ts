import {
  hasPassSupport,
  linkKeySchema,
  searchKindSchema,
  type DesktopStatus,
} from '@keychime/protocol';
import {createSelector} from '@reduxjs/toolkit';
import {z} from 'zod';
import {createStoredSlice} from '../../../shared/lib';

const pairedDesktopSchema = z.object({
  id: z.string(),
  /** The user can change it; the desktop keeps its own name. */
  name: z.string(),
  publicKey: linkKeySchema,
  /** The name under which the desktop lists this phone. */
  phoneName: z.string(),
  /** The `host:port` of the last direct exchange. */
  localHost: z.string(),
  /** The result of `getNetworkId` at the last direct exchange. */
  homeNetworkId: z.string().nullable(),
  /** Epoch milliseconds. */
  lastSeen: z.number(),
  /** True after a sealed `unpaired` reply, or after the loss of the phone's key pair. */
  isRevoked: z.boolean(),
  version: z.string(),
  /** True if `version` supports passes. */
  minVersionOk: z.boolean(),
  addresses: z.array(z.string()),
  actions: z.array(z.string()),
  sourceKinds: z.array(searchKindSchema),
  hasPaidTier: z.boolean(),
});

export type PairedDesktop = z.infer<typeof pairedDesktopSchema>;

const slice = createStoredSlice({
  name: 'pairedDesktops',
  storageName: 'deviceStorage',
  schema: z.object({desktops: z.array(pairedDesktopSchema), activeId: z.string().nullable()}),
  initialState: {desktops: [], activeId: null},
});

export const pairedDesktopsReducer = slice.reducer;
export const loadPairedDesktops = slice.loadState;

/** Returns the fields of a `PairedDesktop` that mirror `status`. */
export function getStatusFields(status: DesktopStatus) {
  const {version, addresses, actions, sourceKinds, hasPaidTier} = status;
  return {
    version,
    addresses,
    actions,
    sourceKinds,
    hasPaidTier,
    minVersionOk: hasPassSupport(version),
  };
}

/** Adds `desktop`, or replaces the one with its id, and makes it the active desktop. */
export const storeDesktop = (desktop: PairedDesktop) =>
  slice.updateState(({desktops}) => ({
    desktops: [...desktops.filter(({id}) => id !== desktop.id), desktop],
    activeId: desktop.id,
  }));

export const updateDesktop = (desktopId: string, fields: Partial<PairedDesktop>) =>
  slice.updateState(state => ({
    ...state,
    desktops: state.desktops.map(desktop =>
      desktop.id === desktopId ? {...desktop, ...fields} : desktop,
    ),
  }));

export const removeDesktop = (desktopId: string) =>
  slice.updateState(state => ({
    ...state,
    desktops: state.desktops.filter(({id}) => id !== desktopId),
  }));

export const revokeDesktops = () =>
  slice.updateState(state => ({
    ...state,
    desktops: state.desktops.map(desktop => ({...desktop, isRevoked: true})),
  }));

export const renameDesktop = (desktopId: string, name: string) => updateDesktop(desktopId, {name});

export const setActiveDesktop = (activeId: string) =>
  slice.updateState(state => ({...state, activeId}));

/** Includes revoked desktops, which stay listed until the user removes or pairs them again. */
export const selectDesktops = (state: RootState) => state.pairedDesktops.desktops;

export const selectUnrevokedDesktops = createSelector(selectDesktops, desktops =>
  desktops.filter(({isRevoked}) => !isRevoked),
);

export const selectDesktop = (state: RootState, desktopId: string | null) =>
  selectDesktops(state).find(({id}) => id === desktopId);

/** Returns the desktop that search uses and that actions prefer. */
export const selectActiveDesktop = (state: RootState) =>
  selectDesktop(state, state.pairedDesktops.activeId) ?? selectDesktops(state)[0];

export const selectActionNames = createSelector(selectDesktops, desktops => [
  ...new Set(desktops.flatMap(({actions}) => actions)),
]);
