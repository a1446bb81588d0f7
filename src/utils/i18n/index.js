import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './locales/en.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the clipboard both take text as it is.
  interpolation: { escapeValue: false },
});
