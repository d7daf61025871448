import {formatDate, formatTime, toLocalDate} from '../../../shared/lib';
import type {RegionalSettings} from '../../../shared/services';

/** Returns a date such as `12 Jan`, with its year unless that is the year of `now`. */
export function formatPassDate(
  instant: number,
  now: number,
  {locale, timeZone}: RegionalSettings,
): string {
  const date = toLocalDate(instant, timeZone);
  const isCurrentYear = date.slice(0, 4) === toLocalDate(now, timeZone).slice(0, 4);
  return formatDate(date, locale, {
    day: 'numeric',
    month: 'short',
    ...(!isCurrentYear && {year: 'numeric'}),
  });
}

export function formatPassDateTime(
  instant: number,
  now: number,
  settings: RegionalSettings,
): string {
  return `${formatPassDate(instant, now, settings)} ${formatTime(instant, settings)}`;
}
