// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders strings as text, so nothing needs HTML escaping.
  interpolation: {escapeValue: false},
});
