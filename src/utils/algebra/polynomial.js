// Polynomials in one unknown: arrays of exact fractions, constant term first, with no leading zeros. Zero is [].
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import * as C from './canonical.js';
import { expand } from './expand.js';

const MAX_DEGREE = 200;

function trim(p) {
  while (p.length && Q.isZero(p[p.length - 1])) p.pop();
  return p;
}

function zeros(count) {
  const p = [];
  while (p.length < count) p.push(Q.ZERO);
  return p;
}

export const degree = (p) => p.length - 1;
export const leading = (p) => p[p.length - 1];
export const scale = (p, factor) => trim(p.map((coefficient) => Q.mul(coefficient, factor)));
export const monic = (p) => (p.length ? scale(p, Q.inverse(leading(p))) : p);
export const derivative = (p) => p.slice(1).map((coefficient, i) => Q.mul(coefficient, Q.of(i + 1)));
export const valueAt = (p, x) => p.reduceRight((value, coefficient) => Q.add(Q.mul(value, x), coefficient), Q.ZERO);

export function add(p, q) {
  spend(p.length + q.length);
  return trim((p.length > q.length ? p : q).map((_, i) => Q.add(p[i] ?? Q.ZERO, q[i] ?? Q.ZERO)));
}

export const sub = (p, q) => add(p, scale(q, Q.MINUS_ONE));

export function mul(p, q) {
  if (!p.length || !q.length) return [];
  spend(p.length * q.length);
  const product = zeros(p.length + q.length - 1);
  for (let i = 0; i < p.length; i++) {
    for (let j = 0; j < q.length; j++) product[i + j] = Q.add(product[i + j], Q.mul(p[i], q[j]));
  }
  return product;
}

export function pow(p, exponent) {
  let result = [Q.ONE];
  for (let i = 0; i < exponent; i++) result = mul(result, p);
  return result;
}

/** Long division: {quotient, remainder}. */
export function divide(p, divisor) {
  const remainder = p.slice();
  const quotient = zeros(p.length - degree(divisor));
  for (let i = quotient.length - 1; i >= 0; i--) {
    spend(divisor.length);
    quotient[i] = Q.div(remainder[i + degree(divisor)], leading(divisor));
    for (let j = 0; j < divisor.length; j++) remainder[i + j] = Q.sub(remainder[i + j], Q.mul(quotient[i], divisor[j]));
  }
  return { quotient, remainder: trim(remainder) };
}

/** The monic greatest common divisor. */
export const gcd = (p, q) => (q.length ? gcd(q, monic(divide(p, q).remainder)) : monic(p));

/** The fraction to take out so that the coefficients are whole, coprime and lead with a positive one. */
export function content(p) {
  const size = p.reduce(Q.commonFactor, Q.ZERO);
  return Q.sign(leading(p)) < 0 ? Q.neg(size) : size;
}

export const primitive = (p) => scale(p, Q.inverse(content(p)));

/** The canonical coefficients of `a` in the symbol `x`, which may be irrational, or undefined if it is no polynomial. */
export function coefficientsOf(a, x) {
  const coefficients = [];
  for (const term of C.termsOf(expand(a))) {
    const [coefficient, power] = C.splitConstant(term, x);
    const exponent = C.isOne(power)
      ? 0
      : C.equals(C.baseOf(power), x) && C.isInteger(C.exponentOf(power))
        ? C.toNumber(C.exponentOf(power))
        : -1;
    if (exponent < 0 || exponent > MAX_DEGREE) return undefined;
    while (coefficients.length <= exponent) coefficients.push(C.ZERO);
    coefficients[exponent] = C.add(coefficients[exponent], coefficient);
  }
  while (coefficients.length && C.isZero(leading(coefficients))) coefficients.pop();
  return coefficients;
}

/** `a` as a polynomial in `x` with rational coefficients, or undefined. */
export function fromCanonical(a, x) {
  if (C.isNum(a)) return trim([a.value]);
  if (C.equals(a, x)) return [Q.ZERO, Q.ONE];
  if (a.kind === 'pow') {
    const exponent = C.isInteger(a.args[1]) ? C.toNumber(a.args[1]) : -1;
    const base = exponent > 0 ? fromCanonical(a.args[0], x) : undefined;
    return base && degree(base) * exponent <= MAX_DEGREE ? pow(base, exponent) : undefined;
  }
  if (a.kind !== 'add' && a.kind !== 'mul') return undefined;
  const parts = a.args.map((arg) => fromCanonical(arg, x));
  return parts.every(Boolean) ? parts.reduce((p, q) => (a.kind === 'add' ? add(p, q) : mul(p, q))) : undefined;
}

/** `x` may be any canonical node. */
export const toCanonical = (p, x) =>
  C.add(
    ...p.map((coefficient, i) =>
      i === 0 || Q.isZero(coefficient) ? C.num(coefficient) : C.mul(C.num(coefficient), C.pow(x, C.num(i))),
    ),
  );
