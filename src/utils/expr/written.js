// The written tree: what a student types or reads. Nothing here simplifies.
// Every node is {type, args, ...}; the renderers add whatever brackets and dots a reader needs.
import * as Q from '../number/rational.js';
import { terminatingDecimal } from '../number/rounding.js';

const NO_ARGS = [];

// The common nodes share one shape, which keeps property reads fast in every walk of a tree.
const node = (type, args, name, value, text) => ({ type, args, name, value, text });
const inVariable = (type, args, variable, order) => ({ type, args, variable, order });

/** A non-negative whole number or, with `text`, a decimal as it was typed. */
export const literal = (value, text) => node('num', NO_ARGS, undefined, value, text);
export const sym = (name) => node('sym', NO_ARGS, name);
export const constant = (name) => node('const', NO_ARGS, name);
export const PI = constant('pi');
export const E = constant('e');
export const I = constant('i');
export const INFINITY = constant('inf');
export const ELLIPSIS = constant('ellipsis');

export const neg = (a) => node('neg', [a]);
export const plusMinus = (a) => node('pm', [a]);
/** A `neg` or `pm` term shows as subtraction or ±. */
export const add = (...terms) => (terms.length === 1 ? terms[0] : node('add', terms));
export const sub = (a, b) => node('add', [a, neg(b)]);
export const mul = (...factors) => (factors.length === 1 ? factors[0] : node('mul', factors));
/** A product with a dot between all its factors. */
export const times = (...factors) => (factors.length === 1 ? factors[0] : { type: 'mul', args: factors, dotted: true });
export const div = (a, b) => node('div', [a, b]);
export const pow = (base, exponent) => node('pow', [base, exponent]);
export const fn = (name, a) => node('fn', [a], name);
export const sqrt = (a) => fn('sqrt', a);
export const abs = (a) => fn('abs', a);
export const logBase = (a, base) => node('logBase', [a, base]);
export const group = (a) => node('group', [a]);
export const degrees = (a) => node('degrees', [a]);
export const percent = (a) => node('percent', [a]);
export const factorial = (a) => node('factorial', [a]);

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
export const eq = (...sides) => ({
  type: 'relation',
  args: sides,
  ops: sides.length === 2 ? ['='] : sides.slice(1).map(() => '='),
});
/** Items side by side, such as x = 1, x = 2. Maths holds no words, so "or" belongs in the step's sentence. */
export const list = (...items) => (items.length === 1 ? items[0] : node('list', items));
/** Items one below the other. */
export const lines = (...items) => (items.length === 1 ? items[0] : node('lines', items));
export const tuple = (...items) => node('tuple', items);
export const subscript = (base, index) => node('subscript', [base, index]);
export const overline = (a) => node('overline', [a]);
/** f(x), P(X = k), det(A). */
export const apply = (name, ...inputs) => node('apply', [name, ...inputs]);
/** d/dx [f] */
export const derivative = (f, variable, order = 1) => inVariable('derivative', [f], variable, order);
/** (f)′ */
export const prime = (f, variable, order = 1) => inVariable('prime', [f], variable, order);
/** dx */
export const differential = (variable) => inVariable('differential', NO_ARGS, variable);
export const integral = (f, variable, lower, upper) =>
  inVariable('integral', lower ? [f, lower, upper] : [f], variable);
/** [F] between two bounds. */
export const evaluated = (f, variable, lower, upper) => inVariable('evaluated', [f, lower, upper], variable);
/** `side` is 'both', 'left' or 'right'. */
export const limit = (f, variable, point, side = 'both') => ({ type: 'limit', args: [f, point], variable, side });
/** Σ; `from` is a relation such as i = 0. */
export const sum = (term, from, to) => node('sum', from ? [term, from, to] : [term]);
export const binomial = (n, k) => node('binomial', [n, k]);
/** `bars` draws a determinant, and `split` a rule before that column, as in [A | I]. */
export const matrix = (rows, { bars = false, split } = {}) => ({
  type: 'matrix',
  args: [].concat(...rows),
  columns: rows[0].length,
  bars,
  split,
});

const ARITHMETIC = new Set(['add', 'mul', 'neg', 'div', 'pow', 'fn', 'group']);

/** The same node over other children. */
export function withArgs(tree, args) {
  if (ARITHMETIC.has(tree.type) && !tree.dotted) return node(tree.type, args, tree.name);
  return tree.variable && !tree.side ? inVariable(tree.type, args, tree.variable, tree.order) : { ...tree, args };
}

export const isNode = (value) => typeof value?.type === 'string' && Array.isArray(value.args);
