import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {ListRow} from '../../../shared/ui';

export function DesktopRows() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="plus"
      title={t('settings.pairDesktop')}
      onPress={() => navigation.navigate('Pairing')}
    />
  );
}
