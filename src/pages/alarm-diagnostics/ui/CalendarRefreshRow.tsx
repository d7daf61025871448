import {
  formatInstant,
  selectCalendarRefreshedAt,
  selectCalendarStatus,
  selectEnabledCalendars,
} from '../../../entities/calendar';
import {rescheduleAlarms} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {
  toLocalDate,
  useAppDispatch,
  useAppSelector,
  useRegionalSettings,
} from '../../../shared/lib';
import {Chip, ListRow, Notice, useErrorReporting} from '../../../shared/ui';

export function CalendarRefreshRow({now}: {now: number}) {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const regionalSettings = useRegionalSettings();
  const refreshedAt = useAppSelector(selectCalendarRefreshedAt);
  const status = useAppSelector(selectCalendarStatus);
  const unsyncedCalendars = useAppSelector(selectEnabledCalendars).filter(
    ({isSynced}) => !isSynced,
  );
  const today = toLocalDate(now, regionalSettings.timeZone);

  return (
    <>
      <ListRow
        icon="reload"
        title={t('alarms.diagnostics.lastRefresh')}
        description={
          refreshedAt === null
            ? t('alarms.diagnostics.never')
            : formatInstant(refreshedAt, today, regionalSettings)
        }
        trailing={
          <Chip
            label={t('alarms.diagnostics.refresh')}
            onPress={() =>
              reportErrors(() => dispatch(rescheduleAlarms()), t('alarms.warnings.refused'))
            }
          />
        }
      />
      {status === 'failed' && <Notice isError text={t('alarms.calendars.readFailed')} />}
      {unsyncedCalendars.map(({id, title}) => (
        <ListRow
          key={id}
          icon="warning-box"
          title={title}
          description={t('alarms.calendars.notSynced')}
        />
      ))}
    </>
  );
}
