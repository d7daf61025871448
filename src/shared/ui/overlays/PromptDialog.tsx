import {useState} from 'react';
import type {TextInputProps} from 'react-native';
import {t} from '../../i18n';
import {logError} from '../../lib';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {TextField} from '../fields/TextField';
import {Dialog} from './Dialog';

type FormProps = {
  label: string;
  initialValue?: string;
  submitLabel?: string;
  inputProps?: TextInputProps;
  /** Returns the message to show beside the field, or undefined if `value` is valid. */
  validateValue?(value: string): string | undefined;
  /** Receives the trimmed value. The dialog closes when this resolves and stays if it rejects. */
  onSubmit(value: string): Promise<unknown>;
  onDismiss(): void;
};

function PromptForm({
  label,
  initialValue = '',
  submitLabel = t('common.save'),
  inputProps,
  validateValue,
  onSubmit,
  onDismiss,
}: FormProps) {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  async function submitValue() {
    const validationError = validateValue?.(value.trim());
    setError(validationError);
    if (validationError) {
      return;
    }
    try {
      await onSubmit(value.trim());
      onDismiss();
    } catch (cause) {
      logError(cause);
      setError(t('common.saveFailed'));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={label}
        value={value}
        error={error}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
        {...inputProps}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        <Button label={submitLabel} onPress={submitValue} />
      </ButtonRow>
    </>
  );
}

/** A dialog that asks for one line of text. */
export function PromptDialog({title, ...formProps}: FormProps & {title: string}) {
  return (
    <Dialog title={title} onDismiss={formProps.onDismiss}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}
