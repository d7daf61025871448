import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  CalendarLoading,
  selectCalendars,
  selectCalendarStatus,
  selectHasEnabledCalendar,
} from '../../entities/calendar';
import {useRescheduling} from '../../features/schedule-alarms';
import {spacing} from '../../shared/config';
import {t} from '../../shared/i18n';
import {useAppSelector} from '../../shared/lib';
import {useAppNavigation} from '../../shared/navigation';
import {Button, EmptyState} from '../../shared/ui';
import {CalendarAccessPrompt} from './CalendarAccessPrompt';

function NoCalendarPrompt() {
  const navigation = useAppNavigation();
  const startRescheduling = useRescheduling();
  const hasCalendars = useAppSelector(state => selectCalendars(state).length > 0);
  return hasCalendars ? (
    <EmptyState
      illustration="interface-essential-alarm-bell-off"
      title={t('alarms.calendars.noneChosen')}
      message={t('alarms.calendars.noneChosenMessage')}>
      <Button
        label={t('alarms.calendars.choose')}
        onPress={() => navigation.navigate('AlarmSettings')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="interface-essential-calendar-date"
      title={t('alarms.calendars.empty')}
      message={t('alarms.calendars.emptyMessage')}>
      <Button label={t('alarms.calendars.checkAgain')} onPress={startRescheduling} />
    </EmptyState>
  );
}

/** Shows `children` once a calendar is readable and chosen, and the next step until then. */
export function CalendarGate({children}: {children: ReactNode}) {
  const status = useAppSelector(selectCalendarStatus);
  const hasEnabledCalendar = useAppSelector(selectHasEnabledCalendar);
  if (status === 'failed' || (status === 'ready' && hasEnabledCalendar)) {
    return children;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'loading' && <CalendarLoading />}
      {status === 'notPermitted' && <CalendarAccessPrompt />}
      {status === 'ready' && <NoCalendarPrompt />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter},
});
