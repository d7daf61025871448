import {selectCalendarStatus, selectHasEnabledCalendar} from '../../../entities/calendar';
import {TestAlarmButton, useAlarmChecks} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {ListRow, Screen, SectionLabel} from '../../../shared/ui';
import {CalendarAccessPrompt} from '../../../widgets/calendar-gate';
import {CalendarPicker} from '../../../widgets/calendar-picker';
import {EarlyAlarmsCard} from './EarlyAlarmsCard';
import {TimingRows} from './TimingRows';

export function AlarmSettingsScreen({navigation}: ScreenProps<'AlarmSettings'>) {
  const calendarStatus = useAppSelector(selectCalendarStatus);
  const {checks, failedChecks} = useAlarmChecks();
  const problemCount = failedChecks.length;
  const hasEnabledCalendar = useAppSelector(selectHasEnabledCalendar);
  const isReady = checks.length > 0 && calendarStatus === 'ready' && hasEnabledCalendar;

  return (
    <Screen
      title={t('alarms.settings.title')}
      onBack={navigation.goBack}
      footer={<TestAlarmButton />}>
      <SectionLabel isFirst>{t('alarms.settings.earlyAlarms')}</SectionLabel>
      <EarlyAlarmsCard />

      <SectionLabel>{t('alarms.settings.timing')}</SectionLabel>
      <TimingRows />

      <SectionLabel>{t('alarms.calendars.title')}</SectionLabel>
      {calendarStatus === 'notPermitted' ? <CalendarAccessPrompt isCompact /> : <CalendarPicker />}

      <SectionLabel>{t('alarms.settings.reliability')}</SectionLabel>
      <ListRow
        icon={problemCount > 0 ? 'warning-box' : 'check'}
        title={t('alarms.settings.check')}
        value={
          isReady || problemCount > 0
            ? t('alarms.settings.problemCount', {count: problemCount})
            : undefined
        }
        onPress={() => navigation.navigate('AlarmDiagnostics')}
      />
    </Screen>
  );
}
