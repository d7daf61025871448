import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
  minutesInHour,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import {t} from '../../../shared/i18n';

export function formatMinutes(totalMinutes: number): string {
  if (totalMinutes >= 2 * minutesInDay) {
    return t('alarms.duration.days', {count: Math.round(totalMinutes / minutesInDay)});
  }
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return t('alarms.duration.minutes', {count: minutes});
  }
  return minutes === 0
    ? t('alarms.duration.hours', {count: hours})
    : t('alarms.duration.hoursAndMinutes', {hours, minutes});
}

/** Rounds up to whole minutes. */
export function formatDuration(durationMs: number): string {
  return formatMinutes(Math.ceil(durationMs / millisecondsInMinute));
}

/** Returns `mm:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutesAndSeconds = [
    Math.floor(totalSeconds / secondsInMinute) % minutesInHour,
    totalSeconds % secondsInMinute,
  ]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
