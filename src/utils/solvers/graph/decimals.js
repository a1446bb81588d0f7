// Points and lines written in decimals. A quantity is {approx, exact?}.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { decimalOf } from '../../steps/result.js';

/** A whole number is written as one, so that it follows = rather than ≈. */
export const coordinate = (value) => W.rounded(Number.isSafeInteger(value) ? Q.of(value) : value);

export const decimal = ({ exact, approx }) => (exact ? decimalOf(exact) : W.rounded(approx));

export const heightLetter = (variable) => W.sym(variable === 'y' ? 'z' : 'y');

/** Where the line through (x, y) meets the y-axis, without what is left over from rounding. */
export function intercepted(x, y, slope) {
  const height = y - slope * x;
  return Math.abs(height) < 1e-13 * Math.abs(y) ? 0 : height;
}

/** mx + c, without a zero term or a coefficient of 1. */
export function decimalLine(slope, intercept, variable) {
  const x = W.sym(variable);
  const signed = ({ exact, approx }, write) =>
    approx < 0 ? W.neg(write({ exact: exact && C.neg(exact), approx: -approx })) : write({ exact, approx });
  const terms = [
    slope.approx !== 0 && signed(slope, (size) => (size.approx === 1 ? x : W.mul(decimal(size), x))),
    intercept.approx !== 0 && signed(intercept, decimal),
  ].filter(Boolean);
  return terms.length ? W.add(...terms) : W.num(0);
}
