import {formatShortDate, isKnownDate} from '../../../entities/desktop';
import {formatTime, toLocalDate} from '../../../shared/lib';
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
  const isToday = toLocalDate(instant, settings.timeZone) === toLocalDate(now, settings.timeZone);
  return isToday ? formatTime(instant, settings) : formatShortDate(instant, now, settings);
}
