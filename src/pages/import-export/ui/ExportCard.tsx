import {useTransition} from 'react';
import {selectTemplates} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {Button, Card, Stack, Text, useErrorReporting, useSnackbar} from '../../../shared/ui';
import {exportLibrary} from '../model/exportLibrary';

export function ExportCard() {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const runOperation = useErrorReporting();
  const count = useAppSelector(state => selectTemplates(state).length);
  const [isExporting, startTransition] = useTransition();

  async function exportTemplates() {
    await runOperation(async () => {
      if (await dispatch(exportLibrary())) {
        showMessage({text: t('transfer.files.exported')});
      }
    }, t('transfer.files.exportFailed'));
  }

  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <Text variant="heading">
            {count > 0
              ? t('transfer.files.templateCount', {count})
              : t('transfer.files.emptyTitle')}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {count > 0 ? t('transfer.files.exportMessage') : t('transfer.files.emptyMessage')}
          </Text>
        </Stack>
        {count > 0 && (
          <Button
            variant="secondary"
            icon="upload"
            label={t('transfer.files.export')}
            isBusy={isExporting}
            onPress={() => startTransition(exportTemplates)}
          />
        )}
      </Stack>
    </Card>
  );
}
