import {MIN_DESKTOP_VERSION_FOR_PASSES} from '@keychime/protocol';
import {ConnectionBanner, useLiveConnection, type PairedDesktop} from '../../../entities/desktop';
import {selectPassCheck} from '../../../features/check-passes';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Banner, Chip, Notice} from '../../../shared/ui';

/** States why `desktop` delivers no passes. Renders nothing while it does. */
export function DesktopStatus({desktop, onRetry}: {desktop: PairedDesktop; onRetry(): void}) {
  const {id, name, version, minVersionOk, isRevoked} = desktop;
  const {status} = useLiveConnection(id);
  const failure = useAppSelector(state => selectPassCheck(state, id).failure);
  const isAway = status === 'phoneUnpaid' || status === 'desktopUnpaid' || status === 'noBackend';
  const retryChip = <Chip isPrimary label={t('common.retry')} onPress={onRetry} />;

  if (!minVersionOk && !isRevoked) {
    const minVersion = MIN_DESKTOP_VERSION_FOR_PASSES;
    return (
      <Banner
        icon="download"
        title={t('passes.outdated.title', {name})}
        message={t('passes.outdated.message', {name, version, minVersion})}>
        {retryChip}
      </Banner>
    );
  }
  if (failure) {
    return (
      <Banner
        isError
        title={t(`passes.failures.${failure}.title`, {name})}
        message={t(`passes.failures.${failure}.message`, {name})}>
        {retryChip}
      </Banner>
    );
  }
  return (
    <>
      <ConnectionBanner desktop={desktop} />
      {isAway && <Notice icon="clock" text={t('passes.waitingAtHome', {name})} />}
    </>
  );
}
