import {t} from '../../shared/i18n';
import {useServices} from '../../shared/services';
import {useErrorReporting} from '../../shared/ui';

export function useJoinMeeting() {
  const {appLifecycle} = useServices();
  const reportErrors = useErrorReporting();
  return (joinUrl: string) =>
    reportErrors(() => appLifecycle.openUrl(joinUrl), t('alarms.linkFailed'));
}
