import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` for 1 and `_other` for the rest,
// which is correct for English; a language with other plural forms needs a polyfill.
void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
