import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {CalendarEvent} from '../../../shared/services';
import type {AlarmRule} from './alarmRulesSlice';
import {listOccurrences, type Occurrence} from './listOccurrences';
import {matchHistory} from './matchHistory';
import type {Pause} from './pause';
import {getSkipReason, planOccurrence, type PlanningContext} from './planOccurrence';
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

/**
 * Returns an instant by which the limit is reached, so that later alarms need not be created. Each
 * future timed event that is not skipped and has no history has a pending alarm by its start.
 */
function findLimitBound(newOccurrences: Occurrence[], {now, pauses}: PlanningInput): number {
  const startInstants = newOccurrences
    .filter(({event}) => !event.isAllDay && event.startAt > now)
    .filter(occurrence => !getSkipReason(occurrence, occurrence.timing.startAt, pauses))
    .map(({timing}) => timing.startAt);
  // A typed array sorts natively, without a call into the interpreter for each comparison.
  return new Float64Array(startInstants).sort()[MAX_PENDING_ALARM_COUNT - 1] ?? Infinity;
}

/**
 * Returns, in ring order, the recent alarms, the nearest 64 pending ones, and the skipped ones at
 * least up to the last of those and through the listed days.
 */
export function planAlarms(input: PlanningInput): ScheduledAlarm[] {
  const {now, alarmRules, pauses, previousAlarms} = input;
  const occurrences = listOccurrences(input);
  const {histories, unmatchedAlarms} = matchHistory(
    previousAlarms.filter(alarm => isRecentHistory(alarm, now)),
    occurrences,
  );
  const scheduledHorizonAt = findLimitBound(
    occurrences.filter(occurrence => !histories.has(occurrence)),
    input,
  );
  const context: PlanningContext = {
    now,
    pauses,
    headsUpOffsetsMs: getOffsetsMs(alarmRules, 'headsUp'),
    wrapUpOffsetsMs: getOffsetsMs(alarmRules, 'wrapUp'),
    scheduledHorizonAt,
    skippedHorizonAt: Math.max(
      scheduledHorizonAt,
      now + (LISTED_DAY_COUNT + 1) * millisecondsInDay,
    ),
  };

  const alarms = unmatchedAlarms.map(endOrphanedAlarm);
  for (const occurrence of occurrences) {
    alarms.push(...planOccurrence(occurrence, histories.get(occurrence) ?? [], context));
  }
  alarms.sort(compareAlarms);
  const excessAlarms = new Set(
    alarms.filter(alarm => isPending(alarm, now)).slice(MAX_PENDING_ALARM_COUNT),
  );
  return alarms.filter(alarm => !excessAlarms.has(alarm));
}
