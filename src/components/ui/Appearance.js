import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createWording } from '../../utils/notation/wording.js';
import { MAX_FONT_SCALE, dark as darkColors, light as lightColors } from './theme.js';

const ThemeContext = createContext();
const WordingContext = createContext();

/** Gives the components below it their colours, direction, language and number format. */
export function AppearanceProvider({ dark, rtl, locale, decimals, children }) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale: wantedScale } = useWindowDimensions();
  const fontScale = Math.min(wantedScale, MAX_FONT_SCALE);
  const theme = useMemo(
    () => ({ dark, rtl, fontScale, windowWidth, colors: dark ? darkColors : lightColors }),
    [dark, rtl, fontScale, windowWidth],
  );
  const wording = useMemo(() => createWording(t, { locale, decimals }), [t, locale, decimals]);
  return (
    <ThemeContext value={theme}>
      <WordingContext value={wording}>{children}</WordingContext>
    </ThemeContext>
  );
}

/** {colors, dark, rtl, fontScale, windowWidth} */
export const useTheme = () => useContext(ThemeContext);

/** {format, t, text, spoken, parts}; see createWording. */
export const useWording = () => useContext(WordingContext);
