import {millisecondsInSecond} from 'date-fns/constants';
import {scheduleUpdated} from '../../../entities/alarm';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Button, useErrorReporting, useSnackbar} from '../../../shared/ui';
import {rescheduleAlarms} from '../model/rescheduleAlarms';

/** Long enough to lock the phone. */
const DELAY_SECONDS = 5;

export function TestAlarmButton() {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const showMessage = useSnackbar();
  const {clock} = useServices();

  async function scheduleTestAlarm() {
    dispatch(scheduleUpdated({testAlarmAt: clock.getNow() + DELAY_SECONDS * millisecondsInSecond}));
    if (await reportErrors(() => dispatch(rescheduleAlarms()), t('alarms.test.failed'))) {
      showMessage({text: t('alarms.test.scheduled', {count: DELAY_SECONDS})});
    }
  }

  return <Button variant="secondary" label={t('alarms.test.ring')} onPress={scheduleTestAlarm} />;
}
