import { STIXTwoText_600SemiBold } from '@expo-google-fonts/stix-two-text/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  AppearanceProvider,
  Directed,
  ICON_FONT,
  Snackbar,
  TITLE_FONT,
  ToastProvider,
  useWording,
} from '../components/ui/index.js';
import { StoreProvider, useDispatch, useSlice } from '../redux/Store.js';
import { openStorage } from '../redux/persistence.js';
import { dismissNotice } from '../redux/state.js';
import { i18n } from '../utils/i18n/index.js';
import { describePage } from '../utils/platform/device.js';
import { Navigator } from './Navigator.js';
import { useLanguage } from './useLanguage.js';

SplashScreen.preventAutoHideAsync();

function Notice() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const [notice] = useSlice('notices');
  return notice ? <Snackbar text={t(`ui.notice.${notice}`)} onDismiss={() => dispatch(dismissNotice(notice))} /> : null;
}

function ThemedApp() {
  const { theme, decimals } = useSlice('settings');
  const systemTheme = useColorScheme();
  const dark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const language = useLanguage();

  useEffect(() => {
    if (!language) return;
    describePage({ language: language.tag, dark });
    SplashScreen.hide();
  }, [language, dark]);

  if (!language) return null;
  return (
    <AppearanceProvider dark={dark} rtl={language.rtl} locale={language.locale} decimals={decimals}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Directed direction={language.rtl ? 'rtl' : 'ltr'} style={styles.fill}>
        <ToastProvider>
          <Navigator />
          <Notice />
        </ToastProvider>
      </Directed>
    </AppearanceProvider>
  );
}

/** Draws nothing until storage, the fonts and the language are loaded, so the first frame is the student's own. */
export function App() {
  const [storage, setStorage] = useState();
  const [fontsLoaded, fontError] = useFonts({ [TITLE_FONT]: STIXTwoText_600SemiBold, ...ICON_FONT });
  useEffect(() => {
    openStorage().then(setStorage);
  }, []);

  if (!storage || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StoreProvider storage={storage}>
            <ThemedApp />
          </StoreProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
