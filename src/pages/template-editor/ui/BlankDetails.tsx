import {CurrencyFields} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {
  Chip,
  ChipGroup,
  SIGNED_NUMBER_KEYBOARD,
  Stack,
  SwitchRow,
  TextField,
} from '../../../shared/ui';
import {
  hasDateFormat,
  hasDefaultValue,
  type BlankForm,
  type BlankFormErrors,
} from '../model/blankForm';
import {DateFormatField} from './DateFormatField';

type Props = {
  form: BlankForm;
  errors: BlankFormErrors;
  onChange(changes: Partial<BlankForm>): void;
};

/** The fields that depend on the type and the source of a blank. */
export function BlankDetails({form, errors, onChange}: Props) {
  return (
    <Stack>
      {form.type === 'choice' && (
        <TextField
          multiline
          label={t('editor.blank.options')}
          hint={t('editor.blank.optionsHint')}
          error={errors.options}
          value={form.options}
          onChangeText={options => onChange({options})}
        />
      )}
      {hasDateFormat(form) && (
        <DateFormatField
          value={form.dateFormat}
          error={errors.dateFormat}
          onChange={dateFormat => onChange({dateFormat})}
        />
      )}
      {form.source === 'today' && (
        <TextField
          label={t('editor.blank.dayOffset')}
          hint={t('editor.blank.dayOffsetHint')}
          error={errors.dayOffset}
          placeholder="0"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          value={form.dayOffset}
          onChangeText={dayOffset => onChange({dayOffset})}
        />
      )}
      {form.type === 'weather' && (
        <>
          <TextField
            label={t('fill.lookup.location')}
            value={form.location}
            onChangeText={location => onChange({location})}
          />
          <ChipGroup>
            {(['celsius', 'fahrenheit'] as const).map(unit => (
              <Chip
                key={unit}
                role="radio"
                label={t(`editor.blank.units.${unit}`)}
                isSelected={form.temperatureUnit === unit}
                onPress={() => onChange({temperatureUnit: unit})}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {form.type === 'currency' && (
        <CurrencyFields values={form} errors={errors} onChange={onChange} />
      )}
      {hasDefaultValue(form) && (
        <TextField
          label={t('editor.blank.defaultValue')}
          hint={t('editor.blank.optional')}
          error={errors.defaultValue}
          multiline={form.type === 'multiline'}
          value={form.defaultValue}
          onChangeText={defaultValue => onChange({defaultValue})}
        />
      )}
      <SwitchRow
        title={t('editor.blank.required')}
        description={t('editor.blank.requiredDescription')}
        isOn={form.required}
        onChange={required => onChange({required})}
      />
    </Stack>
  );
}
