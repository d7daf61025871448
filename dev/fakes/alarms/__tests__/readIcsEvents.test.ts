import {readIcsEvents} from '../readIcsEvents';

const OPTIONS = {calendarId: 'work', rangeEndAt: Date.parse('2027-12-31'), timeZone: 'UTC'};
const DAILY_SERIES = [
  'DTSTART;TZID=America/New_York:20270313T090000',
  'DTEND;TZID=America/New_York:20270313T093000',
  'RRULE:FREQ=DAILY;COUNT=2',
];

function readEvents(...events: string[][]) {
  const lines = events.flatMap(properties => [
    'BEGIN:VEVENT',
    'UID:a',
    ...properties,
    'END:VEVENT',
  ]);
  return readIcsEvents(['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n'), OPTIONS);
}

it('keeps the local time of a series without VTIMEZONE across a daylight saving change', () => {
  expect(readEvents(DAILY_SERIES)).toMatchObject([
    {startAt: Date.parse('2027-03-13T14:00Z')},
    {startAt: Date.parse('2027-03-14T13:00Z')},
  ]);
});

it('applies a modified occurrence that precedes its series', () => {
  const override = [
    'RECURRENCE-ID;TZID=America/New_York:20270314T090000',
    'DTSTART:20270314T180000Z',
  ];

  expect(readEvents(override, DAILY_SERIES)).toMatchObject([
    {startAt: Date.parse('2027-03-13T14:00Z')},
    {startAt: Date.parse('2027-03-14T18:00Z')},
  ]);
});

it('replaces an occurrence whose RECURRENCE-ID is in UTC', () => {
  const override = ['RECURRENCE-ID:20270314T130000Z', 'DTSTART:20270314T180000Z'];

  expect(readEvents(DAILY_SERIES, override)).toHaveLength(2);
});

it.each([
  ['is a date without VALUE=DATE', 'EXDATE:20270314'],
  ['is in UTC', 'EXDATE:20270314T130000Z'],
  ['has no zone and another time of day', 'EXDATE:20270314T060000'],
  [
    'follows two that match no occurrence',
    'EXDATE;TZID=America/New_York:20270313T100000,20270313T110000,20270314T090000',
  ],
])('excludes an occurrence whose EXDATE %s', (_condition, property) => {
  expect(readEvents([...DAILY_SERIES, property])).toMatchObject([
    {startAt: Date.parse('2027-03-13T14:00Z')},
  ]);
});

it('includes the occurrence at UNTIL for a zone east of UTC without VTIMEZONE', () => {
  const series = [
    'DTSTART;TZID=Europe/Berlin:20270111T090000',
    'RRULE:FREQ=DAILY;UNTIL=20270112T080000Z',
  ];

  expect(readEvents(series)).toHaveLength(2);
});

it('converts the exclusive end of an all-day event to an inclusive date', () => {
  expect(readEvents(['DTSTART;VALUE=DATE:20270701', 'DTEND;VALUE=DATE:20270704'])).toMatchObject([
    {isAllDay: true, startDate: '2027-07-01', endDate: '2027-07-03'},
  ]);
});

it('throws for a calendar without events', () => {
  expect(() => readEvents()).toThrow('no VEVENT');
});

it('names the missing first line of an empty file', () => {
  expect(() => readIcsEvents('', OPTIONS)).toThrow('BEGIN:VCALENDAR');
});
