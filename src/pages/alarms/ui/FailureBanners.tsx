import {selectSchedule} from '../../../entities/alarm';
import {selectCalendarStatus} from '../../../entities/calendar';
import {useRescheduling} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Banner, Chip} from '../../../shared/ui';
import {CalendarAccessPrompt} from '../../../widgets/calendar-gate';

export function FailureBanners() {
  const navigation = useAppNavigation();
  const startRescheduling = useRescheduling();
  const calendarStatus = useAppSelector(selectCalendarStatus);
  const {isPlanRefused, hasWriteFailed} = useAppSelector(selectSchedule);
  const retryChip = <Chip label={t('common.retry')} onPress={startRescheduling} />;

  return (
    <>
      {calendarStatus === 'notPermitted' && <CalendarAccessPrompt isCompact />}
      {isPlanRefused && (
        <Banner
          isError
          title={t('alarms.warnings.refused')}
          message={t('alarms.warnings.refusedMessage')}>
          <Chip
            isPrimary
            label={t('alarms.settings.check')}
            onPress={() => navigation.navigate('AlarmDiagnostics')}
          />
          {retryChip}
        </Banner>
      )}
      {calendarStatus === 'failed' && (
        <Banner
          isError
          title={t('alarms.calendars.readFailed')}
          message={t('alarms.calendars.readFailedMessage')}>
          {retryChip}
        </Banner>
      )}
      {hasWriteFailed && (
        <Banner
          isError
          title={t('alarms.warnings.notStored')}
          message={t('alarms.warnings.notStoredMessage')}>
          {retryChip}
        </Banner>
      )}
    </>
  );
}
