import {z} from 'zod';
import {
  ALARM_KINDS,
  ALARM_STATES,
  scheduleUpdated,
  selectSchedule,
  SKIP_REASONS,
  type ScheduledAlarm,
} from '../../../entities/alarm';
import {
  calendarUpdated,
  findJoinUrl,
  selectCalendarRefreshedAt,
  selectEvents,
} from '../../../entities/calendar';
import {defineRecord, type AppThunk} from '../../../shared/lib';
import type {CalendarEvent} from '../../../shared/services';

const alarmSchema: z.ZodType<ScheduledAlarm> = z.object({
  id: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  eventStartAt: z.number(),
  eventEndAt: z.number(),
  date: z.iso.date().optional(),
  fireAt: z.number(),
  kind: z.enum(ALARM_KINDS),
  state: z.enum(ALARM_STATES),
  snoozedUntil: z.number().optional(),
  skipReason: z.enum(SKIP_REASONS).optional(),
  isUnanswered: z.boolean().optional(),
});

const eventFieldsSchema = z.object({
  id: z.string(),
  seriesId: z.string(),
  calendarId: z.string(),
  title: z.string(),
  status: z.enum(['confirmed', 'declined', 'cancelled']),
  isRecurring: z.boolean().optional(),
  location: z.string().optional(),
  url: z.string().optional(),
});

const eventSchema: z.ZodType<CalendarEvent> = z.discriminatedUnion('isAllDay', [
  eventFieldsSchema.extend({isAllDay: z.literal(false), startAt: z.number(), endAt: z.number()}),
  eventFieldsSchema.extend({
    isAllDay: z.literal(true),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
  }),
]);

const {readRecord, writeRecord} = defineRecord(
  'alarmSchedule',
  z.object({
    alarms: z.array(alarmSchema),
    /** The events of `alarms`, from which planning continues if the calendar cannot be read. */
    events: z.array(eventSchema),
    refreshedAt: z.number().nullable(),
    testAlarmAt: z.number().nullable(),
  }),
);

export const loadSchedule =
  (): AppThunk =>
  async (dispatch, _getState, {deviceStorage}) => {
    const record = await readRecord(deviceStorage);
    if (record) {
      const {alarms, testAlarmAt, events, refreshedAt} = record;
      dispatch(scheduleUpdated({alarms, testAlarmAt}));
      dispatch(calendarUpdated({events, refreshedAt}));
    }
  };

export const storeSchedule =
  (): AppThunk =>
  (_dispatch, getState, {deviceStorage}) => {
    const state = getState();
    const {alarms, testAlarmAt} = selectSchedule(state);
    const eventIds = new Set(alarms.map(({eventId}) => eventId));
    const events = selectEvents(state)
      .filter(({id}) => eventIds.has(id))
      // Notes can be very long, and an alarm needs only their meeting link.
      .map(event => ({...event, notes: undefined, url: findJoinUrl(event)}));
    const refreshedAt = selectCalendarRefreshedAt(state);
    return writeRecord(deviceStorage, {alarms, events, refreshedAt, testAlarmAt});
  };
