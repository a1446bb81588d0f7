// Exact values of functions at constants: the multiples of 15°, their inverses, and whole logarithms.
import { UNDEFINED } from '../number/budget.js';
import * as Q from '../number/rational.js';
import { FUNCTIONS } from '../expr/functions.js';
import {
  HALF,
  ONE,
  PI,
  TWO,
  ZERO,
  coefficientOf,
  equals,
  isNum,
  isOne,
  isZero,
  num,
  ratio,
  toNumber,
  withoutCoefficient,
} from './nodes.js';

// Each function as [its first-quadrant table, whether the angle is measured from the y-axis, its period in half turns].
const CIRCULAR = {
  sin: ['sine', false, 2],
  cos: ['sine', true, 2],
  csc: ['cosecant', false, 2],
  sec: ['cosecant', true, 2],
  tan: ['tangent', false, 1],
  cot: ['tangent', true, 1],
};
const INVERSE_OF = { asin: 'sin', acos: 'cos', atan: 'tan', asec: 'sec' };
const AT_ZERO = { sinh: ZERO, tanh: ZERO, asinh: ZERO, atanh: ZERO, cosh: ONE, sech: ONE };

/** Takes the constructors as an argument, because they in turn look values up here. */
export function createSpecialValues({ add, mul, div, neg, sqrt }) {
  let tables;

  /** From 0° to 90° in steps of 15°; undefined at a pole. */
  function firstQuadrant() {
    const [root2, root3, root6] = [2, 3, 6].map((n) => sqrt(num(n)));
    const [less, more] = [add(root6, neg(root2)), add(root6, root2)];
    const quarter = (a) => add(div(a, num(4)));
    return {
      sine: [ZERO, quarter(less), HALF, div(root2, TWO), div(root3, TWO), quarter(more), ONE],
      cosecant: [undefined, more, TWO, root2, div(TWO, root3), less, ONE],
      tangent: [ZERO, add(TWO, neg(root3)), div(ONE, root3), ONE, root3, add(TWO, root3), undefined],
    };
  }

  function circular(name, angle) {
    if (!isZero(angle) && !equals(withoutCoefficient(angle), PI)) return undefined;
    const twelfths = Q.mul(coefficientOf(angle), Q.of(12));
    if (!Q.isInteger(twelfths)) return undefined;
    const [table, complementary, period] = CIRCULAR[name];
    const step = Q.mod(complementary ? Q.sub(Q.of(6), twelfths) : twelfths, Q.of(12 * period)).n;
    tables ??= firstQuadrant();
    const size = tables[table][Math.min(step % 12, 12 - (step % 12))];
    if (!size) throw UNDEFINED;
    return step > 6 * period ? neg(size) : size;
  }

  /** Guesses in doubles and confirms exactly. */
  function inverse(name, a) {
    const twelfths = (FUNCTIONS[name].value(toNumber(a)) * 12) / Math.PI;
    const step = Math.round(twelfths);
    const isPole = Math.abs(step) === 6 && (name === 'atan' || name === 'asec');
    if (isPole || !(Math.abs(twelfths - step) < 1e-6)) return undefined;
    const angle = mul(ratio(step, 12), PI);
    return equals(circular(INVERSE_OF[name], angle), add(a)) ? angle : undefined;
  }

  function commonLogarithm(a) {
    const exponent = isNum(a) ? Math.round(Math.log10(toNumber(a))) : NaN;
    return Number.isFinite(exponent) && Q.equals(Q.pow(Q.of(10), exponent), a.value) ? num(exponent) : undefined;
  }

  return (name, a) => {
    if (CIRCULAR[name]) return circular(name, a);
    if (INVERSE_OF[name]) return inverse(name, a);
    if (name === 'log') return commonLogarithm(a);
    if (name === 'ln' || name === 'acosh') return isOne(a) ? ZERO : undefined;
    return isZero(a) ? AT_ZERO[name] : undefined;
  };
}
