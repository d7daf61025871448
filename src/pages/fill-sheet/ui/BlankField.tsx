import type {Blank} from '@keychime/protocol';
import {describeSource, getBlankLabel} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {SelectField, SIGNED_NUMBER_KEYBOARD, TextField} from '../../../shared/ui';
import type {FillForm} from '../model/useFillForm';
import {DateField} from './DateField';
import {LookupField} from './LookupField';
import {PhotoField} from './PhotoField';

function getHint(blank: Blank, form: FillForm): string | undefined {
  if (form.isFromSource(blank)) {
    return describeSource(blank);
  }
  return blank.required && !form.getValue(blank) ? t('templates.required') : undefined;
}

export function BlankField({blank, form}: {blank: Blank; form: FillForm}) {
  const issue = form.getVisibleIssue(blank);
  const setValue = (value: string) => form.setEnteredValue(blank.key, value);
  const fieldProps = {
    label: getBlankLabel(blank),
    hint: getHint(blank, form),
    error: issue && t(`fill.${issue}`),
    value: form.getValue(blank),
  };
  const textFieldProps = {
    ...fieldProps,
    onChangeText: setValue,
    onFocus: () => form.setActiveKey(blank.key),
    onBlur: () => form.setActiveKey(undefined),
  };

  switch (blank.type) {
    case 'text':
      // A single-line input hides line breaks and drops them at the first edit.
      return (
        <TextField {...textFieldProps} multiline={form.getPrefilledValue(blank).includes('\n')} />
      );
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
        <LookupField blank={blank} form={form}>
          <TextField {...textFieldProps} />
        </LookupField>
      );
  }
}
