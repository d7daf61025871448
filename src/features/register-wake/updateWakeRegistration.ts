import {BackendError, type WakeRegistration} from '@keychime/protocol';
import {Mutex} from 'async-mutex';
import {millisecondsInDay} from 'date-fns/constants';
import {shallowEqual} from 'react-redux';
import {getBackendClient} from '../../shared/api';
import type {AppThunk} from '../../shared/lib';
import {selectIsWakeAddressNeeded, selectPairedDesktopIds, selectWakeMode} from './wakeSelectors';
import {selectWakeState, updateWakeState, type WakeState} from './wakeSlice';

/** The backend keeps a registration for 30 days. */
const RENEWAL_INTERVAL_MS = millisecondsInDay;

const registrationMutex = new Mutex();

/** Resolves to false if `request` rejects with a `BackendError`. */
function tryBackendRequest(request: Promise<void>): Promise<boolean> {
  return request.then(
    () => true,
    error => (error instanceof BackendError ? false : Promise.reject(error)),
  );
}

function isRegistrationCurrent(
  stored: WakeState['registration'],
  {mode, apnsDeviceToken}: WakeRegistration,
  now: number,
): boolean {
  return (
    stored?.mode === mode &&
    stored.apnsDeviceToken === apnsDeviceToken &&
    Math.abs(now - stored.registeredAt) < RENEWAL_INTERVAL_MS
  );
}

/** Creates, replaces or discards the address on this phone. It sends no request. */
const updateLocalAddress =
  (): AppThunk =>
  async (dispatch, getState, {push}) => {
    const stored = selectWakeState(getState());
    const desktopIds = selectPairedDesktopIds(getState());
    const isNeeded = selectIsWakeAddressNeeded(getState());
    const isKnownToUnpairedDesktop = stored.desktopIds.some(id => !desktopIds.includes(id));
    // A first address is also new, because the iOS keychain keeps one from an earlier installation.
    if (isKnownToUnpairedDesktop || isNeeded !== (stored.address !== null)) {
      await push.unregister();
    }
    const address = isNeeded ? await push.register() : null;
    if (address !== stored.address) {
      await dispatch(
        updateWakeState({
          address,
          desktopIds,
          registration: null,
          hasRegistrationFailed: false,
          obsoleteAddresses: stored.obsoleteAddresses.concat(stored.address ?? []),
        }),
      );
    } else if (!shallowEqual(desktopIds, stored.desktopIds)) {
      await dispatch(updateWakeState({desktopIds}));
    }
    await push.setInstantDelivery(address !== null && selectWakeMode(getState()) === 'instant');
  };

/** Resolves to whether the backend has a current registration of `address`. */
const registerAddress =
  (address: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {clock, http, push}) => {
    // Undefined if APNs is unreachable.
    const deviceToken = await push.getDeviceToken().catch(() => undefined);
    const stored = selectWakeState(getState()).registration;
    const mode = selectWakeMode(getState());
    if (deviceToken === undefined) {
      return stored?.mode === mode;
    }
    const registration = {mode, apnsDeviceToken: deviceToken ?? undefined};
    if (isRegistrationCurrent(stored, registration, clock.getNow())) {
      return true;
    }
    // A request whose response is lost can still replace the earlier registration.
    await dispatch(updateWakeState({registration: null}));
    const isAccepted = await tryBackendRequest(
      getBackendClient(http).registerWakeAddress(address, registration),
    );
    if (isAccepted) {
      await dispatch(
        updateWakeState({registration: {...registration, registeredAt: clock.getNow()}}),
      );
    }
    return isAccepted;
  };

const removeObsoleteAddresses =
  (): AppThunk =>
  async (dispatch, getState, {http}) => {
    const {obsoleteAddresses} = selectWakeState(getState());
    for (const [index, address] of obsoleteAddresses.entries()) {
      if (!(await tryBackendRequest(getBackendClient(http).removeWakeAddress(address)))) {
        return;
      }
      await dispatch(updateWakeState({obsoleteAddresses: obsoleteAddresses.slice(index + 1)}));
    }
  };

/**
 * Makes the wake address and its registration match the calendars, desktops and pass mode. The next
 * call retries a failed request. Rejects only if the phone's storage or keychain fails.
 */
export const updateWakeRegistration =
  (): AppThunk =>
  (dispatch, getState, {http}) =>
    registrationMutex.runExclusive(async () => {
      if (http.backendUrl === null) {
        return;
      }
      await dispatch(updateLocalAddress());
      const stored = selectWakeState(getState());
      const hasRegistrationFailed =
        stored.address !== null && !(await dispatch(registerAddress(stored.address)));
      if (hasRegistrationFailed !== stored.hasRegistrationFailed) {
        await dispatch(updateWakeState({hasRegistrationFailed}));
      }
      await dispatch(removeObsoleteAddresses());
    });
