import {verifiedEntitlementSchema, type VerifiedEntitlement} from '@keychime/protocol';
import {createStoredSlice} from '../../shared/lib';

export const FREE_ENTITLEMENT: VerifiedEntitlement = {
  tier: 'free',
  period: null,
  expiresAt: null,
  token: null,
};

const slice = createStoredSlice({
  name: 'entitlement',
  storageName: 'deviceStorage',
  schema: verifiedEntitlementSchema,
  initialState: FREE_ENTITLEMENT,
});

export const entitlementReducer = slice.reducer;
export const loadEntitlement = slice.loadState;
export const storeEntitlement = (entitlement: VerifiedEntitlement) =>
  slice.updateState(() => entitlement);

/** Returns the last verified entitlement, which can have expired since. */
export const selectEntitlement = (state: RootState) => state.entitlement;

export function selectHasPaidTier(state: RootState, now: number): boolean {
  const entitlement = selectEntitlement(state);
  return entitlement.tier === 'paid' && now < entitlement.expiresAt;
}
