import { StyleSheet, View } from 'react-native';
import * as W from '../../utils/expr/written.js';
import { MathLabel } from '../math/index.js';
import { radius, useTheme } from '../ui/index.js';

const [a, b, c, d, f, r, x, y] = [...'abcdfrxy'].map(W.sym);
const squared = (base) => W.pow(base, W.num(2));

const EMBLEMS = {
  equations: W.eq(squared(x), W.num(4)),
  geometry: W.mul(W.PI, squared(r)),
  trigonometry: W.fn('sin', W.sym('θ')),
  statistics: W.add(W.overline(x), W.plusMinus(W.sym('σ'))),
  calculus: W.integral(f, 'x'),
  graph: W.eq(y, W.apply(f, x)),
  matrix: W.matrix([
    [a, b],
    [c, d],
  ]),
  formulas: W.add(squared(a), squared(b)),
};

/** A line of a module's own maths on its tint. It is decoration, so a screen reader passes over it. */
export function Emblem({ module, small }) {
  const { colors, fontScale } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.emblem, small ? styles.small : styles.large, { backgroundColor: colors.tints[module] }]}
    >
      <MathLabel tree={EMBLEMS[module]} size={(small ? 13 : 22) / fontScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  large: { height: 72 },
  small: { width: 56, height: 44, borderRadius: radius.control },
});
