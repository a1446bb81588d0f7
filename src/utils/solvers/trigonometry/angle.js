// Angles as quantities. `exact` and `approx` are always in radians; only the trees are in the student's unit.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { writeConstant } from '../../algebra/writeConstant.js';
import { rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { exactly, isReadable } from '../geometry/quantity.js';

export const DEGREE = C.div(C.PI, C.num(180));

export const withDegreeSign = (tree) => (tree.type === 'neg' ? W.neg(W.degrees(tree.args[0])) : W.degrees(tree));

export const piTimes = (n, d = 1) => C.mul(C.ratio(n, d), C.PI);

export const isPiMultiple = (exact) => C.isZero(exact) || C.equals(C.withoutCoefficient(exact), C.PI);

const asDecimal = (node) =>
  node.type === 'div' && node.args.every((arg) => arg.type === 'num')
    ? W.exactDecimal(Q.div(node.args[0].value, node.args[1].value))
    : undefined;

export function approximateAngle(approx, unit) {
  return { approx, tree: unit === 'deg' ? withDegreeSign(W.rounded((approx * 180) / Math.PI)) : W.rounded(approx) };
}

/** `approx` is for where the caller has it more accurately than the terms of `exact` would give it. */
export function exactAngle(exact, unit, approx = C.toNumber(exact)) {
  if (unit === 'deg') {
    const { tree, decimal } = exactly(expand(C.div(exact, DEGREE)), true);
    return { exact, approx, tree: withDegreeSign(tree), decimal: decimal && withDegreeSign(decimal) };
  }
  if (C.isNum(exact)) return exactly(exact, true);
  return isReadable(exact)
    ? { exact, approx, tree: rewrite(writeConstant(exact), asDecimal), decimal: W.rounded(approx) }
    : { exact, ...approximateAngle(approx, unit) };
}

/** A field's angle in the chosen unit, with a step where that changes how it is written. */
export function restate(derivation, name, { exact, tree, typedUnit }, unit) {
  const angle = exactAngle(exact, unit);
  if (typedUnit !== unit) {
    const converted = W.times(tree, W.div(W.PI, W.degrees(W.num(180))));
    derivation.note('trigonometry.toRadians', { angle: tree }, W.eq(W.sym(name), converted, angle.tree));
    return angle;
  }
  const size = tree.type === 'neg' ? tree.args[0] : tree;
  const isNumeral = (size.type === 'degrees' ? size.args[0] : size).type === 'num';
  if (isNumeral || sameTree(tree, angle.tree))
    return { ...angle, tree, decimal: isNumeral ? undefined : angle.decimal };
  derivation.note('trigonometry.workOutAngle', {}, W.eq(W.sym(name), tree, angle.tree));
  return angle;
}
