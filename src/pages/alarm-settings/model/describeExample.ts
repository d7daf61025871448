import {millisecondsInMinute} from 'date-fns/constants';
import {t} from '../../../shared/i18n';
import {formatTime} from '../../../shared/lib';
import type {RegionalSettings} from '../../../shared/services';

const EXAMPLE_MIDNIGHT = Date.UTC(2000, 0, 2);
const EXAMPLE_START = Date.UTC(2000, 0, 2, 14);

/** Returns, for example, "A 14:00 event rings at 13:50 and 13:59." `offsetsMinutes` is descending. */
export function describeExample(offsetsMinutes: number[], settings: RegionalSettings): string {
  function formatExampleTime(instant: number) {
    const time = formatTime(instant, {...settings, timeZone: 'UTC'});
    return instant < EXAMPLE_MIDNIGHT ? t('alarms.settings.dayBefore', {time}) : time;
  }

  const start = formatExampleTime(EXAMPLE_START);
  const items = offsetsMinutes.map(minutes =>
    formatExampleTime(EXAMPLE_START - minutes * millisecondsInMinute),
  );
  const lastItem = items.pop() ?? start;
  const times =
    items.length > 0
      ? t('alarms.settings.lastItem', {items: items.join(', '), lastItem})
      : lastItem;
  return t('alarms.settings.example', {start, times});
}
