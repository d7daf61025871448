import {FlatList, StyleSheet} from 'react-native';
import {selectRecentlyDeleted} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {EmptyState, Screen} from '../../../shared/ui';
import {DeletedRow} from './DeletedRow';

export function RecentlyDeletedScreen({navigation}: ScreenProps<'RecentlyDeleted'>) {
  const deletedTemplates = useAppSelector(selectRecentlyDeleted);
  return (
    <Screen title={t('templates.deleted.title')} onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={deletedTemplates}
        keyExtractor={({template}) => template.id}
        renderItem={({item}) => <DeletedRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            illustration="interface-essential-bin"
            title={t('templates.deleted.emptyTitle')}
            message={t('templates.deleted.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});
