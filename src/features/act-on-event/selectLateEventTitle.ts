import {getExpiresAt, selectAlarms} from '../../entities/alarm';
import {formatEventTitle} from '../../entities/calendar';

/** Returns the title of the first, most urgent event of a group, unless that event has ended. */
export function selectLateEventTitle(
  state: RootState,
  alarmIds: string[],
  now: number,
): string | undefined {
  const alarm = selectAlarms(state).find(({id}) => id === alarmIds[0]);
  return alarm && now < getExpiresAt(alarm) ? formatEventTitle(alarm.eventTitle) : undefined;
}
