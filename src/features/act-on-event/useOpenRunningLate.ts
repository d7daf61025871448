import {CommonActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppNavigation} from '../../shared/navigation';

const MODAL_ROUTE_NAMES = ['AlarmRinging', 'FillSheet'];

/** For a screen of the root stack. Closes the modals first, because iOS cannot push above one. */
export function useOpenRunningLate() {
  const navigation = useAppNavigation();
  return useCallback(
    (eventTitle: string) => {
      navigation.dispatch(state => {
        const routes = state.routes.filter(({name}) => !MODAL_ROUTE_NAMES.includes(name));
        return CommonActions.reset({...state, routes, index: routes.length - 1});
      });
      navigation.navigate('RunningLate', {eventTitle});
    },
    [navigation],
  );
}
