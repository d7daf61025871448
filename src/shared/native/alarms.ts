import type {AlarmScheduler, CalendarReader} from '../services';
import NativeAlarms from './specs/NativeKeychimeAlarms';
import NativeCalendar from './specs/NativeKeychimeCalendar';
import {toUnsubscribe} from './toUnsubscribe';

export const calendar: CalendarReader = {
  getCalendars: async () => JSON.parse(await NativeCalendar.getCalendars()),
  getEvents: async (calendarIds, from, to) =>
    JSON.parse(await NativeCalendar.getEvents(calendarIds, from, to)),
  onChange: listener => toUnsubscribe(NativeCalendar.onCalendarChanged(listener)),
};

export const alarmScheduler: AlarmScheduler = {
  setPlan: plan => NativeAlarms.setPlan(JSON.stringify(plan)),
  getRingingGroupIds: () => NativeAlarms.getRingingGroupIds(),
  stopGroup: groupId => NativeAlarms.stopGroup(groupId),
  snoozeGroup: (groupId, snoozedUntil) => NativeAlarms.snoozeGroup(groupId, snoozedUntil),
};
