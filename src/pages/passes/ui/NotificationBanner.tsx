import {t} from '../../../shared/i18n';
import {logError, usePermission} from '../../../shared/lib';
import {Banner, Chip} from '../../../shared/ui';

export function NotificationBanner() {
  const {status, requestPermission} = usePermission('notifications');
  if (status !== 'denied' && status !== 'undetermined') {
    return null;
  }
  return (
    <Banner
      icon="bell-off"
      title={t('passes.permission.title')}
      message={t('passes.permission.message')}>
      <Chip
        isPrimary
        label={t(status === 'denied' ? 'common.openSettings' : 'passes.permission.allow')}
        onPress={() => requestPermission().catch(logError)}
      />
    </Banner>
  );
}
