import { StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { useTheme, useWording } from './Appearance.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';
import { radius } from './theme.js';

/** A whole number between `min` and `max`, changed one at a time. */
export function Stepper({ label, value, min, max, onChange, testID }) {
  const { colors } = useTheme();
  const { text } = useWording();
  return (
    <View role="group" aria-label={label} testID={testID} style={[styles.stepper, { backgroundColor: colors.sunken }]}>
      <IconButton
        icon="remove"
        label={text(msg('ui.decrease', { label }))}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="label" tone="ink" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={text(msg('ui.increase', { label }))}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', borderRadius: radius.control },
  value: { minWidth: 20, textAlign: 'center' },
});
