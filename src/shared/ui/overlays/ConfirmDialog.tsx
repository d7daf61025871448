import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Text} from '../Text';
import {Dialog} from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onDismiss(): void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onConfirm,
  onDismiss,
}: Props) {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Text color="textSecondary">{message}</Text>
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onDismiss} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
