import type {Blank} from '@keychime/protocol';
import {memo} from 'react';
import {describeSource, getBlankLabel} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {SelectField, SIGNED_NUMBER_KEYBOARD, TextField} from '../../../shared/ui';
import type {FieldState, FillActions} from '../model/useFillForm';
import {DateField} from './DateField';
import {LookupField} from './LookupField';
import {PhotoField} from './PhotoField';

type Props = FieldState & {blank: Blank; actions: FillActions};

function getHint(blank: Blank, {value, isFromSource}: FieldState): string | undefined {
  if (isFromSource) {
    return describeSource(blank);
  }
  return blank.required && !value ? t('templates.required') : undefined;
}

export const BlankField = memo(function BlankField({blank, actions, ...state}: Props) {
  const setValue = (value: string) => actions.setEnteredValue(blank.key, value);
  const fieldProps = {
    label: getBlankLabel(blank),
    hint: getHint(blank, state),
    error: state.issue && t(`fill.${state.issue}`),
    value: state.value,
  };
  const textFieldProps = {
    ...fieldProps,
    onChangeText: setValue,
    onFocus: () => actions.setActiveKey(blank.key),
    onBlur: () => actions.setActiveKey(undefined),
  };

  switch (blank.type) {
    case 'text':
      // A single-line input hides line breaks and drops them at the first edit.
      return <TextField {...textFieldProps} multiline={state.prefilledValue.includes('\n')} />;
    case 'multiline':
      return <TextField {...textFieldProps} multiline />;
    case 'number':
      return <TextField {...textFieldProps} keyboardType={SIGNED_NUMBER_KEYBOARD} />;
    case 'choice':
      return (
        <SelectField
          {...fieldProps}
          options={blank.options ?? []}
          placeholder={t('fill.choose')}
          onChange={setValue}
        />
      );
    case 'date':
      return <DateField {...fieldProps} blank={blank} onChange={setValue} />;
    case 'photo':
      return <PhotoField {...fieldProps} onChange={setValue} />;
    case 'weather':
    case 'currency':
      return (
        <LookupField blank={blank} actions={actions}>
          <TextField {...textFieldProps} />
        </LookupField>
      );
  }
});
