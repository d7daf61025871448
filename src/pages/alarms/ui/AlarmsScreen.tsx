import {isActive, selectAlarms} from '../../../entities/alarm';
import {selectCalendarStatus} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {IconButton, Screen} from '../../../shared/ui';
import {CalendarGate} from '../../../widgets/calendar-gate';
import {AlarmList} from './AlarmList';

/** Alarms that were set before a revocation still ring, so their pause controls must stay visible. */
function selectHasAlarmsWithoutPermission(state: RootState): boolean {
  return (
    selectCalendarStatus(state) === 'notPermitted' &&
    selectAlarms(state).some(alarm => isActive(alarm) || alarm.skipReason === 'paused')
  );
}

export function AlarmsScreen() {
  const navigation = useAppNavigation();
  const hasAlarmsWithoutPermission = useAppSelector(selectHasAlarmsWithoutPermission);
  return (
    <Screen
      title={t('alarms.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="calendar-text"
            label={t('agenda.title')}
            onPress={() => navigation.navigate('Agenda')}
          />
          <IconButton
            icon="sliders-vertical"
            label={t('alarms.settings.title')}
            onPress={() => navigation.navigate('AlarmSettings')}
          />
        </>
      }>
      {hasAlarmsWithoutPermission ? (
        <AlarmList />
      ) : (
        <CalendarGate>
          <AlarmList />
        </CalendarGate>
      )}
    </Screen>
  );
}
