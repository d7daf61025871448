import type {RegionalSettings} from '../services';
import {getDateTimeFormat} from './dateTimeFormatCache';

/** Returns the time of day in the phone's 12- or 24-hour format. */
export function formatTime(
  instant: number,
  {locale, timeZone, is24HourClock}: RegionalSettings,
): string {
  const hourOptions = is24HourClock
    ? ({hour: '2-digit', hourCycle: 'h23'} as const)
    : ({hour: 'numeric', hourCycle: 'h12'} as const);
  return getDateTimeFormat(locale, {timeZone, minute: '2-digit', ...hourOptions}).format(instant);
}

/** Formats the calendar date `date` (`yyyy-MM-dd`). */
export function formatDate(
  date: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateTimeFormat(locale, {...options, timeZone: 'UTC'}).format(Date.parse(date));
}

/** Returns one part of the formatted wall-clock time `dateTime` (`yyyy-MM-ddTHH:mm:ss`). */
export function formatDatePart(
  dateTime: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
  partType: Intl.DateTimeFormatPartTypes,
): string | undefined {
  const parts = getDateTimeFormat(locale, {...options, timeZone: 'UTC'}).formatToParts(
    Date.parse(`${dateTime}Z`),
  );
  return parts.find(({type}) => type === partType)?.value;
}
