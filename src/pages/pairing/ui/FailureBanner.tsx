import {t} from '../../../shared/i18n';
import {logError} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Banner, Chip} from '../../../shared/ui';
import type {RequestFailure} from '../model/usePairingRequest';

type Props = {failure: RequestFailure; desktopName: string; onSettingsOpened(): void};

export function FailureBanner({failure, desktopName: name, onSettingsOpened}: Props) {
  const {permissions} = useServices();
  return (
    <Banner
      isError
      title={t(`desktop.pairing.failures.${failure}.title`, {name})}
      message={t(`desktop.pairing.failures.${failure}.message`, {name})}>
      {failure === 'localNetworkDenied' && (
        <Chip
          label={t('common.openSettings')}
          onPress={() => permissions.openSettings('localNetwork').then(onSettingsOpened, logError)}
        />
      )}
    </Banner>
  );
}
