function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/**
 * Parses a non-negative number as typed. Both `.` and `,` can be the decimal separator, except where
 * `locale` makes one a thousands separator. Returns undefined for any other text.
 */
export function parseDecimal(text: string, locale: string): number | undefined {
  const groupSeparators =
    getDecimalSeparator(locale) === ',' ? /[\s.](?=\d{3}(\D|$))/g : /[\s,](?=\d{3}(\D|$))/g;
  const digits = text.trim().replace(groupSeparators, '').replace(',', '.');
  return /^(\d{1,15}\.?|\d{0,15}\.\d+)$/.test(digits) ? Number(digits) : undefined;
}

/** Returns the editable text that `parseDecimal` reads back as `value`. */
export function formatDecimal(value: number | undefined, locale: string): string {
  return String(value ?? '').replace('.', getDecimalSeparator(locale));
}
