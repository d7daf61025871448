import {formatShortDateTime} from '../lib/desktopDates';

const NOW = Date.parse('2027-01-11T09:00Z');

it.each([
  ['2027-01-12T18:15Z', 'Europe/London', '12 Jan 18:15'],
  ['2027-01-12T18:15Z', 'Asia/Tokyo', '13 Jan 03:15'],
  ['2026-12-29T07:05Z', 'Europe/London', '29 Dec 2026 07:05'],
])('formats %s in %s as "%s"', (instant, timeZone, expectedText) => {
  const settings = {locale: 'en-GB', timeZone, is24HourClock: true};

  expect(formatShortDateTime(Date.parse(instant), NOW, settings)).toBe(expectedText);
});
