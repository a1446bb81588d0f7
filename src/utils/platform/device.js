import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** The device's languages as BCP-47 tags, the preferred one first. */
export const deviceLocales = () => getLocales().map(({ languageTag }) => languageTag);

/** Tells a browser, and through it a screen reader, which language and colours the page has. */
export function describePage({ language, dark }) {
  if (Platform.OS !== 'web') return;
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
}

/** Lets the exported web build reload with no network. Browsers offer this only to pages served securely. */
export function keepOffline() {
  if (Platform.OS === 'web' && !__DEV__) navigator.serviceWorker?.register('/sw.js');
}
