import {useAlarmChecks} from '../../features/schedule-alarms';
import {t} from '../../shared/i18n';
import {Banner, Button, Chip, EmptyState, Spinner} from '../../shared/ui';

/** Requests the calendar permission, or opens the system settings after a refusal. */
export function CalendarAccessPrompt({isCompact = false}: {isCompact?: boolean}) {
  const {failedChecks, fixCheck} = useAlarmChecks();
  const check = failedChecks.find(({name}) => name === 'calendar');
  if (!check) {
    return <Spinner />;
  }
  const status = check.status === 'denied' ? 'denied' : 'undetermined';
  const text = {
    title: t(`alarms.access.${status}.title`),
    message: t(`alarms.access.${status}.message`),
  };
  const action = {label: t(`alarms.access.${status}.action`), onPress: () => fixCheck(check)};

  return isCompact ? (
    <Banner icon="calendar" {...text}>
      <Chip isPrimary {...action} />
    </Banner>
  ) : (
    <EmptyState illustration="interface-essential-calendar-date" {...text}>
      <Button {...action} />
    </EmptyState>
  );
}
