import {millisecondsInHour} from 'date-fns/constants';
import {toLocalDate} from '../../../shared/lib/timeZone';
import type {CalendarEvent} from '../../../shared/services';
import {getDay, getDuplicateKey, getEventEndAt, getUpcomingEvents} from '../../calendar/@x/alarm';

/** The latest instant that a `Date` can hold. */
const MAX_INSTANT = 8.64e15;

/** `from` is inclusive and `until` is exclusive. */
export type Pause = {
  scope: 'event' | 'all';
  eventId?: string;
  /** Identifies the event after a sync has changed its id. */
  duplicateKey?: string;
  /** Present if every occurrence of a recurring event is paused. */
  seriesId?: string;
  eventTitle?: string;
  from: number;
  until: number;
};

export type PausePeriod = 'nextEvent' | 'hour' | 'evening';

function containsInstant({from, until}: Pause, instant: number): boolean {
  return from <= instant && instant < until;
}

export function isPauseOfEvent(pause: Pause, event: CalendarEvent): boolean {
  if (pause.scope !== 'event') {
    return false;
  }
  return pause.seriesId
    ? pause.seriesId === event.seriesId
    : pause.eventId === event.id || pause.duplicateKey === getDuplicateKey(event);
}

/** Returns whether `pause` skips an alarm of `event` that would ring at `ringAt`. */
export function isSkippedByPause(pause: Pause, event: CalendarEvent, ringAt: number): boolean {
  return (
    (containsInstant(pause, ringAt) ||
      (!event.isAllDay && containsInstant(pause, event.startAt))) &&
    (pause.scope === 'all' || isPauseOfEvent(pause, event))
  );
}

export function createEventPause(event: CalendarEvent, from: number, timeZone: string): Pause {
  // A timed event can have no duration, so its pause includes the end instant.
  const until = getEventEndAt(event, timeZone) + (event.isAllDay ? -1 : 1);
  return {
    scope: 'event',
    eventId: event.id,
    duplicateKey: getDuplicateKey(event),
    eventTitle: event.title,
    from,
    until,
  };
}

export function createSeriesPause({seriesId, title}: CalendarEvent, from: number): Pause {
  return {scope: 'event', seriesId, eventTitle: title, from, until: MAX_INSTANT};
}

/** Returns undefined for `nextEvent` if no timed event starts after `from`. */
export function createPeriodPause(
  period: PausePeriod,
  from: number,
  timeZone: string,
  events: CalendarEvent[],
): Pause | undefined {
  switch (period) {
    case 'hour':
      return {scope: 'all', from, until: from + millisecondsInHour};
    case 'evening':
      return {scope: 'all', from, until: getDay(toLocalDate(from, timeZone), timeZone).endAt - 1};
    case 'nextEvent': {
      const event = getUpcomingEvents(events, from).find(({startAt}) => startAt > from);
      return event && createEventPause(event, from, timeZone);
    }
  }
}

/** An expired pause still skips the end-of-event alarm of an event that started inside it. */
function canSkipAlarms(pause: Pause, events: CalendarEvent[], now: number): boolean {
  return (
    pause.until > now ||
    events.some(
      event => !event.isAllDay && event.endAt > now && containsInstant(pause, event.startAt),
    )
  );
}

/** Adds `newPause`, which replaces a running pause of the same target, and drops obsolete pauses. */
export function mergePause(pauses: Pause[], newPause: Pause, events: CalendarEvent[]): Pause[] {
  const isReplaced = (pause: Pause) =>
    pause.eventId === newPause.eventId &&
    pause.seriesId === newPause.seriesId &&
    pause.until > newPause.from;
  return [
    ...pauses.filter(pause => !isReplaced(pause) && canSkipAlarms(pause, events, newPause.from)),
    newPause,
  ];
}
