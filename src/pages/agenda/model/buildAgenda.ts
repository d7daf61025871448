import {
  formatEventTitle,
  formatInstant,
  getDay,
  getDayEvents,
  joinDetails,
  removeDuplicates,
  type Day,
  type TimedEvent,
} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import {addDaysToDate, formatDate, formatTime, toLocalDate} from '../../../shared/lib';
import type {
  Calendar,
  CalendarEvent,
  PrintDocument,
  RegionalSettings,
} from '../../../shared/services';

/** `time` is absent for an all-day event. */
export type AgendaRow = {
  id: string;
  time?: string;
  title: string;
  detail: string;
  isConfirmed: boolean;
};

export function formatLongDate(date: string, locale: string, includesYear = false): string {
  const year = includesYear ? 'numeric' : undefined;
  return formatDate(date, locale, {weekday: 'long', day: 'numeric', month: 'long', year});
}

/** Marks an event that began before `day` or that ends after it. */
function describeSpan({startAt, endAt}: TimedEvent, day: Day, settings: RegionalSettings): string {
  const endsNextDay = toLocalDate(endAt, settings.timeZone) === addDaysToDate(day.date, 1);
  return joinDetails([
    startAt < day.startAt && t('agenda.since', {time: formatInstant(startAt, day.date, settings)}),
    endsNextDay
      ? t('agenda.untilNextDay', {time: formatTime(endAt, settings)})
      : endAt > startAt && t('agenda.until', {time: formatInstant(endAt, day.date, settings)}),
  ]);
}

export function buildAgendaRows(
  events: CalendarEvent[],
  calendars: Calendar[],
  date: string,
  settings: RegionalSettings,
): AgendaRow[] {
  const day = getDay(date, settings.timeZone);
  return getDayEvents(removeDuplicates(events), day).map(event => ({
    id: event.id,
    time: event.isAllDay ? undefined : formatTime(Math.max(event.startAt, day.startAt), settings),
    title: formatEventTitle(event.title),
    detail: joinDetails([
      event.status !== 'confirmed' && t(`agenda.status.${event.status}`),
      !event.isAllDay && describeSpan(event, day, settings),
      event.location || calendars.find(({id}) => id === event.calendarId)?.title,
    ]),
    isConfirmed: event.status === 'confirmed',
  }));
}

export function buildPrintDocument(rows: AgendaRow[], date: string, locale: string): PrintDocument {
  return {
    fileName: t('agenda.fileName', {date}),
    title: formatLongDate(date, locale, true),
    subtitle: t('agenda.eventCount', {count: rows.length}),
    rows: rows.map(({time = t('alarms.allDay'), title, detail}) => ({time, title, detail})),
  };
}
