import { StyleSheet } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { AppText, Column, space, useTheme, useWording } from '../ui/index.js';
import { MathInput } from './MathInput.js';

const HEIGHT = 112;

/** A box for typed or pasted data. Its height is fixed, so that a long paste scrolls inside it. */
export function ListEditor({ field, label, text, value, error, onChange }) {
  const { fontScale } = useTheme();
  const wording = useWording();
  return (
    <Column gap={space.xs}>
      <MathInput
        testID={`field-${field.name}`}
        multiline
        label={label}
        value={text}
        invalid={Boolean(error)}
        onChangeText={onChange}
        style={[styles.box, { height: HEIGHT * fontScale }]}
      />
      {value && (
        <Column gap={0} testID="list-read" aria-live="polite">
          <AppText variant="label" tone="success">
            {wording.text(msg(field.countKey, { n: value.count }))}
          </AppText>
          {value.passedOver.length > 0 && (
            <AppText variant="caption" numberOfLines={3}>
              {wording.text(msg('statistics.input.passedOver', { text: value.passedOver.join(' · ') }))}
            </AppText>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { textAlignVertical: 'top' } });
