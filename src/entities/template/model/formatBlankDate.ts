import {DATE_PATTERN_TOKENS, DATE_STYLES, isValidDateFormat} from '@keychime/protocol';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatDate, formatDatePart} from '../../../shared/lib';

/** Returns the name that a month has beside a day, which Slavic languages inflect. */
function formatMonthName(dateTime: string, month: 'long' | 'short', locale: string): string {
  const name = formatDatePart(dateTime, locale, {day: 'numeric', month}, 'month');
  // In Japanese, for example, that part is only the number.
  return name && !/^\d+$/.test(name) ? name : formatDate(dateTime.slice(0, 10), locale, {month});
}

function formatPattern(dateTime: string, pattern: string, locale: string): string {
  const date = parseISO(dateTime);
  return pattern.replace(DATE_PATTERN_TOKENS, token => {
    // date-fns bundles only English names, so month and weekday names come from Intl.
    const width = token.length === 4 ? 'long' : 'short';
    if (token.startsWith('MMM')) {
      return formatMonthName(dateTime, width, locale);
    }
    if (token.startsWith('E')) {
      return formatDate(dateTime.slice(0, 10), locale, {weekday: width});
    }
    return format(date, token, {useAdditionalDayOfYearTokens: true});
  });
}

/** Formats the wall-clock time `dateTime` (`yyyy-MM-ddTHH:mm:ss`). An invalid format means `medium`. */
export function formatBlankDate(
  dateTime: string,
  dateFormat: string | undefined,
  locale: string,
): string {
  const dateStyle = DATE_STYLES.find(style => style === dateFormat);
  if (!dateStyle && dateFormat && isValidDateFormat(dateFormat)) {
    return formatPattern(dateTime, dateFormat, locale);
  }
  return formatDate(dateTime.slice(0, 10), locale, {dateStyle: dateStyle ?? 'medium'});
}
