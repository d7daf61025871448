import type {Occurrence} from './listOccurrences';
import {isSkippedByPause, type Pause} from './pause';
import {
  createAlarmId,
  getRingAt,
  isActive,
  type ScheduledAlarm,
  type SkipReason,
} from './scheduledAlarm';

export type PlanningContext = {
  now: number;
  pauses: Pause[];
  /** Ascending, without repeats. */
  headsUpOffsetsMs: number[];
  wrapUpOffsetsMs: number[];
  /** No alarm of that state is created after these instants. */
  scheduledHorizonAt: number;
  skippedHorizonAt: number;
};

export function getSkipReason(
  {exclusionReason, copies}: Occurrence,
  ringAt: number,
  pauses: Pause[],
): SkipReason | undefined {
  if (exclusionReason) {
    return exclusionReason;
  }
  const isPaused = pauses.some(pause => copies.some(copy => isSkippedByPause(pause, copy, ringAt)));
  return isPaused ? 'paused' : undefined;
}

function createAlarm(
  {event, timing}: Occurrence,
  kind: ScheduledAlarm['kind'],
  fireAt: number,
  skipReason: SkipReason | undefined,
): ScheduledAlarm {
  return {
    id: createAlarmId(fireAt, kind, event.id),
    eventId: event.id,
    eventTitle: event.title,
    eventStartAt: timing.startAt,
    eventEndAt: timing.endAt,
    date: timing.date,
    fireAt,
    kind,
    state: skipReason ? 'skipped' : 'scheduled',
    skipReason,
  };
}

/** Applies the current event and pauses to an alarm whose `fireAt` has passed. Its id is kept. */
function updatePastAlarm(
  previousAlarm: ScheduledAlarm,
  occurrence: Occurrence,
  {now, pauses}: PlanningContext,
): ScheduledAlarm {
  const {event, timing} = occurrence;
  const {snoozedUntil} = previousAlarm;
  const alarm = {
    ...previousAlarm,
    eventId: event.id,
    eventTitle: event.title,
    eventEndAt: timing.endAt,
    snoozedUntil: snoozedUntil && Math.min(snoozedUntil, timing.startAt),
  };
  if (alarm.state === 'stopped') {
    return alarm;
  }
  const skipReason = getSkipReason(occurrence, Math.max(getRingAt(alarm), now), pauses);
  const hasFutureSnooze = alarm.snoozedUntil !== undefined && alarm.snoozedUntil > now;
  if (hasFutureSnooze) {
    return {...alarm, state: skipReason ? 'skipped' : 'snoozed', skipReason};
  }
  return skipReason && isActive(alarm) ? {...alarm, state: 'stopped'} : alarm;
}

/** True if the last early alarm is pending or was delivered, or a snooze ends at the start. */
function hasFinalEarlyAlarm(alarms: ScheduledAlarm[], startAt: number, lastOffsetMs = 0): boolean {
  return alarms.some(
    ({kind, state, fireAt, snoozedUntil}) =>
      kind === 'headsUp' &&
      state !== 'skipped' &&
      (fireAt >= startAt - lastOffsetMs || snoozedUntil === startAt),
  );
}

/** Returns the updated `history` of `occurrence`, followed by its future alarms. */
export function planOccurrence(
  occurrence: Occurrence,
  history: ScheduledAlarm[],
  context: PlanningContext,
): ScheduledAlarm[] {
  const {now, pauses, headsUpOffsetsMs, wrapUpOffsetsMs} = context;
  const {startAt, endAt, allDayFireAt} = occurrence.timing;
  const alarms = history.map(alarm => updatePastAlarm(alarm, occurrence, context));

  function addAlarm(kind: ScheduledAlarm['kind'], fireAt: number) {
    if (fireAt <= now || fireAt > context.skippedHorizonAt) {
      return;
    }
    // After the clock is set back, an alarm that has already rung is in the future again.
    const hasRung = history.some(alarm => alarm.kind === kind && alarm.fireAt === fireAt);
    const skipReason = getSkipReason(occurrence, fireAt, pauses);
    if (!hasRung && (skipReason || fireAt <= context.scheduledHorizonAt)) {
      alarms.push(createAlarm(occurrence, kind, fireAt, skipReason));
    }
  }

  if (allDayFireAt !== undefined) {
    if (history.length === 0) {
      addAlarm('allDay', allDayFireAt);
    }
    return alarms;
  }

  for (const offsetMs of headsUpOffsetsMs) {
    addAlarm('headsUp', startAt - offsetMs);
  }
  const isStartRedundant =
    hasFinalEarlyAlarm(alarms, startAt, headsUpOffsetsMs[0]) ||
    // A skipped start alarm would repeat what a skipped early alarm already shows.
    (alarms.some(alarm => alarm.state === 'skipped' && getRingAt(alarm) > now) &&
      getSkipReason(occurrence, startAt, pauses) !== undefined);
  if (!isStartRedundant) {
    addAlarm('start', startAt);
  }
  for (const offsetMs of wrapUpOffsetsMs) {
    if (endAt - startAt > offsetMs) {
      addAlarm('wrapUp', endAt - offsetMs);
    }
  }
  return alarms;
}
