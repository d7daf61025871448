import {millisecondsInSecond} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {
  formatDuration,
  getRingAt,
  selectSchedule,
  type ScheduledAlarm,
} from '../../../entities/alarm';
import {
  formatDayLabel,
  formatEventTitle,
  joinDetails,
  selectCalendars,
  selectEvents,
} from '../../../entities/calendar';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {
  formatTime,
  toLocalDate,
  useAppSelector,
  useNow,
  useRegionalSettings,
} from '../../../shared/lib';
import {Card, Icon, SplitRow, Text} from '../../../shared/ui';

function RemainingTime({ringAt}: {ringAt: number}) {
  // useNow rounds down, which would show a new 5-minute snooze as 6 minutes.
  const remainingMs = ringAt - useNow(millisecondsInSecond) - millisecondsInSecond;
  return (
    <Text variant="metadata" color="textSecondary">
      {t('alarms.next.remaining', {duration: formatDuration(Math.max(remainingMs, 1))})}
    </Text>
  );
}

function describeTiming({state, kind, fireAt, eventStartAt, eventEndAt}: ScheduledAlarm): string {
  if (state === 'snoozed') {
    return t('alarms.next.snoozed');
  }
  const offsetMs = (kind === 'wrapUp' ? eventEndAt : eventStartAt) - fireAt;
  return t(`alarms.next.${kind}`, {duration: formatDuration(offsetMs)});
}

function selectCalendarTitle(state: RootState, eventId: string): string | undefined {
  const event = selectEvents(state).find(({id}) => id === eventId);
  return selectCalendars(state).find(({id}) => id === event?.calendarId)?.title;
}

type Props = {alarm: ScheduledAlarm; today: string; ringsWhenSilent: boolean};

export function NextAlarmCard({alarm, today, ringsWhenSilent}: Props) {
  const regionalSettings = useRegionalSettings();
  const calendarTitle = useAppSelector(state => selectCalendarTitle(state, alarm.eventId));
  const ringAt = getRingAt(alarm);
  const date = toLocalDate(ringAt, regionalSettings.timeZone);
  const {groups, isPlanRefused} = useAppSelector(selectSchedule);
  const group = groups.find(({alarmIds}) => alarmIds.includes(alarm.id));
  const {
    title = formatEventTitle(alarm.eventTitle),
    isVibrateOnly = false,
    events = [],
  } = group ?? {};

  return (
    <Card accessible>
      <SplitRow>
        <Text variant="sectionLabel" color="textSecondary">
          {t('alarms.next.title')}
        </Text>
        <RemainingTime ringAt={ringAt} />
      </SplitRow>
      <Text variant="clock" style={styles.time}>
        {formatTime(ringAt, regionalSettings)}
      </Text>
      <Text variant="rowTitle" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {joinDetails([
          date !== today && formatDayLabel(date, today, regionalSettings.locale),
          ...(events.length > 1
            ? [t('agenda.eventCount', {count: events.length})]
            : [describeTiming(alarm), calendarTitle]),
        ])}
      </Text>
      {!isPlanRefused && (isVibrateOnly || ringsWhenSilent) && (
        <View style={styles.soundLine}>
          <Icon name={isVibrateOnly ? 'vibrate' : 'check'} size={18} />
          <Text variant="label" style={styles.soundText}>
            {t(isVibrateOnly ? 'alarms.next.vibrates' : 'alarms.next.ringsWhenSilent')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: {marginTop: spacing.md},
  soundLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm},
  soundText: {flexShrink: 1},
});
