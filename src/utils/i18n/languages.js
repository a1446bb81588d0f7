// Catalogs are modules, not JSON, because Metro cannot import() JSON in the form that Node requires.

/** Each language under its own name. `load` fetches its catalog; English is always there as the fallback. */
export const LANGUAGES = [
  { tag: 'en', name: 'English' },
  { tag: 'es', name: 'Español', load: () => import('./locales/es.js') },
  { tag: 'pt-BR', name: 'Português (Brasil)', load: () => import('./locales/pt-BR.js') },
  { tag: 'fr', name: 'Français', load: () => import('./locales/fr.js') },
  { tag: 'de', name: 'Deutsch', load: () => import('./locales/de.js') },
  { tag: 'it', name: 'Italiano', load: () => import('./locales/it.js') },
  { tag: 'ru', name: 'Русский', load: () => import('./locales/ru.js') },
  { tag: 'tr', name: 'Türkçe', load: () => import('./locales/tr.js') },
  { tag: 'ar', name: 'العربية', rtl: true, load: () => import('./locales/ar.js') },
  { tag: 'hi', name: 'हिन्दी', load: () => import('./locales/hi.js') },
  { tag: 'id', name: 'Bahasa Indonesia', load: () => import('./locales/id.js') },
  { tag: 'vi', name: 'Tiếng Việt', load: () => import('./locales/vi.js') },
  { tag: 'zh-Hans', name: '简体中文', load: () => import('./locales/zh-Hans.js') },
  { tag: 'ja', name: '日本語', load: () => import('./locales/ja.js') },
];

const primary = (tag) => tag.split('-')[0].toLowerCase();

/** The first of `locales` that the app speaks, or English. */
export const bestLanguage = (locales) =>
  locales.map((locale) => LANGUAGES.find(({ tag }) => primary(tag) === primary(locale))).find(Boolean) ?? LANGUAGES[0];

/** The device's own variety of a language if it has one, since es-MX and es-ES write numbers differently. */
export const numberLocale = (language, locales) =>
  locales.find((locale) => primary(locale) === primary(language)) ?? language;
