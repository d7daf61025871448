import {millisecondsInMinute} from 'date-fns/constants';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CalendarLoading} from '../../../entities/calendar';
import {useRescheduling} from '../../../features/schedule-alarms';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {toLocalDate, useNow, useRegionalSettings} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Button, EmptyState, IconButton, Screen} from '../../../shared/ui';
import {CalendarGate} from '../../../widgets/calendar-gate';
import {buildPrintDocument, formatLongDate} from '../model/buildAgenda';
import {useAgendaRows} from '../model/useAgendaRows';
import {AgendaCard} from './AgendaCard';
import {OutputButtons} from './OutputButtons';
import {WeekStrip} from './WeekStrip';

export function AgendaScreen({navigation}: ScreenProps<'Agenda'>) {
  const {DateTimePicker} = useServices().views;
  const {locale, timeZone} = useRegionalSettings();
  const startRescheduling = useRescheduling();
  const today = toLocalDate(useNow(millisecondsInMinute), timeZone);
  const [date, setDate] = useState(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {status, rows} = useAgendaRows(date);
  const dateLabel = formatLongDate(date, locale, date.slice(0, 4) !== today.slice(0, 4));
  const pickerAction = {label: t('agenda.chooseDate'), onPress: () => setIsPickerOpen(true)};

  return (
    <Screen
      title={t('agenda.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={<IconButton icon="calendar" {...pickerAction} />}
      footer={
        rows.length > 0 && <OutputButtons document={buildPrintDocument(rows, date, locale)} />
      }>
      <CalendarGate>
        <ScrollView contentContainerStyle={styles.content}>
          <WeekStrip selectedDate={date} today={today} onSelect={setDate} />
          {status === 'loading' && <CalendarLoading />}
          {status === 'failed' && (
            <EmptyState
              illustration="interface-essential-file-error"
              title={t('alarms.calendars.readFailed')}
              message={t('agenda.readFailed')}>
              <Button label={t('common.retry')} onPress={startRescheduling} />
            </EmptyState>
          )}
          {status === 'ready' && rows.length === 0 && (
            <EmptyState
              illustration="food-drink-coffee"
              title={t('agenda.empty.title')}
              message={t('agenda.empty.message', {date: dateLabel})}>
              <Button variant="secondary" {...pickerAction} label={t('agenda.empty.action')} />
            </EmptyState>
          )}
          {rows.length > 0 && <AgendaCard heading={dateLabel} rows={rows} />}
        </ScrollView>
      </CalendarGate>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('agenda.chooseDate')}
          value={date}
          onConfirm={pickedDate => {
            setIsPickerOpen(false);
            setDate(pickedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
});
