import {addDaysToDate, toInstant, toLocalDateTime} from '../timeZone';

it.each([
  ['midnight', '2027-01-10T23:00:00Z', 'Europe/Berlin', '2027-01-11T00:00:00'],
  ['a negative offset', '2027-01-15T03:00:59.900Z', 'America/Los_Angeles', '2027-01-14T19:00:59'],
  ['a 45-minute offset', '2027-01-15T00:00:00Z', 'Asia/Kathmandu', '2027-01-15T05:45:00'],
])('converts an instant to wall-clock time at %s', (_name, instant, timeZone, expected) => {
  expect(toLocalDateTime(Date.parse(instant), timeZone)).toBe(expected);
});

it.each([
  ['the day before a transition', '2027-03-27', '08:00', '2027-03-27T07:00Z'],
  ['the day of a transition', '2027-03-28', '08:00', '2027-03-28T06:00Z'],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('resolves %s in Berlin', (_name, date, time, expected) => {
  expect(toInstant(date, time, 'Europe/Berlin')).toBe(Date.parse(expected));
});

it('adds days across a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});
