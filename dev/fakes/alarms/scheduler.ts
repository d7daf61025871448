import type {AlarmGroup, AlarmPlan} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';
import {createFakeState} from '../fakeState';

type GroupStatus = {phase: 'pending' | 'ringing' | 'ended'; dueAt: number};

const PHASES_BY_EVENT = {
  alarmRang: 'ringing',
  alarmStopped: 'ended',
  alarmMissed: 'ended',
  alarmExpired: 'ended',
} as const;

/** Follows the native state machines. A group rings when the clock reaches or jumps past its time. */
export function createFakeAlarmScheduler({
  stateStorage,
  clock,
  nativeEvents,
  recordEffect,
}: FakePlatform) {
  const plan = createFakeState<AlarmPlan | null>(stateStorage, 'alarmPlan', null);
  const statuses = createFakeState<Record<string, GroupStatus>>(stateStorage, 'alarmStatuses', {});
  const isRefusing = createFakeState(stateStorage, 'isRefusingAlarms', false);

  const getGroups = () => plan.getValue()?.groups ?? [];
  const getStatus = ({id, snoozedUntil, fireAt}: AlarmGroup): GroupStatus =>
    statuses.getValue()[id] ?? {phase: 'pending', dueAt: snoozedUntil ?? fireAt};
  const setStatus = ({id}: AlarmGroup, status: GroupStatus) =>
    statuses.setValue({...statuses.getValue(), [id]: status});
  const getRingingGroups = () => getGroups().filter(group => getStatus(group).phase === 'ringing');
  const getGroupsDueBy = (instant: number) =>
    getGroups().filter(group => {
      const {phase, dueAt} = getStatus(group);
      return phase === 'pending' && dueAt <= instant;
    });

  /** Returns the group with `groupId` and, if it rings, the groups that ring with it. */
  function findAffectedGroups(groupId: string) {
    const status = statuses.getValue()[groupId];
    return status?.phase === 'ringing'
      ? getRingingGroups().filter(group => getStatus(group).dueAt === status.dueAt)
      : getGroups().filter(({id}) => id === groupId);
  }

  function reportEvent(group: AlarmGroup, type: keyof typeof PHASES_BY_EVENT) {
    setStatus(group, {...getStatus(group), phase: PHASES_BY_EVENT[type]});
    if (type === 'alarmRang') {
      recordEffect(`${group.isVibrateOnly ? 'Vibrating' : 'Ringing'}: ${group.title}`);
    } else if (type !== 'alarmStopped') {
      recordEffect(`Missed alarm: ${group.title}`);
    }
    nativeEvents.queueEvent({type, alarmIds: group.alarmIds});
  }

  function deliverDueGroups() {
    const now = clock.getNow();
    for (const group of getRingingGroups().filter(({expiresAt}) => expiresAt <= now)) {
      reportEvent(group, 'alarmExpired');
    }
    for (const group of getGroupsDueBy(now)) {
      reportEvent(group, group.expiresAt <= now ? 'alarmMissed' : 'alarmRang');
    }
  }
  clock.onTimeSet(deliverDueGroups);

  return {
    plan,
    isRefusing,
    deliverDueGroups,
    getRingingGroups,
    /** Returns the instants at which the pending groups will ring, ascending. */
    getRingInstants: () =>
      getGroupsDueBy(Infinity)
        .map(group => getStatus(group).dueAt)
        .sort((left, right) => left - right),
    /** Acts as a phone that is switched off now and on again at `instant`. */
    powerOffUntil(instant: number) {
      getGroupsDueBy(instant).forEach(group => reportEvent(group, 'alarmMissed'));
      clock.setNow(instant);
    },

    async setPlan(newPlan: AlarmPlan) {
      if (isRefusing.getValue()) {
        throw new Error('The fake system refuses alarms.');
      }
      const previousStatuses = statuses.getValue();
      statuses.setValue(
        Object.fromEntries(newPlan.groups.map(group => [group.id, getStatus(group)])),
      );
      plan.setValue(newPlan);
      getGroupsDueBy(clock.getNow())
        .filter(({id}) => !previousStatuses[id])
        .forEach(group => reportEvent(group, 'alarmMissed'));
    },
    getRingingGroupIds: async () => getRingingGroups().map(({id}) => id),
    async stopGroup(groupId: string) {
      findAffectedGroups(groupId).forEach(group => reportEvent(group, 'alarmStopped'));
    },
    async snoozeGroup(groupId: string, requestedUntil: number) {
      for (const group of findAffectedGroups(groupId)) {
        const snoozedUntil = Math.min(requestedUntil, group.latestSnoozeAt ?? -Infinity);
        if (snoozedUntil > clock.getNow()) {
          setStatus(group, {phase: 'pending', dueAt: snoozedUntil});
          nativeEvents.queueEvent({type: 'alarmSnoozed', alarmIds: group.alarmIds, snoozedUntil});
        } else {
          reportEvent(group, 'alarmStopped');
        }
      }
    },
  };
}
