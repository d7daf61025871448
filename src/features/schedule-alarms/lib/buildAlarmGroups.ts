import {getExpiresAt, groupByKey, isActive, type ScheduledAlarm} from '../../../entities/alarm';
import {findJoinUrl, formatEventDetail, formatEventTitle} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import type {AlarmGroup, CalendarEvent, RegionalSettings} from '../../../shared/services';

/** The most urgent alarm of a group gives the group its label and its countdown. */
const KIND_RANKS = {start: 0, headsUp: 1, allDay: 2, wrapUp: 3};

function compareUrgency(left: ScheduledAlarm, right: ScheduledAlarm): number {
  return KIND_RANKS[left.kind] - KIND_RANKS[right.kind] || left.eventStartAt - right.eventStartAt;
}

function getCountdown({kind, eventStartAt, eventEndAt}: ScheduledAlarm): AlarmGroup['countdown'] {
  if (kind === 'headsUp') {
    return {label: t('alarms.ringing.startsIn'), targetAt: eventStartAt};
  }
  return kind === 'wrapUp' ? {label: t('alarms.ringing.endsIn'), targetAt: eventEndAt} : undefined;
}

/** Combines the active alarms that have the same `fireAt`. */
export function buildAlarmGroups(
  alarms: ScheduledAlarm[],
  events: CalendarEvent[],
  regionalSettings: RegionalSettings,
): AlarmGroup[] {
  const eventsById = new Map(events.map(event => [event.id, event]));
  const getEvents = (members: ScheduledAlarm[]) => [
    ...new Set(members.flatMap(({eventId}) => eventsById.get(eventId) ?? [])),
  ];

  return [...groupByKey(alarms.filter(isActive), alarm => alarm.fireAt)].map(
    ([fireAt, members]) => {
      const [leadingAlarm] = members.sort(compareUrgency);
      const rows = getEvents(members).map(event => ({
        title: formatEventTitle(event.title),
        detail: formatEventDetail(event, regionalSettings),
      }));
      const audibleAlarms = members.filter(({kind}) => kind !== 'wrapUp');
      return {
        id: `alarm-${fireAt}`,
        alarmIds: members.map(({id}) => id),
        fireAt,
        snoozedUntil: leadingAlarm.snoozedUntil,
        latestSnoozeAt: members.find(({kind}) => kind === 'headsUp')?.eventStartAt,
        expiresAt: Math.max(...members.map(getExpiresAt)),
        isVibrateOnly: audibleAlarms.length === 0,
        kindLabel: t(`alarms.kinds.${leadingAlarm.kind}`),
        title: rows.map(({title}) => title).join(', '),
        events: rows,
        countdown: getCountdown(leadingAlarm),
        joinUrl: getEvents(audibleAlarms).map(findJoinUrl).find(Boolean),
        isRunningLateOffered: leadingAlarm.kind === 'start' || leadingAlarm.kind === 'headsUp',
        isPauseOffered: true,
      };
    },
  );
}
