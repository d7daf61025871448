import {millisecondsInMinute} from 'date-fns/constants';
import {useMemo} from 'react';
import {
  isPending,
  MAX_PENDING_ALARM_COUNT,
  selectAlarms,
  selectPauses,
} from '../../../entities/alarm';
import {selectEvents} from '../../../entities/calendar';
import {selectSettings} from '../../../entities/settings';
import {
  toInstant,
  toLocalDate,
  useAppSelector,
  useNow,
  useRegionalSettings,
} from '../../../shared/lib';
import {buildDaySections, removeEndedEvents, type EventItem} from './buildDaySections';

export function useAlarmList() {
  const now = useNow(millisecondsInMinute);
  const {timeZone} = useRegionalSettings();
  const events = useAppSelector(selectEvents);
  const alarms = useAppSelector(selectAlarms);
  const pauses = useAppSelector(selectPauses);
  const allDayTime = useAppSelector(state => selectSettings(state).allDayTime);

  const today = toLocalDate(now, timeZone);
  const sections = useMemo(
    () => buildDaySections(events, alarms, today, timeZone),
    [events, alarms, today, timeZone],
  );
  const pendingAlarms = alarms.filter(alarm => isPending(alarm, now));
  const hasAllDayTimePassed = toInstant(today, allDayTime, timeZone) <= now;

  return {
    today,
    sections: removeEndedEvents(sections, now),
    runningPauses: pauses.filter(({until}) => until > now),
    nextAlarm: pendingAlarms[0],
    /** Present only if the alarm limit truncates the plan. */
    lastAlarm: pendingAlarms[MAX_PENDING_ALARM_COUNT - 1],
    hasStarted: ({event, date}: EventItem) =>
      event.isAllDay ? date === today && hasAllDayTimePassed : event.startAt <= now,
  };
}
