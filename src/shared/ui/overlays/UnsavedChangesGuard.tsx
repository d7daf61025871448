import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {t} from '../../i18n';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before any navigation removes the screen, while `hasChanges` is true. */
export function UnsavedChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
