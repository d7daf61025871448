import {selectDesktops} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Notice} from '../../../shared/ui';

export function DesktopTiers() {
  const desktops = useAppSelector(selectDesktops).filter(({isRevoked}) => !isRevoked);
  if (desktops.length === 0) {
    return <Notice icon="warning-box" text={t('paidTier.desktops.none')} />;
  }
  return desktops.map(({id, name, hasPaidTier}) => (
    <Notice
      key={id}
      icon={hasPaidTier ? 'check' : 'warning-box'}
      text={t(hasPaidTier ? 'paidTier.desktops.paid' : 'paidTier.desktops.free', {name})}
    />
  ));
}
