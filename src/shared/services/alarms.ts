import type {Appearance} from './appearance';

/** iOS has one sound file for each preset. */
export const RAMP_SECONDS_PRESETS = [5, 10, 20, 30] as const;

/**
 * The alarms with one `fireAt`. Instants are epoch milliseconds. A snooze can make several groups
 * ring at one instant; from then on, a stop or snooze of one applies to all of them.
 */
export type AlarmGroup = {
  /** Stable across plans and snoozes. */
  id: string;
  /** Native events about this group report these ids. */
  alarmIds: string[];
  fireAt: number;
  /** If present, the group is snoozed and rings at this instant instead of `fireAt`. */
  snoozedUntil?: number;
  /** The latest permitted end of a snooze. Absent if the group has no snooze. */
  latestSnoozeAt?: number;
  /** A group that still rings at this instant becomes a missed-alarm notification. */
  expiresAt: number;
  isVibrateOnly: boolean;
  /** For example "Early alarm". */
  kindLabel: string;
  /** One line that names every event. */
  title: string;
  /** `detail` is, for example, "14:00–15:00 · Room 4". */
  events: {title: string; detail: string}[];
  /** `label` is, for example, "starts in". */
  countdown?: {label: string; targetAt: number};
  joinUrl?: string;
  isRunningLateOffered: boolean;
  isPauseOffered: boolean;
};

/** A lock-screen countdown to `endAt`, shown from `showAt`. */
export type EventCountdown = {
  id: string;
  title: string;
  detail: string;
  showAt: number;
  startAt: number;
  endAt: number;
};

/** All that native code needs to ring without JavaScript. */
export type AlarmPlan = {
  version: 1;
  /**
   * Pending, ringing and snoozed groups. A group that is absent is cancelled and silenced. A native
   * stop or snooze overrides the plan for as long as the group id remains in it, and a new group
   * that is more than a few seconds overdue is reported as missed.
   */
  groups: AlarmGroup[];
  /** Ordered by `endAt`. The first one that has begun and has not ended is shown. */
  countdowns: EventCountdown[];
  /** The second pane of the ringing screen lists the next rows whose `endAt` is in the future. */
  upcomingEvents: {title: string; dayLabel: string; timeLabel: string; endAt: number}[];
  /**
   * Events after this instant can lack an alarm. iOS guarantees no background run, so it notifies
   * the user if no later plan is set by then. Absent if alarms are not in use.
   */
  completeUntil?: number;
  rampSeconds: number;
  appearance: Appearance;
};

export interface AlarmScheduler {
  /** Replaces the stored plan. Rejects if the system refuses an alarm. */
  setPlan(plan: AlarmPlan): Promise<void>;
  getRingingGroupIds(): Promise<string[]>;
  /** Acts like the native Stop button, including the queued `alarmStopped` event. */
  stopGroup(groupId: string): Promise<void>;
  /** Acts like a native snooze button, including the queued `alarmSnoozed` event. */
  snoozeGroup(groupId: string, snoozedUntil: number): Promise<void>;
}
