/** By decimal separator: an integer part in groups of three digits, or in Indian groups. */
const GROUPED_INTEGERS = {
  '.': /^[1-9]\d{0,2}(?:[\s,'’٬]\d{2,3})*[\s,'’٬]\d{3}(?!\d)/,
  ',': /^[1-9]\d{0,2}(?:[\s.]\d{3})+(?!\d)/,
};

/** The keypads of Arabic and Persian locales type their own digits. */
function toLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16));
}

function getDecimalSeparator(locale: string): '.' | ',' {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/**
 * Parses a non-negative number as typed. Both `.` and `,` can be the decimal separator, except where
 * `locale` makes one a thousands separator. Returns undefined for any other text.
 */
export function parseDecimal(text: string, locale: string): number | undefined {
  const groupedInteger = GROUPED_INTEGERS[getDecimalSeparator(locale)];
  const digits = toLatinDigits(text.trim())
    .replace(groupedInteger, integer => integer.replace(/\D/g, ''))
    .replace(/[,٫]/, '.');
  return /^(\d{1,15}\.?|\d{0,15}\.\d+)$/.test(digits) ? Number(digits) : undefined;
}

/** Returns the editable text that `parseDecimal` reads back as `value`. */
export function formatDecimal(value: number | undefined, locale: string): string {
  return String(value ?? '').replace('.', getDecimalSeparator(locale));
}
