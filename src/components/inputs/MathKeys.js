import { ScrollView, StyleSheet } from 'react-native';
import * as W from '../../utils/expr/written.js';
import { MathLabel } from '../math/index.js';
import { DOCK_HEIGHT, Directed, Touchable, radius, space, useTheme, useWording } from '../ui/index.js';

const [a, b, x] = ['a', 'b', 'x'].map(W.sym);
const sign = (text, shown, labelKey) => ({ text, face: W.sym(shown), labelKey });
const named = (name) => ({ text: `${name}(`, closing: ')', face: W.sym(name), spoken: W.fn(name, x) });

// `closing` goes after the cursor, or after the selection.
const KEYS = {
  '-': sign('-', '−', 'ui.keys.minus'),
  '+': sign('+', '+', 'ui.keys.plus'),
  '=': sign('=', '=', 'ui.keys.equals'),
  '±': sign('±', '±', 'ui.keys.plusMinus'),
  '(': sign('(', '(', 'ui.keys.open'),
  ')': sign(')', ')', 'ui.keys.close'),
  '/': { text: '/', face: W.div(a, b), labelKey: 'ui.keys.fraction' },
  '^': { text: '^', face: W.pow(a, b), labelKey: 'ui.keys.power' },
  '²': { text: '²', face: W.pow(a, W.num(2)), labelKey: 'ui.keys.square' },
  '√': { text: '√(', closing: ')', face: W.sqrt(a), labelKey: 'ui.keys.root' },
  abs: { ...named('abs'), face: W.abs(x) },
  x: { text: 'x', face: x },
  π: { text: 'π', face: W.PI },
  e: { text: 'e', face: W.E },
  '∞': { text: '∞', face: W.INFINITY },
  '°': { text: '°', face: W.degrees(a) },
  ...Object.fromEntries(['sin', 'cos', 'tan', 'ln', 'log'].map((name) => [name, named(name)])),
};

export const NUMBER_KEYS = ['-', '/', '√', 'π', '^', '(', ')', '+', 'e'];
export const EXPRESSION_KEYS = [
  'x',
  '²',
  '^',
  '+',
  '-',
  '/',
  '(',
  ')',
  '√',
  'π',
  'e',
  'sin',
  'cos',
  'tan',
  'ln',
  'log',
  'abs',
];

// A browser would otherwise take the focus from the field.
const keepFocus = (event) => event.preventDefault();

/** The row of keys above the keyboard, which has no minus on some phones and no root on any. */
export function MathKeys({ names, onInsert }) {
  const { colors } = useTheme();
  const { t, spoken } = useWording();
  return (
    <Directed
      role="toolbar"
      aria-label={t('ui.keys.title')}
      onMouseDown={keepFocus}
      style={{ height: DOCK_HEIGHT, backgroundColor: colors.sunken }}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {names.map((name) => {
          const key = KEYS[name];
          return (
            <Touchable
              key={name}
              label={key.labelKey ? t(key.labelKey) : spoken(key.spoken ?? key.face)}
              onPress={() => onInsert(key)}
              style={[styles.key, { backgroundColor: colors.surface }]}
            >
              <MathLabel tree={key.face} size={19} />
            </Touchable>
          );
        })}
      </ScrollView>
    </Directed>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  key: { alignItems: 'center', paddingHorizontal: space.sm, borderRadius: radius.control },
});
