import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH_RESOURCES } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

/** Components use `useTranslation(namespace)`; plain functions use `i18n.t(key, { ns })`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH_RESOURCES },
  initAsync: false,
  // React Native renders strings as text, and the PDF code escapes what it embeds.
  interpolation: { escapeValue: false },
});
