import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {selectConnection} from '../model/connectionsSlice';
import {probeDesktop} from '../model/routeCache';

const POLL_INTERVAL_MS = 5000;

/** Returns the connection. Probes on focus, and polls in the states that end on the desktop's side. */
export function useLiveConnection(desktopId: string) {
  const dispatch = useAppDispatch();
  const {appLifecycle} = useServices();
  const isFocused = useIsFocused();
  const connection = useAppSelector(state => selectConnection(state, desktopId));
  const {status, isProbing, indexing} = connection;
  const awaitsDesktop = status === 'unreachable' || status === 'desktopUnpaid' || indexing !== null;
  const isPolling = isFocused && !isProbing && awaitsDesktop;

  useEffect(() => {
    if (isFocused) {
      dispatch(probeDesktop(desktopId));
    }
  }, [desktopId, dispatch, isFocused]);

  useEffect(() => {
    if (isPolling) {
      const timer = setInterval(() => {
        if (appLifecycle.isForeground()) {
          dispatch(probeDesktop(desktopId));
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [appLifecycle, desktopId, dispatch, isPolling]);

  return connection;
}
