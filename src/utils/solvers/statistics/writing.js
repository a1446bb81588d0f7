// How statistics writes its numbers: exactly where that is short, in the notation of the data, and rounded otherwise.
import * as Q from '../../number/rational.js';
import { terminatingDecimal } from '../../number/rounding.js';
import { exactRoot } from '../../number/integers.js';
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { toWritten } from '../../algebra/toWritten.js';

const SHORT_DECIMAL = 16;
const SHORT_DENOMINATOR = 2000;
const SHORT_RADICAND = 10000;
const LARGEST_DOUBLE_LOG = 690;

export const isRounded = (tree) => tree.type === 'rounded' || (tree.type === 'neg' && isRounded(tree.args[0]));

/** `notation` is a column's. Fractions are kept up to the denominator `largest`. */
export function writeNumber(value, notation, largest = SHORT_DENOMINATOR) {
  if (Q.sign(value) < 0) return W.neg(writeNumber(Q.neg(value), notation, largest));
  if (Q.isSmall(value) && Q.isInteger(value)) return W.num(value);
  if (notation === 'approximate') return W.rounded(Q.toNumber(value));
  const isShortFraction = Q.isSmall(value) && value.d <= largest;
  if (notation === 'fraction' && isShortFraction) return W.num(value);
  const text = terminatingDecimal(value);
  if (text?.length <= SHORT_DECIMAL) return W.literal(value, text);
  return notation === 'whole' && isShortFraction ? W.num(value) : W.rounded(value);
}

/** A written number, followed by its decimal if it is a fraction. */
export function withDecimal(tree, value) {
  const size = tree.type === 'neg' ? tree.args[0] : tree;
  return size.type === 'div' ? [tree, W.rounded(value)] : [tree];
}

/** The forms of √value, from the exact one to the decimal. */
export function squareRootForms(value, notation) {
  const [n, d] = [value.n, value.d].map((whole) => exactRoot(whole, 2));
  if (n !== undefined && d !== undefined) return withDecimal(writeNumber(Q.of(n, d), notation), Q.of(n, d));
  const radicand = writeNumber(value, notation);
  const isShortWhole = Q.isInteger(value) && value.n <= SHORT_RADICAND;
  const root = isShortWhole ? toWritten(C.sqrt(C.num(value))) : W.sqrt(radicand);
  return [...(isRounded(radicand) ? [] : [root]), W.rounded(Math.sqrt(Q.toNumber(value)))];
}

/** e^log, which may lie far outside a double's range. */
export function fromLogarithm(log) {
  if (Math.abs(log) < LARGEST_DOUBLE_LOG) return W.rounded(Math.exp(log));
  const scale = Math.floor(log / Math.LN10);
  return W.rounded(Math.exp(log - scale * Math.LN10), { scale });
}

const withoutRepeats = (sides) => sides.filter((side, i) => i === 0 || !sameTree(side, sides[i - 1]));

/** Notes `names = sides`, testing it unless a single side is left once repeats are dropped. */
export function noteChain(work, rule, params, names, sides, options) {
  const distinct = withoutRepeats(sides);
  work.note(rule, params, W.eq(...names, ...distinct), {
    claim: distinct.length > 1 ? 'statement' : 'definition',
    ...options,
  });
}

/** a = b = c, without a side that repeats the one before it. */
export const chain = (...sides) => W.eq(...withoutRepeats(sides));

/** `item(i)` for each of `count` places or, past `most`, for the first and last few with `gap` between. */
export function abridged(count, most, item, gap = W.ELLIPSIS) {
  const run = (from, length) => Array.from({ length }, (_, i) => item(from + i));
  return count <= most ? run(0, count) : [...run(0, 4), gap, ...run(count - 2, 2)];
}

/** Data such as √2 enter as decimals, whose last digits can leave a trace where the true value is 0. */
export const withoutNoise = (value, size, notation) =>
  notation === 'approximate' && Math.abs(Q.toNumber(value)) < 1e-14 * size ? Q.ZERO : value;
