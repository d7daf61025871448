import {DATE_STYLES, isValidDateFormat, MAX_DAY_OFFSET} from '@keychime/protocol';
import {secondsInDay, secondsInHour, secondsInMinute, secondsInWeek} from 'date-fns/constants';
import type {BodyBuilder} from './BodyBuilder';
import {appendManualBlank} from './commonBlanks';

/** Months and years are absent because their length varies. */
const SECONDS_BY_UNIT: Record<string, number> = {
  s: 1,
  m: secondsInMinute,
  h: secondsInHour,
  d: secondsInDay,
  D: secondsInDay,
  w: secondsInWeek,
};

type DateMacro = {
  macro: string;
  /** Undefined if the macro's format has no Unicode pattern. */
  dateFormat: string | undefined;
  /** NaN if the offset has no fixed length. */
  offsetSeconds: number;
};

/** Sums terms such as `+2d -3h`. Returns NaN for a unit with no fixed length. */
export function parseOffsetSeconds(offsetText: string): number {
  const terms = offsetText.replace(/\s/g, '').match(/[+-]?\d+[A-Za-z]?/g) ?? [];
  return terms.reduce(
    (sum, term) => sum + parseInt(term, 10) * (SECONDS_BY_UNIT[term.slice(-1)] ?? NaN),
    0,
  );
}

function getPatternLetters(dateFormat: string): string {
  return DATE_STYLES.some(style => style === dateFormat)
    ? 'yMd'
    : dateFormat.replace(/'[^']*'/g, '');
}

/** Appends a blank that fills itself, or a manual one if the format or offset is unsupported. */
export function appendDateBlank(
  builder: BodyBuilder,
  {macro, dateFormat, offsetSeconds}: DateMacro,
): void {
  if (dateFormat === undefined || !isValidDateFormat(dateFormat)) {
    appendManualBlank(builder, macro, {name: 'date'});
    return;
  }
  const letters = getPatternLetters(dateFormat);
  const name = /[yMdDE]/.test(letters) ? 'date' : 'time';
  const dayOffset = offsetSeconds / secondsInDay;

  if (Number.isInteger(dayOffset) && Math.abs(dayOffset) <= MAX_DAY_OFFSET) {
    builder.appendBlank(
      {name, type: 'date', source: 'today', dateFormat, dayOffset: dayOffset || undefined},
      `date:${dayOffset}:${dateFormat}`,
    );
  } else if (/[Hhmsa]/.test(letters)) {
    // The date picker cannot set a time of day.
    appendManualBlank(builder, macro, {name});
  } else {
    appendManualBlank(builder, macro, {name, type: 'date', dateFormat});
  }
}
