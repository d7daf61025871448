import type {Template} from '@keychime/protocol';
import {deleteTemplate, restoreTemplate} from '../../entities/template';
import {t} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/lib';
import {ConfirmDialog, useErrorReporting, useSnackbar} from '../../shared/ui';

type Props = {template: Template; onDeleted?(): void; onDismiss(): void};

export function DeleteTemplateDialog({template, onDeleted, onDismiss}: Props) {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();

  async function confirmDeletion() {
    onDismiss();
    await dispatch(deleteTemplate(template.id));
    const undoDeletion = () => runOperation(() => dispatch(restoreTemplate(template)));
    showMessage({
      text: t('templates.delete.done'),
      action: {label: t('common.undo'), onPress: undoDeletion},
    });
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('templates.delete.title')}
      message={t('templates.delete.message', {title: template.title})}
      confirmLabel={t('common.delete')}
      onConfirm={() => runOperation(confirmDeletion)}
      onDismiss={onDismiss}
    />
  );
}
