import {useEffect} from 'react';
import {View} from 'react-native';
import {
  CalendarLoading,
  selectCalendars,
  selectCalendarStatus,
  selectEnabledCalendars,
  setCalendarEnabled,
} from '../../entities/calendar';
import {useRescheduling} from '../../features/schedule-alarms';
import {t} from '../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../shared/lib';
import {Banner, Chip, SwitchRow, useErrorReporting} from '../../shared/ui';

/** A switch for each calendar. Requires the calendar permission. */
export function CalendarPicker() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const status = useAppSelector(selectCalendarStatus);
  const calendars = useAppSelector(selectCalendars);
  const enabledCalendars = useAppSelector(selectEnabledCalendars);
  const startRescheduling = useRescheduling();

  useEffect(startRescheduling, [startRescheduling]);

  if (calendars.length > 0) {
    return (
      <View>
        {calendars.map(calendar => (
          <SwitchRow
            key={calendar.id}
            title={calendar.title}
            description={calendar.isSynced ? calendar.accountName : t('alarms.calendars.notSynced')}
            isOn={enabledCalendars.includes(calendar)}
            onChange={isOn => reportErrors(() => dispatch(setCalendarEnabled(calendar, isOn)))}
          />
        ))}
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <Banner isError title={t('alarms.calendars.readFailed')}>
        <Chip label={t('common.retry')} onPress={startRescheduling} />
      </Banner>
    );
  }
  if (status === 'ready') {
    return (
      <Banner
        icon="calendar"
        title={t('alarms.calendars.empty')}
        message={t('alarms.calendars.emptyMessage')}>
        <Chip label={t('alarms.calendars.checkAgain')} onPress={startRescheduling} />
      </Banner>
    );
  }
  return <CalendarLoading />;
}
