import {millisecondsInDay} from 'date-fns/constants';
import {addDaysToDate, toInstant, toLocalDate} from '../../../shared/lib/timeZone';
import type {CalendarEvent} from '../../../shared/services';
import {getDay, getDuplicateKey, LOOKAHEAD_DAY_COUNT} from '../../calendar/@x/alarm';
import {groupByKey} from '../lib/groupByKey';

type Timing = {
  startAt: number;
  endAt: number;
  /** Both are present for one day of an all-day event. */
  date?: string;
  allDayFireAt?: number;
};

/** A timed event, or one day of an all-day event. */
export type Occurrence = {
  event: CalendarEvent;
  timing: Timing;
  /** `event` and its duplicates. */
  copies: CalendarEvent[];
  exclusionReason?: 'declined' | 'cancelled' | 'duplicate';
};

type Input = {now: number; timeZone: string; events: CalendarEvent[]; allDayTime: string};

/** Returns a function that lists the timings of an event inside the planning range. */
function createTimingLookup({now, timeZone, allDayTime}: Input) {
  const rangeEndAt = now + LOOKAHEAD_DAY_COUNT * millisecondsInDay;
  const today = toLocalDate(now, timeZone);
  const dates = Array.from({length: LOOKAHEAD_DAY_COUNT + 1}, (_, index) =>
    addDaysToDate(today, index),
  );
  // Time zone conversions are slow, so each date is converted at most once.
  const timingsByDate = new Map<string, Required<Timing>>();

  function getDayTiming(date: string) {
    const timing = timingsByDate.get(date) ?? {
      ...getDay(date, timeZone),
      allDayFireAt: toInstant(date, allDayTime, timeZone),
    };
    timingsByDate.set(date, timing);
    return timing;
  }

  return (event: CalendarEvent): Timing[] => {
    if (!event.isAllDay) {
      return event.startAt <= rangeEndAt ? [event] : [];
    }
    return dates
      .filter(date => event.startDate <= date && date <= event.endDate)
      .map(getDayTiming)
      .filter(({allDayFireAt}) => allDayFireAt <= rangeEndAt);
  };
}

/** Chooses by id, so that the result does not depend on the order in which events are read. */
function findPrimaryCopy(copies: CalendarEvent[]): CalendarEvent | undefined {
  let primaryCopy: CalendarEvent | undefined;
  for (const copy of copies) {
    if (copy.status === 'confirmed' && (!primaryCopy || copy.id < primaryCopy.id)) {
      primaryCopy = copy;
    }
  }
  return primaryCopy;
}

export function listOccurrences(input: Input): Occurrence[] {
  const getTimings = createTimingLookup(input);
  const occurrences: Occurrence[] = [];
  for (const copies of groupByKey(input.events, getDuplicateKey).values()) {
    const primaryCopy = findPrimaryCopy(copies);
    for (const event of copies) {
      const reason = event.status === 'confirmed' ? 'duplicate' : event.status;
      const exclusionReason = event === primaryCopy ? undefined : reason;
      for (const timing of getTimings(event)) {
        occurrences.push({event, timing, copies, exclusionReason});
      }
    }
  }
  return occurrences;
}
