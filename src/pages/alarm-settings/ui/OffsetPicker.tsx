import {useState} from 'react';
import {formatMinutes, offsetMinutesSchema} from '../../../entities/alarm';
import {t} from '../../../shared/i18n';
import {
  Button,
  ButtonRow,
  Chip,
  ChipGroup,
  Dialog,
  TextField,
  useErrorReporting,
} from '../../../shared/ui';

type FormProps = {
  presetMinutes: number[];
  onSubmit(offsetMinutes: number): Promise<void>;
  /** Adds an "Off" choice. */
  onTurnOff?(): Promise<void>;
  onDismiss(): void;
};

function OffsetForm({presetMinutes, onSubmit, onTurnOff, onDismiss}: FormProps) {
  const reportErrors = useErrorReporting();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function saveAndClose(save: () => Promise<void>) {
    if (await reportErrors(save)) {
      onDismiss();
    }
  }

  function submitText() {
    const result = offsetMinutesSchema.safeParse(/^\d+$/.test(text.trim()) ? Number(text) : NaN);
    if (result.success) {
      saveAndClose(() => onSubmit(result.data));
    } else {
      setError(t('alarms.settings.invalidOffset'));
    }
  }

  return (
    <>
      <ChipGroup>
        {onTurnOff && <Chip label={t('common.off')} onPress={() => saveAndClose(onTurnOff)} />}
        {presetMinutes.map(minutes => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            onPress={() => saveAndClose(() => onSubmit(minutes))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('alarms.settings.minutesBefore')}
        hint={t('alarms.settings.offsetRange')}
        inputMode="numeric"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        <Button label={t('common.save')} onPress={submitText} />
      </ButtonRow>
    </>
  );
}

/** A dialog that takes a preset offset or a typed one. */
export function OffsetPicker({title, ...formProps}: FormProps & {title: string}) {
  return (
    <Dialog title={title} onDismiss={formProps.onDismiss}>
      <OffsetForm {...formProps} />
    </Dialog>
  );
}
