import type {BlankDraft, BlankType} from '@keychime/protocol';
import {t} from '../../../shared/i18n';
import type {IconName} from '../../../shared/ui';

const BLANK_TYPE_ICONS: Record<BlankType, IconName> = {
  text: 'text-cursor-input',
  multiline: 'text-align-left',
  date: 'calendar',
  choice: 'bulletlist',
  photo: 'image',
  number: 'hash',
  weather: 'cloud-sun',
  currency: 'coins',
};

export function getBlankIcon({type, source}: BlankDraft): IconName {
  return source === 'userName' ? 'user' : BLANK_TYPE_ICONS[type];
}

export function getBlankLabel({label, key}: BlankDraft): string {
  return label || key;
}

export function describeSource({source, dayOffset}: BlankDraft): string | undefined {
  if (source === 'today' && dayOffset) {
    const direction = dayOffset > 0 ? 'future' : 'past';
    return t(`templates.sourceHints.${direction}`, {count: Math.abs(dayOffset)});
  }
  return source === 'none' ? undefined : t(`templates.sourceHints.${source}`);
}

/** Returns, for example, "Date · today · required". */
export function describeBlank(blank: BlankDraft): string {
  const details = [
    t(`templates.blankTypes.${blank.type}`),
    blank.location,
    blank.fromCurrency && blank.toCurrency && `${blank.fromCurrency} → ${blank.toCurrency}`,
    blank.options && t('templates.optionCount', {count: blank.options.length}),
    describeSource(blank),
    blank.required && t('templates.required'),
  ];
  return details.filter(Boolean).join(' · ');
}
