import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { FieldError } from '../inputs/FieldError.js';
import { MathInput } from '../inputs/MathInput.js';
import { EXPRESSION_KEYS } from '../inputs/MathKeys.js';
import { MathView } from '../math/index.js';
import { Swatch } from '../plot/index.js';
import { Column, Icon, IconButton, TOUCH_TARGET, Touchable, mathSize, radius, space, useWording } from '../ui/index.js';

/** One function: a toggle in its curve's look, the text as typed, and how that was read or what is wrong with it. */
export const FunctionRow = memo(function FunctionRow({ row, autoFocus, onEdit, onToggle, onRemove }) {
  const { text } = useWording();
  const { slot, name, expression, visible, error, definition } = row;
  const named = (key) => text(msg(key, { name }));
  return (
    <Column gap={space.xs}>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          aria-checked={visible}
          label={named('graph.tab.show')}
          onPress={() => onToggle(slot)}
          style={styles.toggle}
        >
          <Icon name={visible ? 'eye-outline' : 'eye-off-outline'} tone="muted" size={18} />
          <View style={!visible && styles.faded}>
            <Swatch series={slot} />
          </View>
        </Touchable>
        <MathInput
          testID={`field-function-${slot}`}
          label={named('graph.tab.named')}
          placeholder={`${name.name}(x)`}
          value={expression}
          invalid={Boolean(error)}
          keys={EXPRESSION_KEYS}
          autoFocus={autoFocus}
          onChangeText={(typed) => onEdit(slot, typed)}
          style={styles.fill}
        />
        <IconButton icon="close" tone="muted" label={named('graph.tab.remove')} onPress={() => onRemove(slot)} />
      </View>
      <View style={styles.reading}>
        {error && <FieldError error={error} text={expression} />}
        {definition && <MathView tree={definition} size={mathSize.small} />}
      </View>
    </Column>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginHorizontal: -space.sm },
  toggle: { alignItems: 'center', borderRadius: radius.control },
  faded: { opacity: 0.3 },
  reading: { paddingStart: TOUCH_TARGET },
});
