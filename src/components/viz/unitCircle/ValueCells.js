import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '../../../utils/expr/message.js';
import * as W from '../../../utils/expr/written.js';
import { CIRCULAR_FUNCTIONS } from '../../../utils/plot/circleReading.js';
import { THETA, decimalText, valueStatement } from '../../../utils/plot/unitCircleModel.js';
import { MathLabel } from '../../math/index.js';
import { AppText, Row, Touchable, mathSize, radius, space, useTheme, useWording } from '../../ui/index.js';

const NARROWEST_CELL = 78;
const VALUE_HEIGHT = 50;

function Cell({ name, value, hidden, selected, onPick }) {
  const { colors, fontScale } = useTheme();
  const { t, format, spoken } = useWording();
  const call = useMemo(() => W.fn(name, THETA), [name]);
  const color = selected ? colors.curves[1] : colors.ink;
  const statement = value
    ? valueStatement(name, value)
    : msg('solution.labelled', { label: call, value: t('trigonometry.undefined') });
  const text = hidden ? '?' : value ? decimalText(value, format) : t('trigonometry.undefined');

  return (
    <Touchable
      testID={`value-${name}`}
      role="radio"
      aria-checked={selected}
      label={spoken(hidden ? call : statement)}
      onPress={() => onPick(name)}
      style={[
        styles.cell,
        { minWidth: NARROWEST_CELL * fontScale, borderColor: selected ? color : colors.border },
        selected && styles.selected,
      ]}
    >
      <View aria-hidden style={styles.centred}>
        <MathLabel tree={call} color={color} />
        <View style={[styles.centred, { minHeight: VALUE_HEIGHT * fontScale }]}>
          {!hidden && value?.exact && <MathLabel tree={value.exact} size={mathSize.label + 1} />}
          {text && (
            <AppText dir="ltr" variant="caption" tone="text" style={styles.number}>
              {text}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** All six values, each of which picks its function. */
export const ValueCells = memo(function ValueCells({ values, hidden, picked, onPick }) {
  const { t } = useWording();
  return (
    <Row role="radiogroup" aria-label={t('trigonometry.circle.pick')} style={styles.cells}>
      {CIRCULAR_FUNCTIONS.map((name) => (
        <Cell key={name} name={name} value={values[name]} hidden={hidden} selected={name === picked} onPick={onPick} />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  cells: { alignItems: 'stretch', gap: 6 },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    padding: 1,
  },
  selected: { borderWidth: 2, padding: 0, paddingVertical: space.xs - 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  number: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
