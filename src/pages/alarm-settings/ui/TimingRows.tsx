import {useState} from 'react';
import {formatMinutes, selectAlarmRules, setWrapUpOffset} from '../../../entities/alarm';
import {selectSettings, updateSettings} from '../../../entities/settings';
import {t} from '../../../shared/i18n';
import {formatTime, useAppDispatch, useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {RAMP_SECONDS_PRESETS, useServices} from '../../../shared/services';
import {ListRow, Menu, useErrorReporting} from '../../../shared/ui';
import {OffsetPicker} from './OffsetPicker';

const WRAP_UP_PRESET_MINUTES = [1, 2, 5, 10, 15];

export function TimingRows() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const regionalSettings = useRegionalSettings();
  const {DateTimePicker} = useServices().views;
  const {allDayTime, rampSeconds} = useAppSelector(selectSettings);
  const wrapUpRule = useAppSelector(selectAlarmRules).find(({kind}) => kind === 'wrapUp');
  const [openPicker, setOpenPicker] = useState<'wrapUp' | 'allDay' | 'ramp'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <ListRow
        icon="vibrate"
        title={t('alarms.settings.wrapUp')}
        value={wrapUpRule ? formatMinutes(wrapUpRule.offsetMinutes) : t('common.off')}
        onPress={() => setOpenPicker('wrapUp')}
      />
      <ListRow
        icon="calendar"
        title={t('alarms.settings.allDay')}
        value={formatTime(Date.parse(`2000-01-01T${allDayTime}:00Z`), {
          ...regionalSettings,
          timeZone: 'UTC',
        })}
        onPress={() => setOpenPicker('allDay')}
      />
      <ListRow
        icon="bell-ring"
        title={t('alarms.settings.ramp')}
        value={t('alarms.duration.seconds', {count: rampSeconds})}
        onPress={() => setOpenPicker('ramp')}
      />

      {openPicker === 'wrapUp' && (
        <OffsetPicker
          title={t('alarms.settings.wrapUpTitle')}
          presetMinutes={WRAP_UP_PRESET_MINUTES}
          onSubmit={minutes => dispatch(setWrapUpOffset(minutes))}
          onTurnOff={() => dispatch(setWrapUpOffset(null))}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'allDay' && (
        <DateTimePicker
          mode="time"
          title={t('alarms.settings.allDay')}
          value={allDayTime}
          onConfirm={time => {
            closePicker();
            reportErrors(() => dispatch(updateSettings({allDayTime: time})));
          }}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'ramp' && (
        <Menu
          title={t('alarms.settings.ramp')}
          items={RAMP_SECONDS_PRESETS.map(seconds => ({
            label: t('alarms.duration.seconds', {count: seconds}),
            isSelected: seconds === rampSeconds,
            onPress: () => reportErrors(() => dispatch(updateSettings({rampSeconds: seconds}))),
          }))}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
