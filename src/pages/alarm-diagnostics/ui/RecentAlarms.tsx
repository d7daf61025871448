import {selectAlarms, type ScheduledAlarm} from '../../../entities/alarm';
import {
  EventLine,
  formatEventTitle,
  formatShortDate,
  joinDetails,
} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import {formatTime, toLocalDate, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {Notice, Stack, Text} from '../../../shared/ui';

const MAX_ROW_COUNT = 20;

function describeOutcome({state, skipReason = 'missed', isUnanswered}: ScheduledAlarm): string {
  if (state !== 'skipped') {
    return t(`alarms.diagnostics.outcomes.${isUnanswered ? 'unanswered' : state}`);
  }
  return skipReason === 'missed'
    ? t('alarms.diagnostics.outcomes.missed')
    : t('alarms.skipped', {reason: t(`alarms.skipReasons.${skipReason}`)});
}

export function RecentAlarms({now}: {now: number}) {
  const regionalSettings = useRegionalSettings();
  const {timeZone, locale} = regionalSettings;
  const today = toLocalDate(now, timeZone);
  const recentAlarms = useAppSelector(selectAlarms)
    .filter(({fireAt}) => fireAt <= now)
    .slice(-MAX_ROW_COUNT)
    .reverse();

  if (recentAlarms.length === 0) {
    return <Notice text={t('alarms.diagnostics.noRecent')} />;
  }
  return (
    <Stack>
      {recentAlarms.map(alarm => {
        const date = toLocalDate(alarm.fireAt, timeZone);
        return (
          <EventLine
            key={alarm.id}
            time={formatTime(alarm.fireAt, regionalSettings)}
            title={formatEventTitle(alarm.eventTitle)}>
            <Text
              variant="metadata"
              color={alarm.skipReason === 'missed' ? 'error' : 'textSecondary'}>
              {joinDetails([
                date !== today && formatShortDate(date, locale),
                describeOutcome(alarm),
              ])}
            </Text>
          </EventLine>
        );
      })}
    </Stack>
  );
}
