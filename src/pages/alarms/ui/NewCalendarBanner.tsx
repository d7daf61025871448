import {selectNewCalendars, setCalendarEnabled} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {Banner, Chip, useErrorReporting} from '../../../shared/ui';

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
