import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {IconButton, Screen} from '../../../shared/ui';
import {CalendarGate} from '../../../widgets/calendar-gate';
import {AlarmList} from './AlarmList';

export function AlarmsScreen() {
  const navigation = useAppNavigation();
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
      <CalendarGate>
        <AlarmList />
      </CalendarGate>
    </Screen>
  );
}
