import {StyleSheet} from 'react-native';
import {ConnectionBanner, selectConnection, type PairedDesktop} from '../../../entities/desktop';
import {selectSyncState, syncWithDesktop} from '../../../features/sync-templates';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {Banner, BlockProgress, Chip, Notice, Stack} from '../../../shared/ui';

export function SearchBanners({desktop}: {desktop: PairedDesktop}) {
  const dispatch = useAppDispatch();
  const {indexing} = useAppSelector(state => selectConnection(state, desktop.id));
  const syncStatus = useAppSelector(state => selectSyncState(state, desktop.id).status);
  const hasSyncFailed =
    syncStatus === 'storageFailed' || syncStatus === 'failed' || syncStatus === 'oversized';

  function retrySync(): void {
    dispatch(syncWithDesktop(desktop.id));
  }

  return (
    <>
      <ConnectionBanner desktop={desktop} />
      {hasSyncFailed && (
        <Stack style={styles.section}>
          <Banner
            isError
            title={t('desktop.sync.failedTitle')}
            message={t(`desktop.sync.statuses.${syncStatus}`)}>
            <Chip label={t('common.retry')} onPress={retrySync} />
          </Banner>
        </Stack>
      )}
      {indexing && (
        <Stack gap="sm" style={styles.section}>
          <BlockProgress
            label={t('desktop.search.indexingProgress')}
            progress={indexing.processedFileCount / Math.max(indexing.totalFileCount, 1)}
          />
          <Notice text={t('desktop.search.indexing', indexing)} />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({section: {paddingVertical: spacing.sm}});
