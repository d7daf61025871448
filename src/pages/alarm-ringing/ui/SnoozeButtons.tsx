import {millisecondsInMinute} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {formatMinutes, getSnoozeDurations, SNOOZE_MINUTES} from '../../../entities/alarm';
import {useHaptics} from '../../../entities/settings';
import {snoozeAlarmGroup} from '../../../features/schedule-alarms';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {formatTime, useAppDispatch, useClockValue, useRegionalSettings} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Button, Stack, Text, useErrorReporting} from '../../../shared/ui';

type Props = {groupId: string; latestSnoozeAt: number};

export function SnoozeButtons({groupId, latestSnoozeAt}: Props) {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const playHaptic = useHaptics();
  const regionalSettings = useRegionalSettings();
  const {clock} = useServices();
  const canSnooze = useClockValue(now => now < latestSnoozeAt);
  const maxMinutes = useClockValue(now => Math.max(0, ...getSnoozeDurations(now, latestSnoozeAt)));
  if (!canSnooze) {
    return null;
  }

  function snoozeUntil(instant: number) {
    playHaptic('impact');
    reportErrors(
      () => dispatch(snoozeAlarmGroup(groupId, instant)),
      t('alarms.ringing.actionFailed'),
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="sectionLabel" color="textSecondary">
        {t('alarms.ringing.snooze')}
      </Text>
      <View style={styles.durations}>
        {SNOOZE_MINUTES.map(minutes => (
          <Button
            key={minutes}
            variant="secondary"
            label={formatMinutes(minutes)}
            accessibilityLabel={t('alarms.ringing.snoozeFor', {duration: formatMinutes(minutes)})}
            isDisabled={minutes > maxMinutes}
            onPress={() => snoozeUntil(clock.getNow() + minutes * millisecondsInMinute)}
            style={styles.duration}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('alarms.ringing.atStart', {time: formatTime(latestSnoozeAt, regionalSettings)})}
        onPress={() => snoozeUntil(latestSnoozeAt)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  durations: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  duration: {flexGrow: 1},
});
