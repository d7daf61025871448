import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {ListRow} from '../../../shared/ui';

export function PaidTierRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="star"
      title={t('settings.paidTier')}
      onPress={() => navigation.navigate('PaidTier')}
    />
  );
}
