import {t} from '../../../shared/i18n';
import {logError, useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Banner, Chip, type IconName} from '../../../shared/ui';
import type {ConnectionFailure} from '../model/connectionFailure';
import {isConnected, selectConnection} from '../model/connectionsSlice';
import type {PairedDesktop} from '../model/pairedDesktopsSlice';
import {probeDesktop} from '../model/routeCache';

const FAILURE_ICONS: Record<ConnectionFailure, IconName> = {
  offline: 'cellular-signal-off',
  unreachable: 'monitor',
  phoneUnpaid: 'home',
  desktopUnpaid: 'home',
  noBackend: 'home',
  localNetworkDenied: 'shield',
  unpaired: 'unlink',
};

/** States why `desktop` cannot be used, with the next step. Renders nothing while it can. */
export function ConnectionBanner({desktop: {id, name}}: {desktop: PairedDesktop}) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {permissions} = useServices();
  const {status, isProbing} = useAppSelector(state => selectConnection(state, id));
  if (status === 'checking' || isConnected(status)) {
    return null;
  }

  const retryStep = {
    label: t(isProbing ? 'desktop.retrying' : 'common.retry'),
    onPress: () => dispatch(probeDesktop(id)),
  };
  const paidTierStep = {
    label: t('desktop.seePaidTier'),
    onPress: () => navigation.navigate('PaidTier'),
  };
  const nextStep = {
    offline: retryStep,
    unreachable: retryStep,
    noBackend: retryStep,
    phoneUnpaid: paidTierStep,
    desktopUnpaid: paidTierStep,
    localNetworkDenied: {
      label: t('common.openSettings'),
      onPress: () => permissions.openSettings('localNetwork').catch(logError),
    },
    unpaired: {label: t('desktop.pairAgain'), onPress: () => navigation.navigate('Pairing')},
  }[status];

  return (
    <Banner
      icon={FAILURE_ICONS[status]}
      title={t(`desktop.failures.${status}.title`, {name})}
      message={t(`desktop.failures.${status}.message`, {name})}>
      <Chip isPrimary {...nextStep} />
      {status === 'desktopUnpaid' && <Chip {...retryStep} />}
    </Banner>
  );
}
