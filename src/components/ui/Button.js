import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './Appearance.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { radius, space } from './theme.js';

const LOOKS = {
  primary: { ground: 'accent', tone: 'onAccent' },
  secondary: { ground: 'accentSoft', tone: 'accent' },
  danger: { ground: 'dangerSoft', tone: 'danger' },
  quiet: { tone: 'accent' },
};

export const Button = memo(function Button({ label, icon, look = 'secondary', style, ...props }) {
  const { colors } = useTheme();
  const { ground, tone } = LOOKS[look];
  return (
    <Touchable label={label} style={[styles.button, { backgroundColor: colors[ground] }, style]} {...props}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <AppText variant="label" tone={tone} style={[styles.label, look === 'primary' && styles.primary]}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function IconButton({ icon, tone, mirrors, style, ...props }) {
  return (
    <Touchable style={[styles.icon, style]} {...props}>
      <Icon name={icon} tone={tone} mirrors={mirrors} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { fontSize: 16, lineHeight: 24 },
  icon: { alignItems: 'center', borderRadius: radius.pill },
});
