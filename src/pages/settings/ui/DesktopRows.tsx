import {millisecondsInMinute} from 'date-fns/constants';
import {describeElapsedTime, selectDesktops} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector, useNow} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {ListRow} from '../../../shared/ui';

export function DesktopRows() {
  const navigation = useAppNavigation();
  const desktops = useAppSelector(selectDesktops);
  const now = useNow(millisecondsInMinute);
  return (
    <>
      {desktops.map(({id, name, lastSeen, isRevoked}) => (
        <ListRow
          key={id}
          icon="monitor"
          title={name}
          value={
            isRevoked
              ? t('desktop.statuses.unpaired')
              : t('desktop.lastSeen', {elapsed: describeElapsedTime(now - lastSeen)})
          }
          onPress={() => navigation.navigate('PairedDesktop', {desktopId: id})}
        />
      ))}
      <ListRow
        icon="plus"
        title={t('settings.pairDesktop')}
        onPress={() => navigation.navigate('Pairing')}
      />
    </>
  );
}
