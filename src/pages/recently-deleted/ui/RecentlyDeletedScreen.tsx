import type {Template} from '@keychime/protocol';
import {millisecondsInDay} from 'date-fns/constants';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  DELETED_RETENTION_MS,
  eraseDeletedTemplates,
  restoreTemplate,
  selectRecentlyDeleted,
  TemplateSummary,
} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {
  Chip,
  ChipGroup,
  ConfirmDialog,
  EmptyState,
  Screen,
  SplitRow,
  Text,
  useErrorReporting,
  useSnackbar,
} from '../../../shared/ui';

function DeletedRow({template, deletedAt}: {template: Template; deletedAt: number}) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const {clock} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingDays = Math.ceil(
    (deletedAt + DELETED_RETENTION_MS - clock.getNow()) / millisecondsInDay,
  );
  const {title} = template;

  async function restoreDeletedTemplate() {
    await dispatch(restoreTemplate(template));
    showMessage({text: t('templates.deleted.restored')});
  }

  function confirmErasure() {
    setIsConfirming(false);
    runOperation(() => dispatch(eraseDeletedTemplates([template.id])));
  }

  return (
    <View style={styles.row}>
      <TemplateSummary template={template}>
        <SplitRow>
          <ChipGroup>
            <Chip
              icon="undo"
              label={t('templates.deleted.restore')}
              accessibilityLabel={`${t('templates.deleted.restore')} ${title}`}
              onPress={() => runOperation(restoreDeletedTemplate)}
            />
            <Chip
              label={t('common.delete')}
              accessibilityLabel={`${t('common.delete')} ${title}`}
              onPress={() => setIsConfirming(true)}
            />
          </ChipGroup>
          <Text variant="metadata" color="textSecondary">
            {t('templates.deleted.daysLeft', {count: remainingDays})}
          </Text>
        </SplitRow>
      </TemplateSummary>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('templates.deleted.eraseTitle')}
          message={t('templates.deleted.eraseMessage', {title})}
          confirmLabel={t('templates.deleted.erase')}
          onConfirm={confirmErasure}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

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
  row: {flexDirection: 'row', paddingVertical: spacing.md},
});
