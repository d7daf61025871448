import {groupByKey, LISTED_DAY_COUNT, type ScheduledAlarm} from '../../../entities/alarm';
import {getDay, getDayEvents} from '../../../entities/calendar';
import {addDaysToDate} from '../../../shared/lib';
import type {CalendarEvent} from '../../../shared/services';

export type EventItem = {event: CalendarEvent; date: string; alarms: ScheduledAlarm[]};
type DaySection = {key: string; data: EventItem[]};

/** Lists an all-day event on each of its days, and a timed event on the first day that it overlaps. */
export function buildDaySections(
  events: CalendarEvent[],
  alarms: ScheduledAlarm[],
  today: string,
  timeZone: string,
): DaySection[] {
  const alarmsByEventId = groupByKey(alarms, alarm => alarm.eventId);
  const getAlarms = (event: CalendarEvent, date: string) =>
    (alarmsByEventId.get(event.id) ?? []).filter(alarm =>
      event.isAllDay ? alarm.date === date : alarm.eventStartAt === event.startAt,
    );

  return Array.from({length: LISTED_DAY_COUNT}, (_, dayIndex) => {
    const day = getDay(addDaysToDate(today, dayIndex), timeZone);
    const data = getDayEvents(events, day)
      .filter(event => dayIndex === 0 || event.isAllDay || event.startAt >= day.startAt)
      .map(event => ({event, date: day.date, alarms: getAlarms(event, day.date)}));
    return {key: day.date, data};
  });
}

/** Also removes the days that have no event left. */
export function removeEndedEvents(sections: DaySection[], now: number): DaySection[] {
  return sections
    .map(({key, data}) => ({
      key,
      data: data.filter(({event}) => event.isAllDay || event.endAt > now),
    }))
    .filter(({data}) => data.length > 0);
}
