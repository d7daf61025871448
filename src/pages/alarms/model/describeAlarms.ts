import {getRingAt, type ScheduledAlarm, type SkipReason} from '../../../entities/alarm';
import {formatInstant} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import type {RegionalSettings} from '../../../shared/services';
import type {IconName} from '../../../shared/ui';
import type {EventItem} from './buildDaySections';

/** `spokenText` replaces `text` for a screen reader if the icon carries part of the meaning. */
type AlarmLabel = {icon: IconName; text: string; spokenText?: string};

/** Returns the reason if every alarm of the event is skipped for the same one. */
export function getCommonSkipReason({event, alarms}: EventItem): SkipReason | undefined {
  if (event.status !== 'confirmed') {
    return event.status;
  }
  const reason = alarms[0]?.skipReason;
  const isCommon = alarms.every(({skipReason}) => skipReason === reason);
  return isCommon && reason !== 'missed' ? reason : undefined;
}

function describeAlarm(alarm: ScheduledAlarm, time: string): AlarmLabel {
  if (alarm.skipReason === 'missed') {
    return {icon: 'warning-box', text: t('alarms.list.missed', {time})};
  }
  if (alarm.skipReason) {
    const reason = t(`alarms.skipReasons.${alarm.skipReason}`);
    return {icon: 'bell-off', text: t('alarms.list.skipped', {time, reason})};
  }
  if (alarm.state === 'snoozed') {
    return {icon: 'clock', text: t('alarms.list.snoozed', {time})};
  }
  if (alarm.state !== 'scheduled') {
    return {icon: 'check', text: t('alarms.list.rang', {time})};
  }
  return alarm.kind === 'wrapUp'
    ? {icon: 'vibrate', text: time, spokenText: t('alarms.list.vibrates', {time})}
    : {icon: 'bell', text: time, spokenText: t('alarms.list.rings', {time})};
}

export function describeAlarms(item: EventItem, regionalSettings: RegionalSettings): AlarmLabel[] {
  const skipReason = getCommonSkipReason(item);
  if (skipReason) {
    const reason = t(`alarms.skipReasons.${skipReason}`);
    return [{icon: 'bell-off', text: t('alarms.skipped', {reason})}];
  }
  return item.alarms.map(alarm =>
    describeAlarm(alarm, formatInstant(getRingAt(alarm), item.date, regionalSettings)),
  );
}
