export {findJoinUrl} from './lib/findJoinUrl';
export * from './lib/formatEvent';
export {
  calendarChoicesReducer,
  calendarReducer,
  calendarUpdated,
  loadCalendarChoices,
  selectCalendarRefreshedAt,
  selectCalendars,
  selectCalendarStatus,
  selectEnabledCalendars,
  selectEvents,
  selectHasEnabledCalendar,
  selectNewCalendars,
  selectStoredChoices,
  setCalendarEnabled,
} from './model/calendarSlice';
export {
  getDay,
  getDayEvents,
  getUpcomingEvents,
  removeDuplicates,
  type Day,
  type TimedEvent,
} from './model/eventTimes';
export {readEvents, refreshCalendar} from './model/refreshCalendar';
export {DayHeading, EventLine} from './ui/EventLine';
