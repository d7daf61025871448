import {millisecondsInMinute} from 'date-fns/constants';
import {useAppSelector, useNow} from '../../shared/lib';
import {useServices} from '../../shared/services';
import {selectHasPaidTier} from './entitlementSlice';
import {selectVerificationFailure} from './verificationSlice';

/** `unverified`: the store has a receipt that awaits verification. `unavailable`: no backend. */
export function useTierStatus(): 'free' | 'paid' | 'unverified' | 'unavailable' {
  const {backendUrl} = useServices().http;
  const now = useNow(millisecondsInMinute);
  const hasPaidTier = useAppSelector(state => selectHasPaidTier(state, now));
  const failure = useAppSelector(selectVerificationFailure);
  if (backendUrl === null) {
    return 'unavailable';
  }
  if (hasPaidTier) {
    return 'paid';
  }
  return failure === 'deferred' ? 'unverified' : 'free';
}
