import {t} from '../../../shared/i18n';
import type {IconName} from '../../../shared/ui';
import type {DetailOf} from './useSearchResult';

/** A field without `url` is copied instead of opened. */
export type ContactField = {icon: IconName; label: string; value: string; url?: string};

/** Keeps the number before any extension text, and drops the `(0)` that follows a country code. */
function getPhoneUrl(value: string): string | undefined {
  const number = /\+?\d[\d\s()./-]*/.exec(value.replace(/(\+\d+)\s*\(0\)/, '$1'))?.[0];
  return number && `tel:${number.replace(/[^+\d]/g, '')}`;
}

/** Encoding keeps an address from adding a recipient or a body to the message. */
function getMailUrl(value: string): string {
  return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
}

const FIELD_GROUPS = [
  {name: 'phones', icon: 'phone', getUrl: getPhoneUrl},
  {name: 'emails', icon: 'mail', getUrl: getMailUrl},
  {name: 'addresses', icon: 'map-pin', getUrl: undefined},
] as const;

export function listContactFields(contact: DetailOf<'contact'>): ContactField[] {
  return FIELD_GROUPS.flatMap(({name, icon, getUrl}) =>
    contact[name].map(({label, value}) => ({
      icon,
      label: [
        t(`desktop.result.contactFields.${name}`),
        label === 'cell' ? t('desktop.result.mobile') : label,
      ]
        .filter(Boolean)
        .join(' · '),
      value,
      url: getUrl?.(value),
    })),
  );
}
