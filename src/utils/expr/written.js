// The written tree: what a student types or reads. Nothing here simplifies.
// Every node is {type, args, ...}; the renderers add whatever brackets and dots a reader needs.
import * as Q from '../number/rational.js';
import { terminatingDecimal } from '../number/rounding.js';

const NO_ARGS = [];

/** A non-negative whole number or, with `text`, a decimal as it was typed. */
export const literal = (value, text) => ({ type: 'num', args: NO_ARGS, value, text });
export const sym = (name) => ({ type: 'sym', args: NO_ARGS, name });
export const constant = (name) => ({ type: 'const', args: NO_ARGS, name });
export const PI = constant('pi');
export const E = constant('e');
export const I = constant('i');
export const INFINITY = constant('inf');
export const ELLIPSIS = constant('ellipsis');

export const neg = (a) => ({ type: 'neg', args: [a] });
export const plusMinus = (a) => ({ type: 'pm', args: [a] });
/** A `neg` or `pm` term shows as subtraction or ±. */
export const add = (...terms) => (terms.length === 1 ? terms[0] : { type: 'add', args: terms });
export const sub = (a, b) => add(a, neg(b));
export const mul = (...factors) => (factors.length === 1 ? factors[0] : { type: 'mul', args: factors });
/** A product with a dot between all its factors. */
export const times = (...factors) => (factors.length === 1 ? factors[0] : { type: 'mul', args: factors, dotted: true });
export const div = (a, b) => ({ type: 'div', args: [a, b] });
export const pow = (base, exponent) => ({ type: 'pow', args: [base, exponent] });
export const fn = (name, a) => ({ type: 'fn', args: [a], name });
export const sqrt = (a) => fn('sqrt', a);
export const abs = (a) => fn('abs', a);
export const logBase = (a, base) => ({ type: 'logBase', args: [a, base] });
export const group = (a) => ({ type: 'group', args: [a] });
export const degrees = (a) => ({ type: 'degrees', args: [a] });
export const percent = (a) => ({ type: 'percent', args: [a] });
export const factorial = (a) => ({ type: 'factorial', args: [a] });

/** An exact number, from a whole double or a fraction: 3, −3, 3/4. */
export function num(value) {
  const exact = typeof value === 'number' ? Q.of(value) : value;
  if (Q.sign(exact) < 0) return neg(num(Q.neg(exact)));
  return Q.isInteger(exact) ? literal(exact) : div(literal(Q.numerator(exact)), literal(Q.denominator(exact)));
}

/** A fraction written as a decimal where that is exact, for problems typed in decimals. */
export function exactDecimal(value) {
  if (Q.sign(value) < 0) return neg(exactDecimal(Q.neg(value)));
  const text = terminatingDecimal(value);
  return text === undefined || Q.isInteger(value) ? num(value) : literal(value, text);
}

/**
 * A double or a fraction, times 10^scale, that is rounded only when shown, to the student's decimals setting
 * unless `decimals` is given. An = before it turns into ≈ whenever rounding changes it.
 */
export const rounded = (value, { scale = 0, decimals } = {}) => ({
  type: 'rounded',
  args: NO_ARGS,
  value,
  scale,
  decimals,
});

/** relation(a, '=', b, '≈', c), with any of = ≈ ≠ < > ≤ ≥ → ↔ ←. */
export const relation = (...parts) => ({
  type: 'relation',
  args: parts.filter((_, i) => i % 2 === 0),
  ops: parts.filter((_, i) => i % 2 === 1),
});
export const eq = (...sides) => ({ type: 'relation', args: sides, ops: sides.slice(1).map(() => '=') });
/** Items side by side, such as x = 1, x = 2. Maths holds no words, so "or" belongs in the step's sentence. */
export const list = (...items) => (items.length === 1 ? items[0] : { type: 'list', args: items });
/** Items one below the other. */
export const lines = (...items) => (items.length === 1 ? items[0] : { type: 'lines', args: items });
export const tuple = (...items) => ({ type: 'tuple', args: items });
export const subscript = (base, index) => ({ type: 'subscript', args: [base, index] });
export const overline = (a) => ({ type: 'overline', args: [a] });
/** f(x), P(X = k), det(A). */
export const apply = (name, ...inputs) => ({ type: 'apply', args: [name, ...inputs] });
/** d/dx [f] */
export const derivative = (f, variable, order = 1) => ({ type: 'derivative', args: [f], variable, order });
/** (f)′ */
export const prime = (f, variable, order = 1) => ({ type: 'prime', args: [f], variable, order });
/** dx */
export const differential = (variable) => ({ type: 'differential', args: NO_ARGS, variable });
export const integral = (f, variable, lower, upper) => ({
  type: 'integral',
  args: lower ? [f, lower, upper] : [f],
  variable,
});
/** [F] between two bounds. */
export const evaluated = (f, variable, lower, upper) => ({ type: 'evaluated', args: [f, lower, upper], variable });
/** `side` is 'both', 'left' or 'right'. */
export const limit = (f, variable, point, side = 'both') => ({ type: 'limit', args: [f, point], variable, side });
/** Σ; `from` is a relation such as i = 0. */
export const sum = (term, from, to) => ({ type: 'sum', args: from ? [term, from, to] : [term] });
export const binomial = (n, k) => ({ type: 'binomial', args: [n, k] });
/** `bars` draws a determinant, and `split` a rule before that column, as in [A | I]. */
export const matrix = (rows, { bars = false, split } = {}) => ({
  type: 'matrix',
  args: [].concat(...rows),
  columns: rows[0].length,
  bars,
  split,
});

export const isNode = (value) => typeof value?.type === 'string' && Array.isArray(value.args);
