import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from './theme.js';

/** The base of every control: at least 44 pt, labelled, and dimmed while pressed or disabled. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
