// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {isolateDirection} from './direction';
import ar from './locales/ar.json';
import de from './locales/de.json';
import {en} from './locales/en';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: {translation: en},
    es: {translation: es},
    de: {translation: de},
    ar: {translation: ar},
  },
  initAsync: false,
  // React Native renders strings as text, so this replaces HTML escaping.
  interpolation: {escape: isolateDirection},
});

// Platforms differ in their default digits for Arabic, and dates and inputs use Western ones.
i18next.services.formatter?.addCached('number', (language, options) => {
  const formatter = new Intl.NumberFormat(`${language}-u-nu-latn`, options);
  return value => formatter.format(value);
});
