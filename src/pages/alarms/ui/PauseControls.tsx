import {StyleSheet, View} from 'react-native';
import {
  getRingAt,
  isSkippedByPause,
  removePause,
  selectAlarms,
  type Pause,
} from '../../../entities/alarm';
import {
  formatEventTitle,
  formatInstant,
  joinDetails,
  selectEvents,
} from '../../../entities/calendar';
import {pauseAlarmsForPeriod} from '../../../features/pause-alarms';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Chip, ChipGroup, ListRow, SplitRow, Text, useErrorReporting} from '../../../shared/ui';

export function PauseAllChips() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const {clock} = useServices();
  return (
    <SplitRow gap="sm">
      <Text variant="metadata" color="textSecondary">
        {t('alarms.pause.all')}
      </Text>
      <View style={styles.chips}>
        <ChipGroup>
          {(['hour', 'evening'] as const).map(period => (
            <Chip
              key={period}
              label={t(`alarms.pause.${period}`)}
              accessibilityLabel={`${t('alarms.pause.all')} ${t(`alarms.pause.${period}`)}`}
              onPress={() =>
                reportErrors(() => dispatch(pauseAlarmsForPeriod(period, clock.getNow())))
              }
            />
          ))}
        </ChipGroup>
      </View>
    </SplitRow>
  );
}

function selectSkippedAlarmCount(state: RootState, pause: Pause): number {
  return selectAlarms(state)
    .filter(({skipReason}) => skipReason === 'paused')
    .filter(alarm => {
      const event = selectEvents(state).find(({id}) => id === alarm.eventId);
      return event && isSkippedByPause(pause, event, getRingAt(alarm));
    }).length;
}

export function PauseRow({pause, today}: {pause: Pause; today: string}) {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const regionalSettings = useRegionalSettings();
  const count = useAppSelector(state => selectSkippedAlarmCount(state, pause));
  const title = formatEventTitle(pause.eventTitle ?? '');
  const end = pause.seriesId
    ? t('alarms.pause.untilResumed')
    : t('alarms.pause.until', {time: formatInstant(pause.until, today, regionalSettings)});

  return (
    <ListRow
      title={t(`alarms.pause.titles.${pause.scope}`, {title})}
      description={joinDetails([end, t('alarms.pause.skipCount', {count})])}
      trailing={
        <Chip
          isPrimary
          label={t('alarms.pause.resume')}
          accessibilityLabel={t(`alarms.pause.resumeLabels.${pause.scope}`, {title})}
          onPress={() => reportErrors(() => dispatch(removePause(pause)))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({chips: {maxWidth: '100%'}});
