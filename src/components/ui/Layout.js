import { StyleSheet, View } from 'react-native';
import { useTheme } from './Appearance.js';
import { AppText } from './AppText.js';
import { radius, space } from './theme.js';

/** Items side by side, wrapping where they do not fit. */
export const Row = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

export const Column = ({ gap = space.sm, style, ...props }) => <View style={[{ gap }, style]} {...props} />;

/** `ground` is a key of the theme's colours. */
export function Card({ title, ground = 'surface', style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[ground], borderColor: colors.border }, style]} {...props}>
      {title && <AppText variant="heading">{title}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  card: { padding: space.md, gap: 12, borderRadius: radius.card, borderWidth: 1 },
});
