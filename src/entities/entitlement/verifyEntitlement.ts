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
import {selectVerificationFailure, verificationEnded} from './verificationSlice';

/** The stores renew a subscription during its last day. */
const RENEWAL_WINDOW_MS = millisecondsInDay;

/** Keeps the result for an older receipt from replacing that of a newer one. */
const verificationMutex = new Mutex();

const applyReceipt =
  (receipt: StoreReceipt): AppThunk<Promise<VerifiedEntitlement | null>> =>
  async (dispatch, _getState, {http}) => {
    try {
      const entitlement = await getBackendClient(http).verifyEntitlement(receipt);
      await dispatch(storeEntitlement(entitlement));
      dispatch(verificationEnded({failure: null}));
      return entitlement;
    } catch (error) {
      if (!(error instanceof BackendError)) {
        logError(error);
      }
      const isRejected = error instanceof BackendError && error.code === 'invalidReceipt';
      dispatch(verificationEnded({failure: isRejected ? 'rejected' : 'deferred'}));
      return null;
    }
  };

/** Verifies `receipt` and stores the result. After a failure it publishes that and resolves to null. */
export const verifyReceipt =
  (receipt: StoreReceipt): AppThunk<Promise<VerifiedEntitlement | null>> =>
  dispatch =>
    verificationMutex.runExclusive(() => dispatch(applyReceipt(receipt)));

/** Ends the paid tier if the store has no receipt. Never rejects: after a failure the last entitlement holds. */
const checkStoreReceipt =
  ({isVerificationDue}: {isVerificationDue: boolean}): AppThunk =>
  (dispatch, getState, {billing}) =>
    verificationMutex.runExclusive(async () => {
      // Undefined if the store is unavailable, which is permanent on a phone without one.
      const receipt = await billing.getCurrentReceipt().catch(() => undefined);
      if (receipt && isVerificationDue) {
        await dispatch(applyReceipt(receipt));
      } else if (receipt === null) {
        dispatch(verificationEnded({failure: null}));
        if (selectEntitlement(getState()).tier === 'paid') {
          await dispatch(storeEntitlement(FREE_ENTITLEMENT)).catch(logError);
        }
      }
    });

export const refreshEntitlement = () => checkStoreReceipt({isVerificationDue: true});

/**
 * Verifies on the free tier and near expiry. The store is queried in every case, because Google Play
 * sends no event for a refund, and the query retries a failed acknowledgement of a purchase.
 */
export const checkEntitlement =
  (): AppThunk =>
  (dispatch, getState, {clock}) => {
    const isVerificationDue = !selectHasPaidTier(getState(), clock.getNow() + RENEWAL_WINDOW_MS);
    return dispatch(checkStoreReceipt({isVerificationDue}));
  };

export const retryDeferredVerification = (): AppThunk => async (dispatch, getState) => {
  if (selectVerificationFailure(getState()) === 'deferred') {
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
