import {millisecondsInHour, millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {formatCountdown, formatDuration} from '../../../entities/alarm';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {formatTime, useNow, useRegionalSettings} from '../../../shared/lib';
import type {AlarmGroup} from '../../../shared/services';
import {Text} from '../../../shared/ui';

export function CurrentTime({isLarge = false}: {isLarge?: boolean}) {
  const regionalSettings = useRegionalSettings();
  const time = formatTime(useNow(millisecondsInMinute), regionalSettings);
  if (isLarge) {
    return <Text variant={regionalSettings.is24HourClock ? 'clockLarge' : 'clock'}>{time}</Text>;
  }
  return (
    <Text variant="metadata" color="textSecondary">
      {time}
    </Text>
  );
}

export function Countdown({label, targetAt}: NonNullable<AlarmGroup['countdown']>) {
  const remainingMs = targetAt - useNow(millisecondsInSecond);
  if (remainingMs <= 0) {
    return <Text variant="clockLarge">{t('alarms.ringing.now')}</Text>;
  }
  // A screen reader would speak `mm:ss` as a time of day, and TalkBack would repeat it every second.
  const spokenText = `${label} ${formatDuration(remainingMs)}`;
  return (
    <View accessible role="timer" aria-label={spokenText} style={styles.countdown}>
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
      <Text variant={remainingMs < millisecondsInHour ? 'clockLarge' : 'clock'}>
        {formatCountdown(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({countdown: {alignItems: 'center', gap: spacing.sm}});
