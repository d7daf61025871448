import {millisecondsInDay, millisecondsInSecond} from 'date-fns/constants';
import {getDateTimeFormat} from './dateTimeFormatCache';

/** Returns the offset of `timeZone` from UTC at `instant`. */
function getUtcOffsetMs(instant: number, timeZone: string): number {
  // Numeric en-US output has the same field order on every engine, Hermes included.
  const text = getDateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }).format(instant);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.split(/\D+/).map(Number);
  // With hour12: false, some engines print midnight as 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  if (Number.isNaN(wallClockTime)) {
    throw new Error(`Cannot parse the time "${text}" in timeZone "${timeZone}".`);
  }
  return wallClockTime - Math.floor(instant / millisecondsInSecond) * millisecondsInSecond;
}

/** Returns the wall-clock time of `instant` as `yyyy-MM-ddTHH:mm:ss`. */
export function toLocalDateTime(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString().slice(0, 19);
}

/** Returns the calendar date of `instant` as `yyyy-MM-dd`. */
export function toLocalDate(instant: number, timeZone: string): string {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

/**
 * Returns the instant of `date` (`yyyy-MM-dd`) at `time` (`HH:mm`). A repeated time resolves to its
 * first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function toInstant(date: string, time: string, timeZone: string): number {
  const wallClockTime = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset =
    wallClockTime - getUtcOffsetMs(wallClockTime - millisecondsInDay, timeZone);
  const withLaterOffset =
    wallClockTime - getUtcOffsetMs(wallClockTime + millisecondsInDay, timeZone);
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    instant => instant + getUtcOffsetMs(instant, timeZone) === wallClockTime,
  );
  return exactInstant ?? withEarlierOffset;
}

/** Adds `dayCount` calendar days to `date` (`yyyy-MM-dd`). */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
