import {millisecondsInMinute} from 'date-fns/constants';
import {describeElapsedTime} from '../../../entities/desktop';
import {selectSyncState, syncWithDesktop} from '../../../features/sync-templates';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, useNow} from '../../../shared/lib';
import {Icon, ListRow} from '../../../shared/ui';

export function SyncRow({desktopId}: {desktopId: string}) {
  const dispatch = useAppDispatch();
  const {status, endedAt} = useAppSelector(state => selectSyncState(state, desktopId));
  const elapsed = describeElapsedTime(useNow(millisecondsInMinute) - endedAt);
  return (
    <ListRow
      icon="repeat"
      title={t('desktop.sync.syncNow')}
      description={t(`desktop.sync.statuses.${status}`, {elapsed})}
      trailing={<Icon name="reload" color="textSecondary" />}
      onPress={() => dispatch(syncWithDesktop(desktopId))}
    />
  );
}
