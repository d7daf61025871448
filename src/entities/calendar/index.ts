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
  LOOKAHEAD_DAY_COUNT,
  removeDuplicates,
  type Day,
  type TimedEvent,
} from './model/eventTimes';
export {readEvents, refreshCalendar} from './model/refreshCalendar';
export {CalendarLoading} from './ui/CalendarLoading';
export {DayHeading} from './ui/DayHeading';
export {EventLine} from './ui/EventLine';
