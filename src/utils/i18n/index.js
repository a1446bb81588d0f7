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

/** Takes an entry of LANGUAGES, and resolves once `i18n.getFixedT` can speak it. */
export async function loadCatalog({ tag, load }) {
  if (!i18n.hasResourceBundle(tag, 'translation')) i18n.addResourceBundle(tag, 'translation', (await load()).default);
}
