import {selectSchedule} from '../../../entities/alarm';
import {
  selectCalendarStatus,
  selectNewCalendars,
  setCalendarEnabled,
} from '../../../entities/calendar';
import {useRescheduling} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Banner, Chip, useErrorReporting} from '../../../shared/ui';

export function FailureBanners() {
  const navigation = useAppNavigation();
  const startRescheduling = useRescheduling();
  const hasReadFailed = useAppSelector(selectCalendarStatus) === 'failed';
  const {isPlanRefused, hasWriteFailed} = useAppSelector(selectSchedule);
  const retryChip = <Chip label={t('common.retry')} onPress={startRescheduling} />;

  return (
    <>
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
      {hasReadFailed && (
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

/** Offers the calendars that appeared after the first selection, one at a time. */
export function NewCalendarBanner() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const [calendar] = useAppSelector(selectNewCalendars);
  if (!calendar) {
    return null;
  }
  const storeChoice = (isEnabled: boolean) =>
    reportErrors(() => dispatch(setCalendarEnabled(calendar, isEnabled)));

  return (
    <Banner
      icon="calendar"
      title={t('alarms.calendars.offer', {title: calendar.title})}
      message={t('alarms.calendars.offerMessage')}>
      <Chip isPrimary label={t('alarms.calendars.accept')} onPress={() => storeChoice(true)} />
      <Chip label={t('alarms.calendars.decline')} onPress={() => storeChoice(false)} />
    </Banner>
  );
}
