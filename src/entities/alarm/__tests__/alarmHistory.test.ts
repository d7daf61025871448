import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import snoozeCases from '../../../../test/cases/snooze-limit.json';
import {applyOutcomes} from '../model/alarmOutcomes';
import {getSnoozeDurations} from '../model/scheduledAlarm';
import {createPreviousAlarms, createRules, planAlarmsAt} from './plannerFixtures';

const STOPPED_ALARMS = createPreviousAlarms({state: 'stopped'});
const SNOOZED_ALARMS = createPreviousAlarms({state: 'snoozed', snoozedUntil: parseTime('13:55')});

describe('delivered alarms', () => {
  it.each(['scheduled', 'ringing', 'stopped'] as const)(
    'adds no start alarm after a past early alarm in state %s',
    state => {
      expect(
        planAlarmsAt('13:51', {previousAlarms: createPreviousAlarms({state})}).ringTimes,
      ).toEqual([]);
    },
  );

  it('adds a start alarm after a missed early alarm', () => {
    const previousAlarms = createPreviousAlarms({state: 'skipped', skipReason: 'missed'});

    expect(planAlarmsAt('13:55', {previousAlarms}).ringTimes).toEqual(['14:00']);
  });

  it('keeps a missed early alarm ringing after native code deferred it to the start', () => {
    const {alarms} = planAlarmsAt('09:00');
    const alarmIds = alarms.map(({id}) => id);

    const previousAlarms = applyOutcomes(alarms, [
      {type: 'alarmMissed', alarmIds},
      {type: 'alarmRang', alarmIds},
    ]);

    expect(planAlarmsAt('14:01', {previousAlarms}).alarms).toMatchObject([
      {fireAt: parseTime('13:50'), state: 'ringing'},
    ]);
  });

  it('keeps an alarm stopped when its event disappears and returns with another id', () => {
    const previousAlarms = planAlarmsAt('13:51', {
      previousAlarms: STOPPED_ALARMS,
      events: [],
    }).alarms;

    const {alarms} = planAlarmsAt('13:52', {previousAlarms, events: [createMeeting({id: 'new'})]});

    expect(alarms).toMatchObject([{eventId: 'new', state: 'stopped'}]);
  });

  it('does not ring again when a copy of a stopped event appears', () => {
    const events = [createMeeting(), createMeeting({id: 'copy', calendarId: 'family'})];

    expect(planAlarmsAt('13:52', {previousAlarms: STOPPED_ALARMS, events}).ringTimes).toEqual([]);
  });

  it('rings a new event that shares only its start with a stopped one', () => {
    const events = [createMeeting(), createMeeting({id: 'other', title: 'Other'})];

    expect(planAlarmsAt('13:52', {previousAlarms: STOPPED_ALARMS, events}).ringTimes).toEqual([
      '14:00',
    ]);
  });

  it('keeps an alarm stopped when the clock is set back', () => {
    expect(planAlarmsAt('13:49', {previousAlarms: STOPPED_ALARMS}).ringTimes).toEqual([]);
  });

  it('adds a start alarm when an event moves to before its early alarm', () => {
    const previousAlarms = planAlarmsAt('09:00').alarms;
    const events = [createMeeting({startAt: parseTime('13:05')})];

    expect(planAlarmsAt('13:00', {previousAlarms, events}).ringTimes).toEqual(['13:05']);
  });

  it('drops an alarm that is more than three days old', () => {
    const input = {now: parseTime('14:00', 14), previousAlarms: STOPPED_ALARMS};

    expect(planAlarmsAt('00:00', input).alarms).toEqual([]);
  });
});

describe('snoozed alarms', () => {
  it('keeps the snooze of a renamed event', () => {
    const events = [createMeeting({title: 'Renamed'})];

    expect(planAlarmsAt('13:52', {previousAlarms: SNOOZED_ALARMS, events}).ringTimes).toEqual([
      '13:55',
    ]);
  });

  it('replaces the snooze with a 15:50 alarm when the event moves to 16:00', () => {
    const events = [createMeeting({startAt: parseTime('16:00'), endAt: parseTime('17:00')})];

    expect(planAlarmsAt('13:52', {previousAlarms: SNOOZED_ALARMS, events}).ringTimes).toEqual([
      '15:50',
    ]);
  });

  it('cancels the snooze of a cancelled event', () => {
    const events = [createMeeting({status: 'cancelled'})];

    expect(planAlarmsAt('13:52', {previousAlarms: SNOOZED_ALARMS, events}).ringTimes).toEqual([]);
  });

  it.each([
    ['13:53', '13:55'],
    ['13:56', '14:00'],
  ])('rings an event that disappears and returns at %s at %s', (returnTime, expectedTime) => {
    const previousAlarms = planAlarmsAt('13:52', {
      previousAlarms: SNOOZED_ALARMS,
      events: [],
    }).alarms;

    expect(planAlarmsAt(returnTime, {previousAlarms}).ringTimes).toEqual([expectedTime]);
  });

  it('limits a reported snooze to the event start', () => {
    const {alarms} = planAlarmsAt('09:00');
    const alarmIds = alarms.map(({id}) => id);

    expect(
      applyOutcomes(alarms, [{type: 'alarmSnoozed', alarmIds, snoozedUntil: parseTime('14:05')}]),
    ).toMatchObject([{state: 'snoozed', snoozedUntil: parseTime('14:00')}]);
  });

  it('limits a snoozedUntil of previousAlarms to the event start', () => {
    const previousAlarms = createPreviousAlarms({
      state: 'snoozed',
      snoozedUntil: parseTime('14:05'),
    });

    expect(planAlarmsAt('13:52', {previousAlarms}).ringTimes).toEqual(['14:00']);
  });

  it('keeps a 14:00 snooze ringing when the ring of a 13:58 alarm is reported after it', () => {
    const {alarms} = planAlarmsAt('09:00', {alarmRules: createRules('headsUp', [10, 2])});
    const alarmIds = alarms.map(({id}) => id);

    const updatedAlarms = applyOutcomes(alarms, [
      {type: 'alarmSnoozed', alarmIds: alarmIds.slice(0, 1), snoozedUntil: parseTime('14:00')},
      {type: 'alarmRang', alarmIds},
    ]);

    expect(updatedAlarms).toMatchObject([{state: 'ringing'}, {state: 'stopped'}]);
  });

  it.each(snoozeCases)('permits $expectedMinutes minutes $name', testCase => {
    expect(getSnoozeDurations(testCase.now, testCase.latestSnoozeAt)).toEqual(
      testCase.expectedMinutes,
    );
  });
});
