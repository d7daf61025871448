import {millisecondsInSecond} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';
import {useServices} from '../services';

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, millisecondsInSecond / 2);
  return () => clearInterval(timer);
}

/** Returns the time rounded down to `resolutionMs`, and renders again only when that changes. */
export function useNow(resolutionMs: number): number {
  const {clock} = useServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getNow() / resolutionMs) * resolutionMs,
  );
}
