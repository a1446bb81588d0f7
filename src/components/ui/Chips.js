import { StyleSheet } from 'react-native';
import { useTheme } from './Appearance.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';
import { radius, space } from './theme.js';

/** One option, or with role "checkbox" a toggle. `children` replace the label's text, as for maths. */
export function Chip({ label, icon, selected, role = 'radio', children, ...props }) {
  const { colors } = useTheme();
  const tone = selected ? 'accent' : 'text';
  const look = {
    backgroundColor: selected ? colors.accentSoft : colors.surface,
    borderColor: selected ? colors.accent : colors.border,
  };
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={[styles.chip, look]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      {children ?? (
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** Picks one of `options`, each {value, label, children?}. */
export function Chips({ label, options, value, onChange, ...props }) {
  return (
    <Row role="radiogroup" aria-label={label} {...props}>
      {options.map(({ value: option, ...chip }) => (
        <Chip key={option} selected={option === value} onPress={() => onChange(option)} {...chip} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
