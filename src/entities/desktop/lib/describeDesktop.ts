import {LinkError} from '@keychime/protocol';
import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {t} from '../../../shared/i18n';
import {getConnectionFailure} from '../model/connectionFailure';

const DESCRIBED_ERROR_CODES = [
  'notFound',
  'fileTooLarge',
  'fileChanged',
  'openFailed',
  'unknownMethod',
] as const;

/** Returns one line for the user about a rejection of `callDesktop` or `downloadDesktopFile`. */
export function describeDesktopError(error: unknown, desktopName: string): string {
  const failure = getConnectionFailure(error);
  if (failure) {
    return t(`desktop.failures.${failure}.title`, {name: desktopName});
  }
  const code = DESCRIBED_ERROR_CODES.find(
    candidate => error instanceof LinkError && error.code === candidate,
  );
  return t(`desktop.errors.${code ?? 'other'}`, {name: desktopName});
}

export function describeElapsedTime(elapsedMs: number): string {
  if (elapsedMs < millisecondsInMinute) {
    return t('desktop.elapsed.now');
  }
  if (elapsedMs < millisecondsInHour) {
    return t('desktop.elapsed.minutes', {count: Math.floor(elapsedMs / millisecondsInMinute)});
  }
  if (elapsedMs < millisecondsInDay) {
    return t('desktop.elapsed.hours', {count: Math.floor(elapsedMs / millisecondsInHour)});
  }
  return t('desktop.elapsed.days', {count: Math.floor(elapsedMs / millisecondsInDay)});
}
