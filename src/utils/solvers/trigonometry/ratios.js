// tan, sec, csc and cot from the sine and cosine, with the division and the rationalising written out.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { writeConstant } from '../../algebra/writeConstant.js';
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { approximate, exactly } from '../geometry/quantity.js';
import { conjugateOf } from '../geometry/surds.js';
import { THETA } from './point.js';

const ONE = exactly(C.ONE);

export const RATIOS = [
  { name: 'tan', top: 'sin', bottom: 'cos', rule: 'trigonometry.ratio.tan' },
  { name: 'sec', bottom: 'cos', rule: 'trigonometry.ratio.sec' },
  { name: 'csc', bottom: 'sin', rule: 'trigonometry.ratio.csc' },
  { name: 'cot', top: 'cos', bottom: 'sin', rule: 'trigonometry.ratio.cot' },
];

const definitionOf = ({ top, bottom }) => W.div(top ? W.fn(top, THETA) : ONE.tree, W.fn(bottom, THETA));

const sizeOf = ({ exact, approx }) => (approx < 0 ? C.neg(exact) : exact);

/** Takes a fraction of two exact, non-zero values to `result`. */
function divisionSteps(derivation, top, bottom, result) {
  const work = derivation.aside(W.div(top.tree, bottom.tree));
  const signed = (tree) => (result.approx < 0 ? W.neg(tree) : tree);
  let parts = [top, bottom].map(sizeOf);
  const fraction = () => signed(C.isOne(parts[1]) ? writeConstant(parts[0]) : W.div(...parts.map(writeConstant)));
  const multiplyBy = (factor) => (parts = parts.map((part) => expand(C.mul(part, factor))));

  if (top.approx < 0 || bottom.approx < 0) work.step('trigonometry.divide.sign', {}, fraction());
  const denominator = C.num(Q.denominator(C.coefficientOf(C.termsOf(parts[1])[0])));
  multiplyBy(denominator);
  work.step('trigonometry.divide.clear', { factor: writeConstant(denominator) }, fraction());

  if (!C.isNum(parts[1]) && !C.equals(parts[0], parts[1])) {
    const conjugate = conjugateOf(parts[1]);
    const factor = writeConstant(conjugate ?? parts[1]);
    const products = parts.map((part) => (C.isOne(part) ? factor : W.times(writeConstant(part), factor)));
    const rule = conjugate ? 'trigonometry.divide.conjugate' : 'trigonometry.divide.rationalise';
    work.step(rule, { factor }, signed(W.div(...products)));
    multiplyBy(conjugate ?? parts[1]);
    work.step('trigonometry.divide.multiplyOut', {}, fraction());
  }
  return work.step('trigonometry.divide.cancel', { factor: writeConstant(parts[1]) }, result.tree).steps;
}

/** Adds the step for one of RATIOS, and returns its quantity, or undefined at a pole. */
export function findRatio(derivation, ratio, angle, point) {
  const { name, rule } = ratio;
  const [top, bottom] = [point[ratio.top] ?? ONE, point[ratio.bottom]];
  const call = W.fn(name, THETA);
  if (bottom.approx === 0) {
    const params = { call, definition: W.eq(call, definitionOf(ratio)) };
    derivation.note('trigonometry.ratio.pole', params, W.eq(W.fn(ratio.bottom, THETA), bottom.tree));
    return undefined;
  }
  const result = bottom.exact ? exactly(C.fn(name, angle.exact)) : approximate(top.approx / bottom.approx);
  const substituted = W.div(top.tree, bottom.tree);
  const sides = [call, definitionOf(ratio), ...(sameTree(substituted, result.tree) ? [] : [substituted]), result.tree];
  const isRoutine = !bottom.exact || Math.abs(bottom.approx) === 1;
  derivation.note(rule, {}, W.eq(...sides), {
    changed: [result.tree],
    substeps: isRoutine ? undefined : divisionSteps(derivation, top, bottom, result),
  });
  return result;
}
