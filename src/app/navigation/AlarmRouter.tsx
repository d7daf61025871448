import {CommonActions, useNavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import {selectRingingGroup} from '../../entities/alarm';
import {selectLateEventTitle, useOpenRunningLate} from '../../features/act-on-event';
import {logError, useAppSelector} from '../../shared/lib';
import {useAppNavigation} from '../../shared/navigation';
import {useServices} from '../../shared/services';
import {drainEvents} from '../entry/drainEvents';

function useRingingRoute() {
  const navigation = useAppNavigation();
  const isRinging = useAppSelector(state => selectRingingGroup(state) !== undefined);
  const isOpen = useNavigationState(({routes}) => routes.some(({name}) => name === 'AlarmRinging'));

  useEffect(() => {
    if (isRinging && !isOpen) {
      Keyboard.dismiss();
      navigation.navigate('AlarmRinging');
    } else if (!isRinging && isOpen) {
      // Another screen can have opened above it, and must stay.
      navigation.dispatch(state => {
        const routes = state.routes.filter(({name}) => name !== 'AlarmRinging');
        return CommonActions.reset({...state, routes, index: routes.length - 1});
      });
    }
  }, [isOpen, isRinging, navigation]);
}

function useRunningLateRoute() {
  const store = useStore<RootState>();
  const {nativeEvents, clock} = useServices();
  const openRunningLate = useOpenRunningLate();

  useEffect(() => {
    async function handleRequests() {
      const request = (await drainEvents(nativeEvents, ['runningLateRequested'])).pop();
      const eventTitle =
        request && selectLateEventTitle(store.getState(), request.alarmIds, clock.getNow());
      if (eventTitle) {
        openRunningLate(eventTitle);
      }
    }
    handleRequests().catch(logError);
    return nativeEvents.onEventQueued(() => handleRequests().catch(logError));
  }, [clock, nativeEvents, openRunningLate, store]);
}

/** Keeps Alarm Ringing open while a group rings, and serves "Running late" from the native screen. */
export function AlarmRouter() {
  useRingingRoute();
  useRunningLateRoute();
  return null;
}
