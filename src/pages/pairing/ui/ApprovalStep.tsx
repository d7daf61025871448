import {t} from '../../../shared/i18n';
import {Button, EmptyState, Screen, Spinner, useAnnouncement} from '../../../shared/ui';

type Props = {desktopName: string; phoneName: string; onCancel(): void};

export function ApprovalStep({desktopName, phoneName, onCancel}: Props) {
  const title = t('desktop.pairing.waitingTitle', {name: desktopName});
  useAnnouncement(title);
  return (
    <Screen
      title={t('desktop.pairing.title')}
      onBack={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}>
      <EmptyState
        illustration="internet-network-wifi-monitor"
        title={title}
        message={t('desktop.pairing.waitingMessage', {phoneName})}>
        <Spinner label={t('desktop.pairing.waiting')} />
      </EmptyState>
    </Screen>
  );
}
