import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: {escapeValue: false},
});

export const t = i18n.t;
