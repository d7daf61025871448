import SystemPicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {isDarkColor} from '../../config';
import {t} from '../../i18n';
import type {DateTimePickerProps} from '../../services';
import {Button, Dialog, useColors} from '../../ui';
import {device} from '../system';

// The pickers run in UTC, so a wall-clock value does not depend on the zone that Hermes cached.
function toDate({mode, value}: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-15T${value}:00Z`);
}

function toValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toDate(props),
      timeZoneName: 'UTC',
      is24Hour: device.getRegionalSettings().is24HourClock,
      onValueChange: (_event, date) => props.onConfirm(toValue(date, props.mode)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const {background, foreground} = useColors();
  const [date, setDate] = useState(() => toDate(props));
  return (
    <Dialog title={props.title} onDismiss={props.onDismiss}>
      <SystemPicker
        mode={props.mode}
        display="spinner"
        value={date}
        timeZoneName="UTC"
        textColor={foreground}
        themeVariant={isDarkColor(background) ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => props.onConfirm(toValue(date, props.mode))} />
    </Dialog>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
