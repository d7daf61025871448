import {millisecondsInMinute} from 'date-fns/constants';

export const ALARM_KINDS = ['headsUp', 'start', 'wrapUp', 'allDay'] as const;
export const ALARM_STATES = ['scheduled', 'ringing', 'snoozed', 'stopped', 'skipped'] as const;
export const SKIP_REASONS = [
  'paused',
  'declined',
  'cancelled',
  'duplicate',
  // The event moved or disappeared while the alarm was ringing or snoozed.
  'changed',
  // Native code reported that the alarm did not ring.
  'missed',
] as const;

export const MAX_PENDING_ALARM_COUNT = 64;
export const LISTED_DAY_COUNT = 7;
export const SNOOZE_MINUTES = [1, 5, 10];
/** Lets an alarm at the start of a very short event ring for long enough to be heard. */
export const MIN_RING_DURATION_MS = 5 * millisecondsInMinute;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** Instants are epoch milliseconds. */
export type ScheduledAlarm = {
  id: string;
  eventId: string;
  eventTitle: string;
  /** For an all-day alarm, the bounds of `date`. */
  eventStartAt: number;
  eventEndAt: number;
  /** The day of an all-day alarm, `yyyy-MM-dd`. */
  date?: string;
  fireAt: number;
  kind: (typeof ALARM_KINDS)[number];
  state: (typeof ALARM_STATES)[number];
  snoozedUntil?: number;
  skipReason?: SkipReason;
  /** The alarm rang until its event ended. */
  isUnanswered?: boolean;
};

export function createAlarmId(fireAt: number, kind: ScheduledAlarm['kind'], eventId: string) {
  return `${fireAt}/${kind}/${eventId}`;
}

export function parseFireAt(alarmId: string): number {
  return parseInt(alarmId, 10);
}

/** Returns the instant of the next or most recent ring. */
export function getRingAt(alarm: Pick<ScheduledAlarm, 'fireAt' | 'snoozedUntil'>): number {
  return alarm.snoozedUntil ?? alarm.fireAt;
}

/** Returns the instant at which an unanswered alarm becomes a missed-alarm notification. */
export function getExpiresAt({eventStartAt, eventEndAt}: ScheduledAlarm): number {
  return Math.max(eventEndAt, eventStartAt + MIN_RING_DURATION_MS);
}

export function isPending(alarm: ScheduledAlarm, now: number): boolean {
  return (alarm.state === 'scheduled' || alarm.state === 'snoozed') && getRingAt(alarm) > now;
}

/** An active alarm stays in the native plan until native code reports its outcome. */
export function isActive({state}: ScheduledAlarm): boolean {
  return state !== 'stopped' && state !== 'skipped';
}

/** Returns the snooze durations that end no later than `latestSnoozeAt`. */
export function getSnoozeDurations(now: number, latestSnoozeAt: number): number[] {
  return SNOOZE_MINUTES.filter(minutes => now + minutes * millisecondsInMinute <= latestSnoozeAt);
}
