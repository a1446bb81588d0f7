// Values to show beside a limit, where cancellation can leave a double with nothing but noise.
import * as Q from '../number/rational.js';
import { measure } from '../expr/measure.js';
import * as W from '../expr/written.js';

const DECIMALS = 5;
const MOST_DIGITS = 9;
const SCIENTIFIC_FROM = 1e15;

const decimalsFor = (size) =>
  size >= SCIENTIFIC_FROM ? 3 : Math.min(DECIMALS, Math.max(0, MOST_DIGITS - 1 - Math.floor(Math.log10(size))));

/** Like W.exactDecimal for a fraction with a short decimal, but without big integers. */
function shortDecimal(value) {
  const text = String(Math.abs(Q.toNumber(value)));
  if (!Q.isSmall(value) || 1e8 % value.d !== 0 || text.length > 14 || text.includes('e')) return undefined;
  const size = Q.isInteger(value) ? W.num(Q.abs(value)) : W.literal(Q.abs(value), text);
  return Q.sign(value) < 0 ? W.neg(size) : size;
}

/** The written x at the decimal distance `size` from a point {tree, exact}, or that far out towards an infinite one. */
export function inputBeside({ tree, exact }, direction, size) {
  const offset = Q.mul(size, Q.of(exact ? direction : -direction));
  if (!exact) return shortDecimal(offset);
  return (exact.kind === 'num' && shortDecimal(Q.add(exact.value, offset))) || W.add(tree, shortDecimal(offset));
}

/** The value at the written `input`: NaN where there is none, and undefined where a digit shown could be wrong. */
export function trustedValue(tree, variable, input) {
  const { value, error, doubtful } = measure(tree, undefined, NaN, { [variable]: input });
  const size = Math.abs(value);
  if (doubtful) return undefined;
  if (size <= error && error < 1e-14) return 0;
  const lastDigit =
    10 ** -decimalsFor(size) * (size < 0.01 || size >= SCIENTIFIC_FROM ? 10 ** Math.floor(Math.log10(size)) : 1);
  return Number.isNaN(value) || error <= lastDigit ? value : undefined;
}

export const writeTrusted = (value) => W.rounded(value, { decimals: decimalsFor(Math.abs(value)) });
