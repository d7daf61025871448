import type {AlarmGroup} from '../../../shared/services';
import {groupByKey} from '../lib/groupByKey';
import {getRingAt} from './scheduledAlarm';

/**
 * Presents `groups`, which ring at the same instant, as one. The group with the earliest `fireAt`,
 * which is a snoozed early alarm, supplies the id, the label and the countdown.
 */
export function combineGroups(groups: [AlarmGroup, ...AlarmGroup[]]): AlarmGroup {
  const sortedGroups: typeof groups = [...groups];
  const [firstGroup] = sortedGroups.sort((left, right) => left.fireAt - right.fireAt);
  const snoozeLimits = sortedGroups
    .flatMap(({latestSnoozeAt}) => latestSnoozeAt ?? [])
    .filter(latestSnoozeAt => latestSnoozeAt > getRingAt(firstGroup));
  const eventsByText = groupByKey(
    sortedGroups.flatMap(({events}) => events),
    ({title, detail}) => `${title}\n${detail}`,
  );
  return {
    ...firstGroup,
    alarmIds: sortedGroups.flatMap(({alarmIds}) => alarmIds),
    latestSnoozeAt: snoozeLimits.length > 0 ? Math.min(...snoozeLimits) : firstGroup.latestSnoozeAt,
    isVibrateOnly: sortedGroups.every(({isVibrateOnly}) => isVibrateOnly),
    title: [...new Set(sortedGroups.map(({title}) => title))].join(', '),
    events: [...eventsByText.values()].map(([event]) => event),
    joinUrl: sortedGroups.find(({joinUrl}) => joinUrl)?.joinUrl,
  };
}
