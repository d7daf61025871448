import {formatDate, formatTime, toLocalDate} from '../../../shared/lib';
import type {RegionalSettings} from '../../../shared/services';

const MAX_DATE = Date.UTC(9999, 0);

/** The sender of a mail or a pass chooses its date, which can be outside the range that formats. */
export function isKnownDate(date: number | null | undefined): date is number {
  return typeof date === 'number' && date > 0 && date < MAX_DATE;
}

/** Returns a date such as `12 Jan`, with its year unless that is the year of `now`. */
export function formatShortDate(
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

export function formatShortDateTime(
  instant: number,
  now: number,
  settings: RegionalSettings,
): string {
  return `${formatShortDate(instant, now, settings)} ${formatTime(instant, settings)}`;
}
