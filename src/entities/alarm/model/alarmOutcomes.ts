import type {NativeEvent, NativeEventPayload} from '../../../shared/services';
import {planAlarms, type PlanningInput} from './planAlarms';
import {parseFireAt, type ScheduledAlarm} from './scheduledAlarm';

/** What native code reports about the alarms of one group. */
export type AlarmOutcome = Extract<NativeEventPayload, {type: `alarm${string}`}>;

export function isAlarmOutcome(event: NativeEvent): event is NativeEvent & AlarmOutcome {
  return event.type.startsWith('alarm');
}

function applyOutcome(alarm: ScheduledAlarm, outcome: AlarmOutcome): ScheduledAlarm {
  const {skipReason, ...deliveredAlarm} = alarm;
  switch (outcome.type) {
    case 'alarmRang':
      return {...deliveredAlarm, state: 'ringing'};
    case 'alarmStopped':
      return {...deliveredAlarm, state: 'stopped'};
    case 'alarmExpired':
      return {...deliveredAlarm, state: 'stopped', isUnanswered: true};
    case 'alarmMissed':
      return {...alarm, state: 'skipped', skipReason: 'missed'};
    case 'alarmSnoozed': {
      const snoozedUntil = Math.min(outcome.snoozedUntil, alarm.eventStartAt);
      // A group can mix early alarms with kinds that have no snooze.
      return alarm.kind === 'headsUp'
        ? {...deliveredAlarm, state: 'snoozed', snoozedUntil}
        : {...deliveredAlarm, state: 'stopped'};
    }
  }
}

/** True if a later audible alarm of the same event also rings, or is snoozed to the same instant. */
function isSuperseded(alarm: ScheduledAlarm, alarms: ScheduledAlarm[]): boolean {
  if (alarm.state !== 'ringing' && alarm.state !== 'snoozed') {
    return false;
  }
  return alarms.some(
    ({eventId, kind, state, fireAt, snoozedUntil}) =>
      eventId === alarm.eventId &&
      kind !== 'wrapUp' &&
      state === alarm.state &&
      fireAt > alarm.fireAt &&
      (state === 'ringing' || snoozedUntil === alarm.snoozedUntil),
  );
}

/** Applies `outcomes` in order. A stop is final, so applying them again changes nothing. */
export function applyOutcomes(
  alarms: ScheduledAlarm[],
  outcomes: AlarmOutcome[],
): ScheduledAlarm[] {
  const updatedAlarms = alarms.map(initialAlarm =>
    outcomes.reduce(
      (alarm, outcome) =>
        alarm.state !== 'stopped' && outcome.alarmIds.includes(alarm.id)
          ? applyOutcome(alarm, outcome)
          : alarm,
      initialAlarm,
    ),
  );
  return updatedAlarms.map(alarm =>
    isSuperseded(alarm, updatedAlarms) ? {...alarm, state: 'stopped'} : alarm,
  );
}

/**
 * Reconstructs the alarms that `outcomes` name and `previousAlarms` lacks, which happens after a
 * restart if a plan was set but not stored. The next plan would otherwise silence them.
 */
export function recoverUnstoredAlarms(
  input: PlanningInput,
  outcomes: AlarmOutcome[],
): ScheduledAlarm[] {
  const unknownIds = new Set(outcomes.flatMap(({alarmIds}) => alarmIds));
  input.previousAlarms.forEach(({id}) => unknownIds.delete(id));
  return [...new Set([...unknownIds].map(parseFireAt))]
    .filter(Number.isFinite)
    .flatMap(fireAt =>
      planAlarms({...input, now: fireAt - 1, previousAlarms: []}).filter(
        alarm => alarm.fireAt === fireAt && unknownIds.has(alarm.id),
      ),
    );
}
