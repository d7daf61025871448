import {useCallback} from 'react';
import {logError, useAppDispatch} from '../../../shared/lib';
import {rescheduleAlarms} from './rescheduleAlarms';

/** Returns a function that starts a run. The store holds its failures for the screens to show. */
export function useRescheduling(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(rescheduleAlarms()).catch(logError);
  }, [dispatch]);
}
