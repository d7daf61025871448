import {millisecondsInDay} from 'date-fns/constants';
import {
  getRingAt,
  isPending,
  MAX_PENDING_ALARM_COUNT,
  selectAlarms,
  selectSchedule,
} from '../../../entities/alarm';
import {
  formatEventTitle,
  formatShortDate,
  getUpcomingEvents,
  LOOKAHEAD_DAY_COUNT,
  selectCalendarStatus,
  selectEvents,
  selectHasEnabledCalendar,
} from '../../../entities/calendar';
import {selectSettings} from '../../../entities/settings';
import {getAppearance} from '../../../shared/config';
import {formatTime, toLocalDate} from '../../../shared/lib';
import type {AlarmPlan, RegionalSettings} from '../../../shared/services';
import {buildAlarmGroups} from '../lib/buildAlarmGroups';
import {buildCountdowns} from '../lib/buildCountdowns';
import {buildTestGroup} from '../lib/buildTestGroup';

function selectCompleteUntil(state: RootState, now: number): number | undefined {
  const ringInstants = selectAlarms(state)
    .filter(alarm => isPending(alarm, now))
    .map(getRingAt);
  if (selectCalendarStatus(state) !== 'ready' || ringInstants.length === MAX_PENDING_ALARM_COUNT) {
    return ringInstants.at(-1);
  }
  return selectHasEnabledCalendar(state)
    ? now + LOOKAHEAD_DAY_COUNT * millisecondsInDay
    : undefined;
}

export function buildAlarmPlan(
  state: RootState,
  now: number,
  regionalSettings: RegionalSettings,
): AlarmPlan {
  const {timeZone, locale} = regionalSettings;
  const {alarms, testAlarmAt} = selectSchedule(state);
  const {rampSeconds, themeName} = selectSettings(state);
  const events = selectEvents(state);
  const upcomingEvents = getUpcomingEvents(events, now).slice(0, MAX_PENDING_ALARM_COUNT);

  return {
    version: 1,
    groups: [
      ...buildAlarmGroups(alarms, events, regionalSettings),
      ...(testAlarmAt === null ? [] : [buildTestGroup(testAlarmAt)]),
    ],
    countdowns: buildCountdowns(upcomingEvents, regionalSettings),
    upcomingEvents: upcomingEvents.map(({title, startAt, endAt}) => ({
      title: formatEventTitle(title),
      // Native code can show the plan days later, when "Today" would be wrong.
      dayLabel: formatShortDate(toLocalDate(startAt, timeZone), locale),
      timeLabel: formatTime(startAt, regionalSettings),
      endAt,
    })),
    completeUntil: selectCompleteUntil(state, now),
    rampSeconds,
    appearance: getAppearance(themeName),
  };
}
