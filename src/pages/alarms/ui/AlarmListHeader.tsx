import {View} from 'react-native';
import {getRingAt, type Pause, type ScheduledAlarm} from '../../../entities/alarm';
import {formatInstant} from '../../../entities/calendar';
import {useAlarmChecks} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import {Banner, Card, Chip, Notice, Stack, Text} from '../../../shared/ui';
import {FailureBanners} from './FailureBanners';
import {NewCalendarBanner} from './NewCalendarBanner';
import {NextAlarmCard} from './NextAlarmCard';
import {PauseAllChips, PauseRow} from './PauseControls';

type Props = {
  nextAlarm: ScheduledAlarm | undefined;
  /** Present only if the alarm limit truncates the plan. */
  lastAlarm: ScheduledAlarm | undefined;
  runningPauses: Pause[];
  hasEvents: boolean;
  today: string;
};

export function AlarmListHeader({nextAlarm, lastAlarm, runningPauses, hasEvents, today}: Props) {
  const {silencingCheck, fixCheck} = useAlarmChecks();
  const regionalSettings = useRegionalSettings();
  const isAllPaused = runningPauses.some(({scope}) => scope === 'all');

  return (
    <Stack gap="sm">
      {silencingCheck && (
        <Banner
          isError
          title={t('alarms.warnings.silenced')}
          message={t(`alarms.checks.${silencingCheck.name}.risk`)}>
          <Chip
            isPrimary
            label={t(silencingCheck.status === 'denied' ? 'common.openSettings' : 'alarms.allow')}
            onPress={() => fixCheck(silencingCheck)}
          />
        </Banner>
      )}
      <FailureBanners />
      <NewCalendarBanner />
      {nextAlarm && (
        <NextAlarmCard alarm={nextAlarm} today={today} ringsWhenSilent={!silencingCheck} />
      )}
      {!nextAlarm && hasEvents && (
        <Card accessible>
          <Text variant="heading">{t('alarms.next.none')}</Text>
          <Text variant="metadata" color="textSecondary">
            {t('alarms.next.noneMessage')}
          </Text>
        </Card>
      )}
      <View>
        {hasEvents && !isAllPaused && <PauseAllChips />}
        {runningPauses.map(pause => (
          <PauseRow
            key={pause.seriesId ?? pause.eventId ?? pause.scope}
            pause={pause}
            today={today}
          />
        ))}
      </View>
      {lastAlarm && (
        <Notice
          text={t('alarms.list.limit', {
            time: formatInstant(getRingAt(lastAlarm), today, regionalSettings),
          })}
        />
      )}
    </Stack>
  );
}
