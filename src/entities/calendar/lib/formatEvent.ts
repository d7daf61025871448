import {t} from '../../../shared/i18n';
import {addDaysToDate, formatDate, formatTime, toLocalDate} from '../../../shared/lib';
import type {CalendarEvent, RegionalSettings} from '../../../shared/services';

export function formatEventTitle(title: string): string {
  return title.trim() || t('alarms.untitledEvent');
}

export function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns, for example, "14:00–15:00 · Room 4". */
export function formatEventDetail(event: CalendarEvent, settings: RegionalSettings): string {
  const timeRange = event.isAllDay
    ? t('alarms.allDay')
    : `${formatTime(event.startAt, settings)}–${formatTime(event.endAt, settings)}`;
  return joinDetails([timeRange, event.location]);
}

export function formatShortDate(date: string, locale: string): string {
  return formatDate(date, locale, {weekday: 'short', day: 'numeric', month: 'short'});
}

export function formatDayLabel(date: string, today: string, locale: string): string {
  if (date === today) {
    return t('alarms.todayWithDate', {date: formatShortDate(date, locale)});
  }
  return date === addDaysToDate(today, 1) ? t('alarms.tomorrow') : formatShortDate(date, locale);
}

/** Returns the time of `instant`, preceded by its date unless that is `impliedDate`. */
export function formatInstant(
  instant: number,
  impliedDate: string,
  settings: RegionalSettings,
): string {
  const date = toLocalDate(instant, settings.timeZone);
  const time = formatTime(instant, settings);
  return date === impliedDate ? time : `${formatShortDate(date, settings.locale)} ${time}`;
}
