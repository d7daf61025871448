import {createAllDayEvent, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {
  createEventPause,
  createPeriodPause,
  createSeriesPause,
  mergePause,
  type Pause,
} from '../model/pause';
import {createPreviousAlarms, createRules, planAlarmsAt} from './plannerFixtures';

const MONDAY_EVENT = createMeeting({id: 'monday', seriesId: 'daily'});
const TUESDAY_EVENT = createMeeting({
  id: 'tuesday',
  seriesId: 'daily',
  startAt: parseTime('14:00', 12),
  endAt: parseTime('15:00', 12),
});

function createGlobalPause(fromTime: string, untilTime: string): Pause {
  return {scope: 'all', from: parseTime(fromTime), until: parseTime(untilTime)};
}

describe('a pause of all events', () => {
  it('skips every alarm of an event that starts inside it', () => {
    const alarmRules = [...createRules('headsUp', [10]), ...createRules('wrapUp', [5])];

    const {alarms} = planAlarmsAt('13:30', {
      alarmRules,
      pauses: [createGlobalPause('13:30', '14:30')],
    });

    expect(alarms.map(({skipReason}) => skipReason)).toEqual(['paused', 'paused']);
  });

  it('rings at 10:00 and 14:00 when it covers only the last early alarm', () => {
    const alarmRules = createRules('headsUp', [240, 10]);
    const pauses = [createGlobalPause('12:55', '13:55')];

    expect(planAlarmsAt('09:00', {alarmRules, pauses}).ringTimes).toEqual(['10:00', '14:00']);
  });

  it('rings at the start when it covers only the end of a snooze', () => {
    const previousAlarms = createPreviousAlarms({
      state: 'snoozed',
      snoozedUntil: parseTime('13:55'),
    });
    const pauses = [createGlobalPause('13:51', '13:58')];

    expect(planAlarmsAt('13:51', {previousAlarms, pauses}).ringTimes).toEqual(['14:00']);
  });

  it('rings an all-day alarm when it covers the start of the day but not the ring time', () => {
    const events = [createAllDayEvent('2027-01-11')];
    const pauses = [createGlobalPause('00:00', '01:00')];

    expect(planAlarmsAt('00:00', {events, pauses}).ringTimes).toEqual(['08:00']);
  });

  it('rings at the start when it is removed after the early alarm time', () => {
    const previousAlarms = planAlarmsAt('13:30', {
      pauses: [createGlobalPause('13:30', '14:30')],
    }).alarms;

    expect(planAlarmsAt('13:55', {previousAlarms}).ringTimes).toEqual(['14:00']);
  });

  it('includes the local minute 23:59 and not midnight for the evening', () => {
    const pause = createPeriodPause('evening', parseTime('18:00'), 'Europe/Berlin', []);
    const events = ['22:59:30', '23:00'].map(time =>
      createMeeting({id: time, startAt: parseTime(time), endAt: parseTime('23:30')}),
    );

    const {ringTimes} = planAlarmsAt('18:00', {events, alarmRules: [], pauses: pause && [pause]});

    expect(ringTimes).toEqual(['23:00']);
  });
});

describe('a pause of one event', () => {
  const events = [MONDAY_EVENT, TUESDAY_EVENT];

  it('leaves Tuesday ringing when Monday is paused', () => {
    const pauses = [createEventPause(MONDAY_EVENT, parseTime('09:00'), 'UTC')];

    expect(planAlarmsAt('09:00', {events, pauses}).ringInstants).toEqual([parseTime('13:50', 12)]);
  });

  it('skips every occurrence when the series is paused', () => {
    const pauses = [createSeriesPause(MONDAY_EVENT, parseTime('09:00'))];

    expect(planAlarmsAt('09:00', {events, pauses}).ringTimes).toEqual([]);
  });

  it('skips the event after a sync changes its id', () => {
    const pauses = [createEventPause(MONDAY_EVENT, parseTime('09:00'), 'UTC')];

    expect(planAlarmsAt('09:00', {events: [createMeeting({id: 'new'})], pauses}).ringTimes).toEqual(
      [],
    );
  });

  it('skips an event without duration', () => {
    const event = createMeeting({endAt: parseTime('14:00')});
    const pauses = [createEventPause(event, parseTime('09:00'), 'UTC')];

    expect(planAlarmsAt('09:00', {events: [event], pauses}).ringTimes).toEqual([]);
  });

  it('also skips the copy of the event in another calendar', () => {
    const copy = createMeeting({id: 'z-copy', calendarId: 'family'});
    const pauses = [createEventPause(copy, parseTime('09:00'), 'UTC')];

    expect(planAlarmsAt('09:00', {events: [MONDAY_EVENT, copy], pauses}).ringTimes).toEqual([]);
  });

  it('selects the next event that has not started for nextEvent', () => {
    expect(createPeriodPause('nextEvent', parseTime('14:30'), 'UTC', events)).toMatchObject({
      eventId: 'tuesday',
    });
  });
});

describe('mergePause', () => {
  const oldPause = createGlobalPause('13:30', '14:30');

  it.each([
    ['replaces a running pause', '14:10', false],
    ['keeps an expired pause whose event is in progress', '14:45', true],
    ['drops an expired pause whose events have ended', '15:00', false],
  ])('%s', (_name, time, isExpectedToRemain) => {
    const pauses = mergePause([oldPause], createGlobalPause(time, '18:00'), [MONDAY_EVENT]);

    expect(pauses.includes(oldPause)).toBe(isExpectedToRemain);
  });
});
