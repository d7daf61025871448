import {millisecondsInHour} from 'date-fns/constants';
import {createEvent, type EventDraft} from '../dev/fakes/alarms/calendarFactories';

/** Returns the instant of `time` (UTC) on the given day of January 2027. The 11th is a Monday. */
export function parseTime(time: string, dayOfMonth = 11): number {
  return Date.parse(`2027-01-${dayOfMonth}T${time}Z`);
}

/** Returns "Design review", from 14:00 to 15:00 on 11 January 2027, with `changes` applied. */
export function createMeeting(changes: Partial<EventDraft & {startAt: number}> = {}) {
  return createEvent({
    id: 'review',
    title: 'Design review',
    startAt: parseTime('14:00'),
    endAt: parseTime('15:00'),
    ...changes,
  });
}

/** Returns `eventCount` consecutive one-hour meetings from 14:00 on 11 January 2027. */
export function createHourlyMeetings(eventCount: number) {
  return Array.from({length: eventCount}, (_, index) => {
    const startAt = parseTime('14:00') + index * millisecondsInHour;
    return createMeeting({id: `meeting-${index}`, startAt, endAt: startAt + millisecondsInHour});
  });
}

export function createAllDayEvent(startDate: string, endDate = startDate) {
  return createEvent({id: 'festival', title: 'Festival', startDate, endDate});
}
