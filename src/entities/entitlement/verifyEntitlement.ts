import {BackendError, type StoreReceipt, type VerifiedEntitlement} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import {millisecondsInDay} from 'date-fns/constants';
import {getBackendClient} from '../../shared/api';
import {logError, type AppThunk} from '../../shared/lib';
import {
  FREE_ENTITLEMENT,
  selectEntitlement,
  selectHasPaidTier,
  storeEntitlement,
} from './entitlementSlice';

/** The stores renew a subscription during its last day. */
const RENEWAL_WINDOW_MS = millisecondsInDay;

/** Keeps the result for an older receipt from replacing that of a newer one. */
const verificationMutex = new Mutex();

const applyReceipt =
  (receipt: StoreReceipt): AppThunk<Promise<VerifiedEntitlement>> =>
  async (dispatch, _getState, {http}) => {
    const entitlement = await getBackendClient(http).verifyEntitlement(receipt);
    await dispatch(storeEntitlement(entitlement));
    return entitlement;
  };

/** Verifies `receipt` and stores the result. Rejects with a `BackendError` or a storage error. */
export const verifyReceipt =
  (receipt: StoreReceipt): AppThunk<Promise<VerifiedEntitlement>> =>
  dispatch =>
    verificationMutex.runExclusive(() => dispatch(applyReceipt(receipt)));

/** Verifies the store's current receipt. Never rejects: after a failure the last entitlement holds. */
export const refreshEntitlement =
  (): AppThunk =>
  (dispatch, getState, {billing}) =>
    verificationMutex.runExclusive(async () => {
      // Undefined if the store is unavailable, which is permanent on a phone without one.
      const receipt = await billing.getCurrentReceipt().catch(() => undefined);
      try {
        if (receipt) {
          await dispatch(applyReceipt(receipt));
        } else if (receipt === null && selectEntitlement(getState()).tier === 'paid') {
          await dispatch(storeEntitlement(FREE_ENTITLEMENT));
        }
      } catch (error) {
        if (!(error instanceof BackendError)) {
          logError(error);
        }
      }
    });

/** On the free tier this finds a subscription that was bought on another phone. */
export const refreshEntitlementIfDue =
  (): AppThunk =>
  async (dispatch, getState, {clock}) => {
    if (!selectHasPaidTier(getState(), clock.getNow() + RENEWAL_WINDOW_MS)) {
      await dispatch(refreshEntitlement());
    }
  };

/** Resolves to null without the paid tier. On the free tier it sends no request. */
export const getRelayToken =
  (): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, {clock}) => {
    const hasPaidTier = () => selectHasPaidTier(getState(), clock.getNow());
    if (selectEntitlement(getState()).tier === 'paid' && !hasPaidTier()) {
      await dispatch(refreshEntitlement());
    }
    return hasPaidTier() ? selectEntitlement(getState()).token : null;
  };
