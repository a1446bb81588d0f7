// Writes coefficients and polynomials in the student's own style: their letter, and decimals if they typed decimals.
import * as Q from '../../number/rational.js';
import { sameTree, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { splitCommonFactor, splitFraction } from '../../algebra/fractions.js';
import { toWritten } from '../../algebra/toWritten.js';
import { isNegated, product } from './constants.js';

export const ZERO = W.num(0);
export const squared = (tree) => W.pow(tree, W.num(2));
export const sumOf = (terms) =>
  terms.length ? W.add(...terms.flatMap((term) => (term.type === 'add' ? term.args : [term]))) : ZERO;
const TEN = W.num(10);
const isDecimal = ({ type, args, value }) =>
  type === 'num' ? !Q.isInteger(value) : type === 'pow' && args[1].type === 'neg' && sameTree(args[0], TEN);
/** 2e-3 counts too. */
export const hasDecimals = (tree) => some(tree, isDecimal);

/** `unknown` is a letter, or a bracket that is treated as one. Coefficients are listed constant first. */
export function createWriter(unknown, decimals) {
  function number(value) {
    if (C.isNum(value)) return decimals ? W.exactDecimal(value.value) : W.num(value.value);
    if (value.kind !== 'add') return toWritten(value);
    const [, below] = splitFraction(splitCommonFactor(value)[0]);
    if (C.isOne(below)) return toWritten(value);
    const above = C.add(...value.args.map((term) => product(term, below)));
    return W.div(toWritten(above), toWritten(below));
  }

  /** `value` times written factors, with no 1 in front and the sign outside. */
  function multiple(value, ...factors) {
    if (factors.length === 0) return number(value);
    if (isNegated(value)) return W.neg(multiple(C.neg(value), ...factors));
    if (C.isOne(value)) return W.mul(...factors);
    const front = number(value);
    return W.mul(...(front.type === 'mul' ? front.args : [front]), ...factors);
  }

  const term = (value, degree) =>
    degree === 0 ? number(value) : multiple(value, degree === 1 ? unknown : W.pow(unknown, W.num(degree)));
  const terms = (coefficients) =>
    coefficients.flatMap((value, degree) => (C.isZero(value) ? [] : [term(value, degree)])).reverse();
  const polynomial = (coefficients) => sumOf(terms(coefficients));
  const equation = ({ left, right }) => W.eq(polynomial(left), polynomial(right));

  return { unknown, decimals, number, multiple, term, terms, polynomial, equation };
}
