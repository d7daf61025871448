import {formatResultDate} from '../model/formatResultDate';

const SETTINGS = {locale: 'en-GB', timeZone: 'Europe/Berlin', is24HourClock: true};

it.each([
  ['2027-01-10T23:30Z', '00:30'],
  ['2027-01-08T12:00Z', '8 Jan'],
  ['2026-12-28T12:00Z', '28 Dec 2026'],
  ['+275760-09-13T00:00Z', ''],
])('formats %s as "%s" on 11 January 2027 in Berlin', (instant, expectedText) => {
  expect(formatResultDate(Date.parse(instant), Date.parse('2027-01-11T09:00Z'), SETTINGS)).toBe(
    expectedText,
  );
});
