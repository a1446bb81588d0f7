// A polynomial needs no grid: the zeros of each derivative separate those of the one before, however close they lie.
import { spend } from '../number/budget.js';
import { evaluateConstant } from '../expr/compile.js';
import { mentions } from '../expr/traverse.js';
import { signChanges } from './signChanges.js';

const MAX_DEGREE = 24;

const plus = (p, q) => (p.length < q.length ? plus(q, p) : p.map((c, i) => c + (q[i] ?? 0)));

function times(p, q) {
  if (!p || p.length + q.length - 2 > MAX_DEGREE) return undefined;
  spend((p.length * q.length) / 8);
  const product = [];
  while (product.length < p.length + q.length - 1) product.push(0);
  for (let i = 0; i < p.length; i++) for (let j = 0; j < q.length; j++) product[i + j] += p[i] * q[j];
  return product;
}

/** The coefficients as doubles, lowest power first, if the tree is written as a polynomial. */
export function floatCoefficients(tree, variable) {
  if (!mentions(tree, variable)) return [evaluateConstant(tree)];
  if (tree.type === 'sym') return [0, 1];
  if (tree.type === 'fn') return undefined;
  const parts = tree.args.map((arg) => floatCoefficients(arg, variable));
  if (parts.includes(undefined)) return undefined;
  const [p, q] = parts;
  switch (tree.type) {
    case 'group':
      return p;
    case 'neg':
      return p.map((c) => -c);
    case 'add':
      return parts.reduce(plus);
    case 'mul':
      return parts.reduce(times);
    case 'div':
      return q.length === 1 ? p.map((c) => c / q[0]) : undefined;
    case 'pow':
      return q.length === 1 && Number.isInteger(q[0]) && q[0] > 0 && q[0] <= MAX_DEGREE
        ? new Array(q[0]).fill(p).reduce(times)
        : undefined;
    default:
      return undefined;
  }
}

function horner(p, x) {
  let value = 0;
  for (let i = p.length - 1; i >= 0; i--) value = value * x + p[i];
  return value;
}

/** The zeros of p′ between the outer points of `grid`. */
export function polynomialTurns(p, grid) {
  if (p.length <= 2) return [];
  const slope = p.slice(1).map((c, i) => c * (i + 1));
  const sizes = slope.map(Math.abs);
  const f = (x) => horner(slope, x);
  const isZero = (x) => Math.abs(f(x)) <= 2 * p.length * Number.EPSILON * horner(sizes, Math.abs(x));
  return signChanges({ f, isZero, cost: p.length / 32 }, grid, polynomialTurns(slope, grid)).zeros;
}
