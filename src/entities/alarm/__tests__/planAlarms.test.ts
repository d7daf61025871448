import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {createAllDayEvent, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {createRules, planAlarmsAt} from './plannerFixtures';

function createHourlyEvents(count: number) {
  return Array.from({length: count}, (_, index) => {
    const startAt = parseTime('14:00') + index * millisecondsInHour;
    return createMeeting({id: `event-${index}`, startAt, endAt: startAt + 1});
  });
}

describe('timed events', () => {
  it('schedules one early alarm for each distinct offset', () => {
    const alarmRules = createRules('headsUp', [10, 240, 1, 10]);

    expect(planAlarmsAt('09:00', {alarmRules}).ringTimes).toEqual(['10:00', '13:50', '13:59']);
  });

  it('schedules only a start alarm when every early alarm time has passed', () => {
    expect(planAlarmsAt('13:57').alarms).toMatchObject([
      {kind: 'start', fireAt: parseTime('14:00')},
    ]);
  });

  it('schedules no start alarm while the last early alarm is pending', () => {
    const alarmRules = createRules('headsUp', [60, 10]);

    expect(planAlarmsAt('13:30', {alarmRules}).ringTimes).toEqual(['13:50']);
  });

  it('schedules a start alarm when there are no rules', () => {
    expect(planAlarmsAt('09:00', {alarmRules: []}).ringTimes).toEqual(['14:00']);
  });

  it('schedules nothing for an event that has started', () => {
    expect(planAlarmsAt('14:00').alarms).toEqual([]);
  });

  it.each([
    [59, ['14:01']],
    [60, []],
  ])('gives a 60-minute event with wrap-up offset %i the alarms %j', (offset, expectedTimes) => {
    expect(planAlarmsAt('14:00', {alarmRules: createRules('wrapUp', [offset])}).ringTimes).toEqual(
      expectedTimes,
    );
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('gives an event %i days ahead %i alarms', (dayCount, expectedCount) => {
    const startAt = parseTime('14:00') + dayCount * millisecondsInDay;
    const events = [createMeeting({startAt, endAt: startAt})];

    expect(planAlarmsAt('09:00', {events}).alarms).toHaveLength(expectedCount);
  });
});

describe('excluded events', () => {
  it.each(['declined', 'cancelled'] as const)('skips a %s event with that reason', status => {
    expect(planAlarmsAt('09:00', {events: [createMeeting({status})]}).alarms).toMatchObject([
      {state: 'skipped', skipReason: status},
    ]);
  });

  it('skips the copy of an event in a second calendar', () => {
    const events = [createMeeting({id: 'b', calendarId: 'family'}), createMeeting({id: 'a'})];

    expect(planAlarmsAt('09:00', {events}).alarms).toMatchObject([
      {eventId: 'a', state: 'scheduled'},
      {eventId: 'b', skipReason: 'duplicate'},
    ]);
  });

  it('rings the confirmed copy of an event whose other copy is declined', () => {
    const events = [createMeeting({id: 'a', status: 'declined'}), createMeeting({id: 'b'})];

    expect(planAlarmsAt('09:00', {events}).ringTimes).toEqual(['13:50']);
  });
});

describe('all-day events', () => {
  it('rings at 08:00 Berlin time on both sides of a daylight saving change', () => {
    const {ringInstants} = planAlarmsAt('00:00', {
      now: Date.parse('2027-03-26T12:00Z'),
      timeZone: 'Europe/Berlin',
      events: [createAllDayEvent('2027-03-27', '2027-03-28')],
    });

    expect(ringInstants).toEqual(['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map(Date.parse));
  });

  it('rings once, on its own date, in a zone west of UTC', () => {
    const input = {timeZone: 'America/Los_Angeles', events: [createAllDayEvent('2027-01-15')]};

    expect(planAlarmsAt('09:00', input).ringInstants).toEqual([parseTime('16:00', 15)]);
  });

  it('rings only on the remaining days once the time has passed today', () => {
    const events = [createAllDayEvent('2020-01-01', '2027-01-12')];

    expect(planAlarmsAt('09:00', {events}).ringInstants).toEqual([parseTime('08:00', 12)]);
  });

  it.each([{allDayTime: '10:00'}, {timeZone: 'America/New_York'}])(
    'does not ring twice in one day after the change %j',
    changes => {
      const events = [createAllDayEvent('2027-01-11')];
      const previousAlarms = planAlarmsAt('07:00', {events}).alarms;

      expect(planAlarmsAt('09:00', {events, previousAlarms, ...changes}).ringTimes).toEqual([]);
    },
  );

  it('moves a pending alarm to the new time zone', () => {
    const events = [createAllDayEvent('2027-01-12')];
    const previousAlarms = planAlarmsAt('09:00', {events}).alarms;

    const {ringTimes} = planAlarmsAt('10:00', {events, previousAlarms, timeZone: 'Asia/Kolkata'});

    expect(ringTimes).toEqual(['02:30']);
  });
});

describe('the limit', () => {
  it('keeps the nearest 64 of 70 alarms', () => {
    const events = createHourlyEvents(70);

    const {alarms} = planAlarmsAt('09:00', {events: [...events].reverse()});

    expect(alarms.map(({eventId}) => eventId)).toEqual(events.slice(0, 64).map(({id}) => id));
  });

  it('does not count skipped alarms', () => {
    const pauses = [{scope: 'all', from: parseTime('09:00'), until: parseTime('17:30')} as const];

    expect(planAlarmsAt('09:00', {events: createHourlyEvents(70), pauses}).ringTimes).toHaveLength(
      64,
    );
  });
});
