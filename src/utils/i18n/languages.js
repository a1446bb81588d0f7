/** Each language under its own name. `load` fetches its catalog; English is always there as the fallback. */
export const LANGUAGES = [{ tag: 'en', name: 'English' }];

const primary = (tag) => tag.split('-')[0].toLowerCase();

/** The first of `locales` that the app speaks, or English. */
export const bestLanguage = (locales) =>
  locales.map((locale) => LANGUAGES.find(({ tag }) => primary(tag) === primary(locale))).find(Boolean) ?? LANGUAGES[0];

/** The device's own variety of a language if it has one, since es-MX and es-ES write numbers differently. */
export const numberLocale = (language, locales) =>
  locales.find((locale) => primary(locale) === primary(language)) ?? language;
