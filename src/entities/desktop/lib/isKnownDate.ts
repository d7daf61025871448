const MAX_DATE = Date.UTC(9999, 0);

/** The sender of a mail chooses its date, which can be outside the range that formats. */
export function isKnownDate(date: number | null | undefined): date is number {
  return typeof date === 'number' && date > 0 && date < MAX_DATE;
}
