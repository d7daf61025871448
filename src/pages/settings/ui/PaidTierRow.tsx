import {useTierStatus} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {ListRow} from '../../../shared/ui';

export function PaidTierRow() {
  const navigation = useAppNavigation();
  const tierStatus = useTierStatus();
  return (
    <ListRow
      icon="star"
      title={t('settings.paidTier')}
      value={t(`paidTier.tiers.${tierStatus}`)}
      onPress={() => navigation.navigate('PaidTier')}
    />
  );
}
