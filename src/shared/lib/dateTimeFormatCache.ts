const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached formatter, because constructing one takes milliseconds on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  let format = formatsByKey.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(locale, options);
    formatsByKey.set(key, format);
  }
  return format;
}
