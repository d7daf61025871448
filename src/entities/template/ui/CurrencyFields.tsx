import {t} from '../../../shared/i18n';
import {FieldRow, TextField} from '../../../shared/ui';

type CurrencyValues = {amount: string; fromCurrency: string; toCurrency: string};
type Props = {
  values: CurrencyValues;
  errors: Partial<CurrencyValues>;
  onChange(changes: Partial<CurrencyValues>): void;
};

const CODE_INPUT_PROPS = {maxLength: 3, autoCapitalize: 'characters', autoCorrect: false} as const;

/** The parameters of a currency blank, as typed. */
export function CurrencyFields({values, errors, onChange}: Props) {
  const getFieldProps = (name: keyof CurrencyValues) => ({
    label: t(`fill.lookup.${name}`),
    error: errors[name],
    value: values[name],
    onChangeText: (text: string) => onChange({[name]: text}),
  });

  return (
    <FieldRow>
      <TextField {...getFieldProps('amount')} inputMode="decimal" placeholder="1" />
      <TextField {...getFieldProps('fromCurrency')} {...CODE_INPUT_PROPS} />
      <TextField {...getFieldProps('toCurrency')} {...CODE_INPUT_PROPS} />
    </FieldRow>
  );
}
