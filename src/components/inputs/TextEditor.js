import { StyleSheet } from 'react-native';
import { MathLabel } from '../math/index.js';
import { Directed, mathSize, space } from '../ui/index.js';
import { MathInput } from './MathInput.js';
import { EXPRESSION_KEYS, NUMBER_KEYS } from './MathKeys.js';

/** One line of typed maths: a number or an expression. */
export function TextEditor({ field, label, text, error, onChange, onSubmit }) {
  const [first, ...others] = field.kind === 'number' ? NUMBER_KEYS : EXPRESSION_KEYS;
  const keys = [first, ...(field.extraKeys ?? []), ...(field.infinity ? ['∞'] : []), ...others];
  return (
    <Directed style={styles.line}>
      {field.symbol && <MathLabel tree={field.symbol} size={mathSize.line} style={styles.symbol} />}
      <MathInput
        testID={`field-${field.name}`}
        label={label}
        value={text}
        invalid={Boolean(error)}
        keys={keys}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  symbol: { minWidth: 20, alignItems: 'center' },
  input: { flex: 1 },
});
