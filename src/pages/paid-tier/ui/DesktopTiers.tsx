import {
  selectUnrevokedDesktops,
  useLiveConnection,
  type PairedDesktop,
} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Notice} from '../../../shared/ui';

function DesktopTier({desktop: {id, name, hasPaidTier}}: {desktop: PairedDesktop}) {
  // Each probe updates `hasPaidTier`.
  useLiveConnection(id);
  return (
    <Notice
      icon={hasPaidTier ? 'check' : 'warning-box'}
      text={t(hasPaidTier ? 'paidTier.desktops.paid' : 'paidTier.desktops.free', {name})}
    />
  );
}

export function DesktopTiers() {
  const desktops = useAppSelector(selectUnrevokedDesktops);
  if (desktops.length === 0) {
    return <Notice icon="warning-box" text={t('paidTier.desktops.none')} />;
  }
  return desktops.map(desktop => <DesktopTier key={desktop.id} desktop={desktop} />);
}
