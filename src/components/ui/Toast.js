import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../utils/platform/announce.js';
import { useTheme, useWording } from './Appearance.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';
import { radius, space } from './theme.js';

const SHOWN_MS = 2500;
const ABOVE_TABS = 72;
const ToastContext = createContext();

/** Returns a function that briefly shows and announces a text. */
export const useToast = () => useContext(ToastContext);

/** A line at the foot of the screen. With `onDismiss` it has a button to close it. */
export function Snackbar({ text, onDismiss }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => announce(text), [text]);
  return (
    <View
      testID="notice"
      style={[
        styles.bar,
        { backgroundColor: colors.ink, bottom: bottom + ABOVE_TABS, pointerEvents: onDismiss ? 'auto' : 'none' },
      ]}
    >
      <AppText tone="surface" style={styles.text}>
        {text}
      </AppText>
      {onDismiss && <IconButton icon="close" tone="surface" label={t('ui.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

export function ToastProvider({ children }) {
  const [text, setText] = useState();
  useEffect(() => {
    const timer = text && setTimeout(setText, SHOWN_MS, undefined);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <ToastContext value={setText}>
      {children}
      {text && <Snackbar text={text} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    borderRadius: radius.control,
  },
  text: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 12 },
});
