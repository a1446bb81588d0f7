import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from './Appearance.js';
import { MAX_FONT_SCALE, TOUCH_TARGET, radius, space } from './theme.js';

/** A bare text input that keeps the keyboard from changing what is typed. */
export function TextBox({ label, invalid, style, ...props }) {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[
        styles.box,
        { color: colors.ink, backgroundColor: colors.surface, borderColor: invalid ? colors.danger : colors.outline },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET + space.xs,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    fontSize: 18,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
