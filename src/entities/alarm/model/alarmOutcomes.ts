import type {NativeEvent, NativeEventPayload} from '../../../shared/services';
import {getRingAt, type ScheduledAlarm} from './scheduledAlarm';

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

/** True if an audible alarm of the same event began to ring later, or is snoozed to the same instant. */
function isSuperseded(alarm: ScheduledAlarm, alarms: ScheduledAlarm[]): boolean {
  if (alarm.state !== 'ringing' && alarm.state !== 'snoozed') {
    return false;
  }
  return alarms
    .filter(
      ({eventId, kind, state}) =>
        eventId === alarm.eventId && kind !== 'wrapUp' && state === alarm.state,
    )
    .some(otherAlarm =>
      getRingAt(otherAlarm) === getRingAt(alarm)
        ? otherAlarm.fireAt > alarm.fireAt
        : alarm.state === 'ringing' && getRingAt(otherAlarm) > getRingAt(alarm),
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
