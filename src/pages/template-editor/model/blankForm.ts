import {
  isValidBlankKey,
  isValidDateFormat,
  MAX_DAY_OFFSET,
  type BlankDraft,
} from '@keychime/protocol';
import {isNumberText} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {formatDecimal, parseDecimal} from '../../../shared/lib';

/** Returns the editable values of `blank`. They cover every type, so a change of type loses nothing. */
export function toBlankForm(blank: BlankDraft, locale: string) {
  return {
    key: blank.key,
    label: blank.label,
    type: blank.type,
    source: blank.source,
    required: blank.required,
    defaultValue: blank.defaultValue ?? '',
    initialOptions: blank.options ?? [],
    options: blank.options?.join('\n') ?? '',
    dateFormat: blank.dateFormat ?? 'medium',
    dayOffset: String(blank.dayOffset ?? ''),
    location: blank.location ?? '',
    temperatureUnit: blank.temperatureUnit ?? 'celsius',
    fromCurrency: blank.fromCurrency ?? '',
    toCurrency: blank.toCurrency ?? '',
    amount: formatDecimal(blank.amount, locale),
  };
}

export type BlankForm = ReturnType<typeof toBlankForm>;
export type BlankFormErrors = Partial<Record<keyof BlankForm, string>>;

export function hasDateFormat({type, source}: BlankForm): boolean {
  return type === 'date' || source === 'today';
}

export function hasDefaultValue({type, source}: BlankForm): boolean {
  return type !== 'photo' && source !== 'today';
}

/** Splits only edited text, because an imported option can span several lines. */
function parseOptions({initialOptions, options}: BlankForm): string[] {
  if (options === initialOptions.join('\n')) {
    return initialOptions;
  }
  return [...new Set(options.split('\n').map(line => line.trim()))].filter(Boolean);
}

function getTypeFields(form: BlankForm, locale: string): Partial<BlankDraft> {
  const toCurrencyCode = (text: string) => text.trim().toUpperCase() || undefined;
  switch (form.type) {
    case 'choice':
      return {options: parseOptions(form)};
    case 'weather':
      return {location: form.location.trim() || undefined, temperatureUnit: form.temperatureUnit};
    case 'currency':
      return {
        fromCurrency: toCurrencyCode(form.fromCurrency),
        toCurrency: toCurrencyCode(form.toCurrency),
        amount: parseDecimal(form.amount, locale),
      };
    default:
      return {};
  }
}

/** Returns the blank with only the fields that apply to its type and source. */
export function toBlankDraft(form: BlankForm, locale: string): BlankDraft {
  return {
    key: form.key.trim().normalize(),
    label: form.label.trim(),
    type: form.type,
    source: form.source,
    required: form.required,
    defaultValue: hasDefaultValue(form) ? form.defaultValue || undefined : undefined,
    dateFormat: hasDateFormat(form) ? form.dateFormat : undefined,
    dayOffset: form.source === 'today' ? Number(form.dayOffset) : undefined,
    ...getTypeFields(form, locale),
  };
}

function findKeyError(key: string, otherKeys: string[]): string | undefined {
  if (!isValidBlankKey(key)) {
    return t(key ? 'editor.blank.errors.keyInvalid' : 'editor.blank.errors.keyMissing');
  }
  return otherKeys.includes(key) ? t('editor.blank.errors.keyInUse') : undefined;
}

export function validateBlankForm(
  form: BlankForm,
  otherKeys: string[],
  locale: string,
): BlankFormErrors {
  const blank = toBlankDraft(form, locale);
  const {options, defaultValue, dateFormat, dayOffset = 0} = blank;
  const errors: BlankFormErrors = {key: findKeyError(blank.key, otherKeys)};

  if (options?.length === 0) {
    errors.options = t('editor.blank.errors.optionsMissing');
  }
  if (defaultValue && options && !options.includes(defaultValue)) {
    errors.defaultValue = t('editor.blank.errors.defaultNotAnOption');
  }
  if (defaultValue && blank.type === 'number' && !isNumberText(defaultValue)) {
    errors.defaultValue = t('editor.blank.errors.numberInvalid');
  }
  if (dateFormat !== undefined && !isValidDateFormat(dateFormat)) {
    errors.dateFormat = t('editor.blank.errors.dateFormatInvalid');
  }
  if (!Number.isInteger(dayOffset) || Math.abs(dayOffset) > MAX_DAY_OFFSET) {
    errors.dayOffset = t('editor.blank.errors.dayOffsetInvalid');
  }
  if (blank.type === 'currency' && form.amount.trim() && blank.amount === undefined) {
    errors.amount = t('editor.blank.errors.numberInvalid');
  }
  for (const field of ['fromCurrency', 'toCurrency'] as const) {
    if (blank[field] && !/^[A-Z]{3}$/.test(blank[field])) {
      errors[field] = t('editor.blank.errors.currencyInvalid');
    }
  }
  return errors;
}
