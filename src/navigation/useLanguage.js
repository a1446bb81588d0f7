import { useEffect, useState } from 'react';
import { useDispatch, useSlice } from '../redux/Store.js';
import { showNotice } from '../redux/state.js';
import { i18n, loadCatalog } from '../utils/i18n/index.js';
import { LANGUAGES, bestLanguage, numberLocale } from '../utils/i18n/languages.js';
import { deviceLocales } from '../utils/platform/device.js';

/** The language on screen, as its entry in LANGUAGES plus the `locale` for numbers. Undefined until the first has loaded. */
export function useLanguage() {
  const { language: chosen } = useSlice('settings');
  const dispatch = useDispatch();
  const [shown, setShown] = useState();

  useEffect(() => {
    let wanted = true;
    const locales = deviceLocales();
    const language = bestLanguage(chosen ? [chosen] : locales);
    function show(entry) {
      if (!wanted) return;
      i18n.changeLanguage(entry.tag);
      setShown({ ...entry, locale: numberLocale(entry.tag, locales) });
    }
    loadCatalog(language).then(
      () => show(language),
      () => {
        dispatch(showNotice('language'));
        show(LANGUAGES.find(({ tag }) => tag === i18n.language));
      },
    );
    return () => {
      wanted = false;
    };
  }, [chosen, dispatch]);

  return shown;
}
