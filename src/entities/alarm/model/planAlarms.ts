import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {CalendarEvent} from '../../../shared/services';
import type {AlarmRule} from './alarmRulesSlice';
import {listOccurrences} from './listOccurrences';
import {matchHistory} from './matchHistory';
import type {Pause} from './pause';
import {planOccurrence, type PlanningContext} from './planOccurrence';
import {
  getRingAt,
  isActive,
  isPending,
  LISTED_DAY_COUNT,
  MAX_PENDING_ALARM_COUNT,
  type ScheduledAlarm,
} from './scheduledAlarm';

const HISTORY_DURATION_MS = 3 * millisecondsInDay;

export type PlanningInput = {
  now: number;
  timeZone: string;
  events: CalendarEvent[];
  alarmRules: AlarmRule[];
  /** `HH:mm`. */
  allDayTime: string;
  pauses: Pause[];
  /** The result of the previous call, with the outcomes that native code has reported since. */
  previousAlarms: ScheduledAlarm[];
};

function getOffsetsMs(alarmRules: AlarmRule[], kind: AlarmRule['kind']): number[] {
  const offsetsMs = alarmRules
    .filter(rule => rule.kind === kind)
    .map(rule => rule.offsetMinutes * millisecondsInMinute);
  return [...new Set(offsetsMs)].sort((left, right) => left - right);
}

/** Future alarms that have never rung are planned anew, so they are not history. */
function isRecentHistory({state, fireAt}: ScheduledAlarm, now: number): boolean {
  const hasRung = state !== 'scheduled' && state !== 'skipped';
  return (hasRung || fireAt <= now) && Math.abs(now - fireAt) < HISTORY_DURATION_MS;
}

/** Silences an alarm whose event moved or disappeared. A snooze resumes if the event returns. */
function endOrphanedAlarm(alarm: ScheduledAlarm): ScheduledAlarm {
  if (alarm.state === 'scheduled') {
    return {...alarm, state: 'stopped'};
  }
  return isActive(alarm) ? {...alarm, state: 'skipped', skipReason: 'changed'} : alarm;
}

function compareAlarms(left: ScheduledAlarm, right: ScheduledAlarm): number {
  return getRingAt(left) - getRingAt(right) || (left.id < right.id ? -1 : 1);
}

/** Keeps the nearest pending alarms, and the skipped ones among them or inside the listed days. */
function applyLimit(alarms: ScheduledAlarm[], now: number): ScheduledAlarm[] {
  const pendingAlarms = alarms.filter(alarm => isPending(alarm, now));
  // A typed array sorts natively, without a call into the interpreter for each comparison.
  const lastRingAt =
    new Float64Array(pendingAlarms.map(getRingAt)).sort()[MAX_PENDING_ALARM_COUNT - 1] ?? Infinity;
  const listEndAt = Math.max(lastRingAt, now + (LISTED_DAY_COUNT + 1) * millisecondsInDay);
  return [
    ...pendingAlarms
      .filter(alarm => getRingAt(alarm) <= lastRingAt)
      .sort(compareAlarms)
      .slice(0, MAX_PENDING_ALARM_COUNT),
    ...alarms.filter(alarm => alarm.fireAt <= listEndAt && !isPending(alarm, now)),
  ];
}

/** Returns the recent and future alarms in ring order. */
export function planAlarms(input: PlanningInput): ScheduledAlarm[] {
  const {now, alarmRules, pauses, previousAlarms} = input;
  const context: PlanningContext = {
    now,
    pauses,
    headsUpOffsetsMs: getOffsetsMs(alarmRules, 'headsUp'),
    wrapUpOffsetsMs: getOffsetsMs(alarmRules, 'wrapUp'),
  };
  const occurrences = listOccurrences(input);
  const {histories, unmatchedAlarms} = matchHistory(
    previousAlarms.filter(alarm => isRecentHistory(alarm, now)),
    occurrences,
  );

  const alarms = unmatchedAlarms.map(endOrphanedAlarm);
  for (const occurrence of occurrences) {
    alarms.push(...planOccurrence(occurrence, histories.get(occurrence) ?? [], context));
  }
  return applyLimit(alarms, now).sort(compareAlarms);
}
