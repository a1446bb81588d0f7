// Complex numbers with a bound on their rounding error, {re, im, error}, and polynomials of them, constant first.
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import { approximateRoots } from '../algebra/factorPolynomial.js';

const SAFETY = 4;
// Near a root at 0 the error bound itself underflows.
const UNDERFLOW = 1e-290;

export const disc = (re, im = 0, error = 0) => ({ re, im, error });
export const sizeOf = ({ re, im }) => (im === 0 ? Math.abs(re) : Math.hypot(re, im));
export const mayBeZero = (a) => sizeOf(a) <= SAFETY * a.error;
export const negate = (a) => disc(-a.re, -a.im, a.error);
const ZERO = disc(0);

function plus(a, b) {
  const sum = disc(a.re + b.re, a.im + b.im);
  sum.error = a.error + b.error + Number.EPSILON * sizeOf(sum);
  return sum;
}

function times(a, b) {
  const first = sizeOf(a);
  const second = sizeOf(b);
  const error = a.error * (second + b.error) + b.error * first + 2 * Number.EPSILON * first * second;
  return disc(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re, error);
}

export const overlap = (a, b) => mayBeZero(plus(a, negate(b)));
export const valueAt = (p, z) => p.reduceRight((value, coefficient) => plus(times(value, z), coefficient), ZERO);
export const addPolynomials = (p, q) => (p.length > q.length ? p : q).map((_, i) => plus(p[i] ?? ZERO, q[i] ?? ZERO));

export function multiplyPolynomials(p, q) {
  spend((p.length * q.length) / 4);
  const product = new Array(p.length + q.length - 1).fill(ZERO);
  p.forEach((a, i) => q.forEach((b, j) => (product[i + j] = plus(product[i + j], times(a, b)))));
  return product;
}

/** A disc around `centre` that must hold a root, from the Taylor coefficients there. It widens at a repeated root. */
function enclose(p, centre) {
  const degree = p.length - 1;
  const taylor = [...p];
  for (let k = 0; k < degree; k++) {
    for (let i = degree - 1; i >= k; i--) taylor[i] = plus(taylor[i], times(taylor[i + 1], centre));
  }
  const residual = sizeOf(taylor[0]) + taylor[0].error;
  let radius = Infinity;
  for (let k = 1, binomial = degree; k <= degree; binomial = (binomial * (degree - k)) / ++k) {
    if (!mayBeZero(taylor[k])) radius = Math.min(radius, ((binomial * residual) / sizeOf(taylor[k])) ** (1 / k));
  }
  return disc(centre.re, centre.im, radius + UNDERFLOW);
}

function centresOf(p) {
  if (p.length === 2) {
    const size = sizeOf(p[1]);
    return [times(p[0], disc(-p[1].re / size / size, p[1].im / size / size))];
  }
  if (p.some(({ im }) => im !== 0)) return undefined;
  if (p.length > 3) return approximateRoots(p.map(({ re }) => Q.fromNumber(re))).map(([re, im]) => disc(re, im));
  const middle = -p[1].re / (2 * p[2].re);
  const product = p[0].re / p[2].re;
  const spread = middle * middle - product;
  if (spread <= 0) return [1, -1].map((sign) => disc(middle, sign * Math.sqrt(-spread)));
  const larger = middle + (middle < 0 ? -1 : 1) * Math.sqrt(spread);
  return [disc(larger), disc(product / larger)];
}

/** A disc for each root of a polynomial whose leading coefficient is not zero, or undefined if they cannot be found. */
export const rootsOf = (p) => (p.length < 2 ? [] : centresOf(p)?.map(({ re, im }) => enclose(p, disc(re, im))));
