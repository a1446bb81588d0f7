// A column of data, held exactly as whole numbers over one denominator, so that sums need no fraction arithmetic.
// `wholes` are all safe doubles or all BigInts.
import { spend } from '../number/budget.js';
import { bitLength, compact, lcm, toDouble } from '../number/integers.js';
import * as Q from '../number/rational.js';

const MAX_DENOMINATOR_BITS = 1200;

/** From fractions {n, d}, which need not be in lowest terms. Undefined if their common denominator is too large. */
export function columnOf(fractions) {
  const factors = new Map();
  for (let i = 0; i < fractions.length; i++) factors.set(fractions[i].d, 1);
  let common = 1n;
  for (const d of factors.keys()) {
    spend();
    common = lcm(common, BigInt(d));
    if (bitLength(common) > MAX_DENOMINATOR_BITS) return undefined;
  }
  for (const d of factors.keys()) factors.set(d, compact(common / BigInt(d)));

  const denominator = compact(common);
  const small = fractions.map(({ n, d }) => (typeof n === 'number' ? n * toDouble(factors.get(d)) : NaN));
  if (small.every(Number.isSafeInteger)) return { wholes: small, denominator };
  for (const [d, factor] of factors) factors.set(d, BigInt(factor));
  return { wholes: fractions.map(({ n, d }) => BigInt(n) * factors.get(d)), denominator };
}

const isSmall = ({ wholes }) => typeof wholes[0] === 'number';

export const valueAt = ({ wholes, denominator }, index) => Q.of(wholes[index], denominator);

export function toDoubles(column) {
  const denominator = toDouble(column.denominator);
  if (denominator < 1e200) return column.wholes.map((whole) => toDouble(whole) / denominator);
  return column.wholes.map((_, i) => Q.toNumber(valueAt(column, i)));
}

export function sorted(column) {
  spend(column.wholes.length);
  const { wholes } = column;
  if (isSmall(column)) return { ...column, wholes: Array.from(new Float64Array(wholes).sort()) };
  return { ...column, wholes: [...wholes].sort((a, b) => (a < b ? -1 : a > b ? 1 : 0)) };
}

/** Σab over two lists of whole numbers, in doubles until a product or the running total would lose a digit. */
function sumOfProducts(as, bs) {
  spend(as.length);
  const areSmall = typeof as[0] === 'number' && typeof bs[0] === 'number';
  let total = 0n;
  let running = 0;
  for (let i = 0; i < as.length; i++) {
    const product = areSmall ? as[i] * bs[i] : Infinity;
    if (product > 4e15 || product < -4e15) total += BigInt(as[i]) * BigInt(bs[i]);
    else running += product;
    if (running > 4e15 || running < -4e15) {
      total += BigInt(running);
      running = 0;
    }
  }
  return total + BigInt(running);
}

export const sumOf = ({ wholes, denominator }) =>
  Q.of(sumOfProducts(wholes, new Array(wholes.length).fill(1)), denominator);

/** Σ(x − x̄)(y − ȳ), given each column's sum. Exact, so the one-pass formula loses nothing. */
export function sumOfDeviationProducts(x, sumX, y, sumY) {
  const products = Q.of(sumOfProducts(x.wholes, y.wholes), BigInt(x.denominator) * BigInt(y.denominator));
  return Q.sub(products, Q.div(Q.mul(sumX, sumY), Q.of(x.wholes.length)));
}

/** The runs of equal values in a sorted column that are longer than one, as {index, count}. */
export function repeats({ wholes }) {
  const runs = [];
  for (let index = 0, end = 1; index < wholes.length; index = end++) {
    while (wholes[end] === wholes[index]) end++;
    if (end - index > 1) runs.push({ index, count: end - index });
  }
  return runs;
}
