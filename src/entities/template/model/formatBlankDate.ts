import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatDate} from '../../../shared/lib';

export const DATE_STYLES = ['short', 'medium', 'long', 'full'] as const;

/** The pattern fields that TypeScript, Kotlin and Swift format alike, and quoted literals. */
const SUPPORTED_FIELDS =
  /'[^']*'|y{1,4}(?!y)|M{1,4}(?!M)|E{1,4}(?!E)|D{1,3}(?!D)|([dHhms])\1?(?!\1)|a(?!a)/g;
const PATTERN_TOKENS = /(?:'[^']*')+|([A-Za-z])\1*/g;

export function isValidDateFormat(dateFormat: string): boolean {
  const isStyle = DATE_STYLES.some(style => style === dateFormat);
  return (
    isStyle || (dateFormat !== '' && !/[A-Za-z']/.test(dateFormat.replace(SUPPORTED_FIELDS, '')))
  );
}

function formatPattern(dateTime: string, pattern: string, locale: string): string {
  const date = parseISO(dateTime);
  return pattern.replace(PATTERN_TOKENS, token => {
    // date-fns bundles only English names, so month and weekday names come from Intl.
    const width = token.length === 4 ? 'long' : 'short';
    if (token.startsWith('MMM')) {
      return formatDate(dateTime.slice(0, 10), locale, {month: width});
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
