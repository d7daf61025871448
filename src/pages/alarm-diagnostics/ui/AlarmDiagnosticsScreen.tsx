import {millisecondsInMinute} from 'date-fns/constants';
import {TestAlarmButton} from '../../../features/schedule-alarms';
import {t} from '../../../shared/i18n';
import {useNow} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Icon, ListRow, Screen, SectionLabel, useErrorReporting} from '../../../shared/ui';
import {CalendarRefreshRow} from './CalendarRefreshRow';
import {CheckList} from './CheckList';
import {RecentAlarms} from './RecentAlarms';

/** Some Android manufacturers add restrictions that no API reports. */
const MANUFACTURER_GUIDE_URL = 'https://dontkillmyapp.com';

export function AlarmDiagnosticsScreen({navigation}: ScreenProps<'AlarmDiagnostics'>) {
  const {device, appLifecycle} = useServices();
  const reportErrors = useErrorReporting();
  const now = useNow(millisecondsInMinute);

  return (
    <Screen
      title={t('alarms.diagnostics.title')}
      onBack={navigation.goBack}
      footer={<TestAlarmButton />}>
      <CheckList />
      {device.platform === 'android' && (
        <ListRow
          icon="info-box"
          title={t('alarms.diagnostics.manufacturer')}
          description={t('alarms.diagnostics.manufacturerMessage')}
          trailing={<Icon name="external-link" color="textSecondary" />}
          onPress={() =>
            reportErrors(() => appLifecycle.openUrl(MANUFACTURER_GUIDE_URL), t('alarms.linkFailed'))
          }
        />
      )}

      <SectionLabel>{t('alarms.diagnostics.calendar')}</SectionLabel>
      <CalendarRefreshRow now={now} />

      <SectionLabel>{t('alarms.diagnostics.recent')}</SectionLabel>
      <RecentAlarms now={now} />
    </Screen>
  );
}
