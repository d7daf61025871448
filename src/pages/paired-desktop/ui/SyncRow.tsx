import {millisecondsInMinute} from 'date-fns/constants';
import {describeElapsedTime} from '../../../entities/desktop';
import {selectSyncState, syncWithDesktop} from '../../../features/sync-templates';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, useNow} from '../../../shared/lib';
import {ListRow, Tag} from '../../../shared/ui';

export function SyncRow({desktopId}: {desktopId: string}) {
  const dispatch = useAppDispatch();
  const {status, endedAt} = useAppSelector(state => selectSyncState(state, desktopId));
  const elapsed = describeElapsedTime(useNow(millisecondsInMinute) - endedAt);
  return (
    <ListRow
      icon="repeat"
      title={t('desktop.sync.title')}
      description={t(`desktop.sync.statuses.${status}`, {elapsed})}
      trailing={<Tag text={t('desktop.sync.now')} />}
      onPress={() => dispatch(syncWithDesktop(desktopId))}
    />
  );
}
