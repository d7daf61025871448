import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import type {AlarmRule} from '../model/alarmRulesSlice';
import {planAlarms, type PlanningInput} from '../model/planAlarms';
import {getRingAt, isPending, type ScheduledAlarm} from '../model/scheduledAlarm';

export function createRules(kind: AlarmRule['kind'], offsetsMinutes: number[]): AlarmRule[] {
  return offsetsMinutes.map(offsetMinutes => ({id: kind + offsetMinutes, kind, offsetMinutes}));
}

/** Plans at `time` on 11 January. The default input is one 14:00 event and one 10-minute rule. */
export function planAlarmsAt(time: string, input: Partial<PlanningInput> = {}) {
  const {now = parseTime(time)} = input;
  const alarms = planAlarms({
    now,
    timeZone: 'UTC',
    events: [createMeeting()],
    alarmRules: createRules('headsUp', [10]),
    allDayTime: '08:00',
    pauses: [],
    previousAlarms: [],
    ...input,
  });
  const ringInstants = alarms.filter(alarm => isPending(alarm, now)).map(getRingAt);
  const ringTimes = ringInstants.map(instant => new Date(instant).toISOString().slice(11, 16));
  return {alarms, ringInstants, ringTimes};
}

/** Returns the default 13:50 alarm with `changes` applied. */
export function createPreviousAlarms(changes: Partial<ScheduledAlarm>): ScheduledAlarm[] {
  return planAlarmsAt('09:00').alarms.map(alarm => ({...alarm, ...changes}));
}
