import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  addEarlyAlarm,
  formatMinutes,
  removeEarlyAlarm,
  selectAlarmRules,
} from '../../../entities/alarm';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {Card, Chip, ChipGroup, Text, useErrorReporting} from '../../../shared/ui';
import {describeExample} from '../model/describeExample';
import {OffsetPicker} from './OffsetPicker';

const PRESET_MINUTES = [1, 5, 10, 15, 30, 60, 120, 1440];

export function EarlyAlarmsCard() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const regionalSettings = useRegionalSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const offsetsMinutes = useAppSelector(selectAlarmRules)
    .filter(({kind}) => kind === 'headsUp')
    .map(({offsetMinutes}) => offsetMinutes)
    .sort((left, right) => right - left);

  return (
    <Card style={styles.card}>
      <ChipGroup>
        {offsetsMinutes.map(minutes => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            trailingIcon="close"
            accessibilityLabel={t('alarms.settings.removeEarlyAlarm', {
              duration: formatMinutes(minutes),
            })}
            onPress={() => reportErrors(() => dispatch(removeEarlyAlarm(minutes)))}
          />
        ))}
        <Chip
          isPrimary
          icon="plus"
          label={t('alarms.settings.add')}
          accessibilityLabel={t('alarms.settings.addEarlyAlarm')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      <Text aria-live="polite" variant="metadata" color="textSecondary">
        {describeExample(offsetsMinutes, regionalSettings)}
      </Text>
      {isPickerOpen && (
        <OffsetPicker
          title={t('alarms.settings.addEarlyAlarm')}
          presetMinutes={PRESET_MINUTES.filter(minutes => !offsetsMinutes.includes(minutes))}
          onSubmit={minutes => dispatch(addEarlyAlarm(minutes))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.xs, paddingTop: spacing.md}});
