import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {useServices, type CalendarEvent} from '../../shared/services';
import {useErrorReporting, type MenuItem} from '../../shared/ui';
import {pauseEvents, type PauseExtent} from './pauseAlarms';

/** Returns one item that pauses `events`, or "this time" and "every time" if one of them recurs. */
export function usePauseMenuItems(events: CalendarEvent[]): MenuItem[] {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const {clock} = useServices();

  const createItem = (label: string, extent: PauseExtent): MenuItem => ({
    label,
    icon: extent === 'thisTime' ? 'pause' : 'bell-off',
    onPress: () => reportErrors(() => dispatch(pauseEvents(events, extent, clock.getNow()))),
  });

  if (events.some(event => event.isRecurring)) {
    return [
      createItem(t('alarms.pause.thisTime'), 'thisTime'),
      createItem(t('alarms.pause.everyTime'), 'everyTime'),
    ];
  }
  return [createItem(t('alarms.pause.event', {count: events.length}), 'thisTime')];
}
