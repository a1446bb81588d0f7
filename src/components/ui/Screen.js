import { createContext, useContext, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useWording } from './Appearance.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';
import { TWO_PANE_WIDTH, space } from './theme.js';

export const DOCK_HEIGHT = 56;

const DockContext = createContext();
const DockedContext = createContext(false);

/** Returns a setter for the element that is docked above the keyboard. */
export const useDock = () => useContext(DockContext);

export const useTwoPanes = () => useTheme().windowWidth > TWO_PANE_WIDTH;

/** A top bar over content that stays clear of the system bars and the keyboard. A pushed screen passes `onBack`. */
export function Screen({ title, onBack, actions, children }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [docked, setDocked] = useState();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingBottom: onBack ? insets.bottom : 0,
  };
  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
          {onBack && <IconButton icon="arrow-back" mirrors label={t('ui.back')} onPress={onBack} />}
          <AppText variant="title" maxFontSizeMultiplier={1.3} style={[styles.title, onBack && styles.pushedTitle]}>
            {title}
          </AppText>
          {actions}
        </View>
        <DockContext value={setDocked}>
          <DockedContext value={Boolean(docked)}>
            <View style={styles.panes}>{children}</View>
          </DockedContext>
        </DockContext>
        {docked}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The content style of a scrolling pane. It keeps the dock's room while that is away, so nothing jumps under a finger. */
export function usePaneStyle(maxWidth = 880) {
  return [styles.pane, { maxWidth, paddingBottom: space.md + (useContext(DockedContext) ? 0 : DOCK_HEIGHT) }];
}

/** A scrolling column. Two of them in a Screen sit side by side, sharing the width by `flex`. */
export function Pane({ flex = 1, maxWidth, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ flex }}
      contentContainerStyle={usePaneStyle(maxWidth)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pushedTitle: { fontSize: 22, lineHeight: 30 },
  title: { flexGrow: 1, flexShrink: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 56, paddingHorizontal: space.xs },
  barWithoutBack: { flexWrap: 'wrap', paddingStart: space.md },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { width: '100%', alignSelf: 'center', gap: space.md, paddingHorizontal: space.md, paddingTop: space.xs },
});
