import {millisecondsInSecond} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';
import {useServices} from '../services';

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, millisecondsInSecond / 2);
  return () => clearInterval(timer);
}

/** Returns `selectValue(now)`, and renders again only when that changes. */
export function useClockValue<Value extends number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

/** Returns the time rounded down to `resolutionMs`. */
export function useNow(resolutionMs: number): number {
  return useClockValue(now => Math.floor(now / resolutionMs) * resolutionMs);
}
