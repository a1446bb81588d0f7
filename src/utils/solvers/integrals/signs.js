// Proves that an expression keeps one sign. A range is [lowest, highest], either of which may be infinite.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { approximateRoots, squareFreeParts } from '../../algebra/factorPolynomial.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { FUNCTIONS, realPower } from '../../expr/functions.js';
import { X, coefficients, hasX, isPolynomial, isRational, isRoot, partsWhere, powerOf, square } from './shapes.js';

export const ALL_REALS = [-Infinity, Infinity];
const INCREASING = new Set(['atan', 'sinh', 'tanh', 'asinh', 'ln', 'log']);
const FIXED_RANGES = {
  sin: [-1, 1],
  cos: [-1, 1],
  asin: [-Math.PI / 2, Math.PI / 2],
  acos: [0, Math.PI],
  asec: [0, Math.PI],
  cosh: [1, Infinity],
  sech: [0, 1],
  acosh: [0, Infinity],
  abs: [0, Infinity],
};

const span = (values) => (values.some(Number.isNaN) ? ALL_REALS : [Math.min(...values), Math.max(...values)]);
const product = (p, q) => (p === 0 || q === 0 ? 0 : p * q);
const times = (a, b) => span([product(a[0], b[0]), product(a[0], b[1]), product(a[1], b[0]), product(a[1], b[1])]);

function powerRange([base, exponent], range) {
  if (!C.isNum(exponent)) {
    if (hasX(base)) return ALL_REALS;
    return span(rangeOf(exponent, range).map((end) => C.toNumber(base) ** end));
  }
  const n = C.toNumber(exponent);
  const [low, high] = rangeOf(base, range);
  if (low >= 0 || Q.hasEvenDenominator(exponent.value)) return span([Math.max(low, 0) ** n, high ** n]);
  if (Q.hasEvenNumerator(exponent.value)) return [0, n > 0 ? Math.max(-low, high) ** n : Infinity];
  return n > 0 ? span([realPower(low, n), realPower(high, n)]) : ALL_REALS;
}

function callRange({ name, args }, range) {
  const [low, high] = rangeOf(args[0], range);
  if (INCREASING.has(name)) return [low, high].map((end) => FUNCTIONS[name].value(end)).map(orLowest);
  if (name === 'cos' && low >= -Math.PI / 2 && high <= Math.PI / 2) return [0, 1];
  if (name === 'sin' && low >= 0 && high <= Math.PI) return [0, 1];
  return FIXED_RANGES[name] ?? ALL_REALS;
}

const orLowest = (value) => (Number.isNaN(value) ? -Infinity : value);

/** A range that holds every value of `a` while x is in `range`. */
export function rangeOf(a, range) {
  if (!hasX(a)) return span([C.toNumber(a)]);
  if (a.kind === 'sym') return range;
  if (a.kind === 'pow') return powerRange(a.args, range);
  if (a.kind === 'fn') return callRange(a, range);
  const ranges = a.args.map((arg) => rangeOf(arg, range));
  if (a.kind === 'mul') return ranges.reduce(times);
  const [low, high] = ranges.reduce((p, q) => span([p[0] + q[0], p[1] + q[1]]));
  const [c, b, lead] = (a.args.length > 2 && low < 0 && coefficients(a, 2)?.map((size) => C.toNumber(size))) || [];
  const vertex = c - (b * b) / (4 * lead);
  return [lead > 0 && vertex > 1e-9 * c ? vertex : low, high];
}

const needsNonNegative = (a) => (isRoot(a) && Q.hasEvenDenominator(a.args[1].value)) || C.isFn(a, 'ln');

function realRoots(p) {
  if (P.degree(p) === 1) return [-Q.toNumber(Q.div(p[0], p[1]))];
  return squareFreeParts(p)
    .flatMap(({ factor }) => approximateRoots(factor))
    .filter(([re, im]) => Math.abs(im) <= 1e-7 * Math.abs(re) + 1e-20)
    .map(([re]) => re);
}

/** Tries a point between each two neighbouring roots of the polynomial and of the conditions on x. */
function polynomialSign(p, conditions, [low, high]) {
  const limits = conditions
    .flatMap((condition) => (isRational(condition) && asRationalFunction(condition, X)) || [])
    .map(({ numerator, denominator }) => P.mul(numerator, denominator))
    .filter((limit) => limit.length > 1);
  const inside = [p, ...limits].flatMap(realRoots).filter((root) => root > low && root < high);
  const reach = 2 * Math.max(1, ...[low, high, ...inside].filter(Number.isFinite).map(Math.abs));
  const cuts = [Math.max(low, -reach), ...inside.sort((a, b) => a - b), Math.min(high, reach)];
  const signAt = (q, x) => Math.sign(q.reduceRight((value, c) => value * x + Q.toNumber(c), 0));
  const signs = cuts
    .slice(1)
    .flatMap((cut, i) => (cut - cuts[i] > 1e-11 * Math.abs(cut) ? [(cut + cuts[i]) / 2] : []))
    .filter((x) => limits.every((limit) => signAt(limit, x) > 0))
    .map((x) => signAt(p, x));
  return signs.every((sign) => sign === signs[0]) ? signs[0] : undefined;
}

/** x + √(x² + 1) has the sign of its root, which outweighs the rest. */
function outweighingSign(sum, context) {
  const isPlainRoot = (factor) => powerOf(factor) === 0.5 && hasX(factor);
  const root = sum.args.find((term) => C.factorsOf(term).some(isPlainRoot));
  const rest = root && C.sub(sum, root);
  if (!root || !isPolynomial(rest)) return undefined;
  const excess = expand(C.sub(square(root), square(rest)));
  return isPolynomial(excess) && signOf(excess, context) > 0 ? signOf(root, context) : undefined;
}

/** 1 or −1 if `a` never has the other sign while x is in `range` and `f` is defined. Otherwise undefined. */
export function signOf(a, { f, range }) {
  const [low, high] = rangeOf(a, range);
  if (low >= 0 || high <= 0) return low >= 0 ? 1 : -1;
  const conditions = partsWhere(f, needsNonNegative).map((part) => part.args[0]);
  if (conditions.some((condition) => C.equals(condition, a))) return 1;
  if (a.kind === 'mul') return a.args.reduce((sign, factor) => sign * signOf(factor, { f, range }), 1) || undefined;
  if (a.kind === 'pow') return C.isNum(a.args[1]) ? signOf(a.args[0], { f, range }) : undefined;
  const p = P.fromCanonical(a, X);
  if (p?.length > 1) return polynomialSign(p, conditions, range);
  return a.kind === 'add' ? outweighingSign(a, { f, range }) : undefined;
}
