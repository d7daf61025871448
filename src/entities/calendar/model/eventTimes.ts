import {addDaysToDate, toInstant} from '../../../shared/lib/timeZone';
import type {CalendarEvent} from '../../../shared/services';

export const LOOKAHEAD_DAY_COUNT = 30;

export type TimedEvent = Extract<CalendarEvent, {isAllDay: false}>;

/** `endAt` is exclusive. */
export type Day = {date: string; startAt: number; endAt: number};

export function getDay(date: string, timeZone: string): Day {
  return {
    date,
    startAt: toInstant(date, '00:00', timeZone),
    endAt: toInstant(addDaysToDate(date, 1), '00:00', timeZone),
  };
}

export function getEventEndAt(event: CalendarEvent, timeZone: string): number {
  return event.isAllDay ? getDay(event.endDate, timeZone).endAt : event.endAt;
}

/** Copies of one event in several calendars have the same key. */
export function getDuplicateKey(event: CalendarEvent): string {
  return event.isAllDay
    ? `${event.startDate}/${event.endDate}/${event.title}`
    : `${event.startAt}/${event.endAt}/${event.title}`;
}

/** Keeps one of the copies that have the same status. */
export function removeDuplicates<Event extends CalendarEvent>(events: Event[]): Event[] {
  return [...new Map(events.map(event => [event.status + getDuplicateKey(event), event])).values()];
}

function compareEvents(left: CalendarEvent, right: CalendarEvent): number {
  if (left.isAllDay || right.isAllDay) {
    return Number(right.isAllDay) - Number(left.isAllDay);
  }
  return left.startAt - right.startAt || left.endAt - right.endAt;
}

function isOnDay(event: CalendarEvent, day: Day): boolean {
  if (event.isAllDay) {
    return event.startDate <= day.date && day.date <= event.endDate;
  }
  return event.startAt < day.endAt && (event.startAt >= day.startAt || event.endAt > day.startAt);
}

/** Returns the events that overlap `day`: all-day events first, then by start. */
export function getDayEvents(events: CalendarEvent[], day: Day): CalendarEvent[] {
  return events.filter(event => isOnDay(event, day)).sort(compareEvents);
}

/** Returns the confirmed timed events that have not ended at `now`, by start. */
export function getUpcomingEvents(events: CalendarEvent[], now: number): TimedEvent[] {
  return removeDuplicates(
    events
      .filter(event => !event.isAllDay)
      .filter(event => event.status === 'confirmed' && event.endAt > now),
  ).sort(compareEvents);
}
