import {isKnownDate} from '../../../entities/desktop';
import {formatDate, formatTime, toLocalDate} from '../../../shared/lib';
import type {RegionalSettings} from '../../../shared/services';

/** Returns the time for today, the day and month for this year, and otherwise also the year. */
export function formatResultDate(
  instant: number | null,
  now: number,
  settings: RegionalSettings,
): string {
  if (!isKnownDate(instant)) {
    return '';
  }
  const date = toLocalDate(instant, settings.timeZone);
  const today = toLocalDate(now, settings.timeZone);
  if (date === today) {
    return formatTime(instant, settings);
  }
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDate(date, settings.locale, {day: 'numeric', month: 'short', year});
}
