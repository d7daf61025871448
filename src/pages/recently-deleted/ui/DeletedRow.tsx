import type {Template} from '@keychime/protocol';
import {millisecondsInDay} from 'date-fns/constants';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  DELETED_RETENTION_MS,
  eraseDeletedTemplates,
  restoreTemplate,
  TemplateSummary,
} from '../../../entities/template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {
  Chip,
  ChipGroup,
  ConfirmDialog,
  SplitRow,
  Text,
  useErrorReporting,
  useSnackbar,
} from '../../../shared/ui';

export function DeletedRow({template, deletedAt}: {template: Template; deletedAt: number}) {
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

const styles = StyleSheet.create({row: {flexDirection: 'row', paddingVertical: spacing.md}});
