import type {Blank} from '@keychime/protocol';
import {useState} from 'react';
import {View} from 'react-native';
import {formatBlankDate} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {addDaysToDate, toLocalDateTime, useRegionalSettings} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Chip, ChipGroup, PressableField, type FieldProps} from '../../../shared/ui';

type Props = FieldProps & {blank: Blank; value: string; onChange(value: string): void};

export function DateField({blank, onChange, ...fieldProps}: Props) {
  const {clock, views} = useServices();
  const {locale, timeZone} = useRegionalSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [today = '', timeOfDay] = toLocalDateTime(clock.getNow(), timeZone).split('T');
  const [selectedDate, setSelectedDate] = useState(addDaysToDate(today, blank.dayOffset ?? 0));

  function confirmDate(date: string) {
    setIsPickerOpen(false);
    setSelectedDate(date);
    onChange(formatBlankDate(`${date}T${timeOfDay}`, blank.dateFormat, locale));
  }

  return (
    <View>
      <PressableField
        {...fieldProps}
        icon="calendar"
        placeholder={t('fill.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {!blank.required && fieldProps.value !== '' && (
        <ChipGroup>
          <Chip label={t('fill.clearDate')} onPress={() => onChange('')} />
        </ChipGroup>
      )}
      {isPickerOpen && (
        <views.DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={selectedDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
