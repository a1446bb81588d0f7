// Arithmetic on coefficients: canonical constants, kept multiplied out so that equal values look equal.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { splitFraction } from '../../algebra/fractions.js';

/** Thrown where a constant may be zero in disguise, such as ln 6 − ln 2 − ln 3. */
export const UNDECIDED = new Error('The sign of a constant cannot be told');

export function signOf(value) {
  const sign = C.constantSign(value);
  if (sign === undefined) throw UNDECIDED;
  return sign;
}

export const product = (...factors) => expand(C.mul(...factors));
export const square = (value) => product(value, value);
export const discriminantOf = ([c, b, a]) => C.sub(square(b), product(C.num(4), a, c));

/** Whether a minus sign can be written in front of the whole value. */
export const isNegated = (value) => C.termsOf(value).every(C.looksNegative);

/** The largest fraction that leaves whole numbers in front of every term of the values. */
export const contentOf = (values) => values.flatMap(C.termsOf).map(C.coefficientOf).reduce(Q.commonFactor, Q.ZERO);

/** The same for a polynomial, with the sign of its leading coefficient. */
export function signedContentOf(coefficients) {
  const size = contentOf(coefficients);
  return isNegated(coefficients[coefficients.length - 1]) ? Q.neg(size) : size;
}

export const isWhole = (value) => C.termsOf(value).every((term) => C.isOne(splitFraction(term)[1]));
export const hasIrrationalDenominator = (value) => C.termsOf(value).some((term) => !C.isNum(splitFraction(term)[1]));

/** What turns a denominator such as 2√3 or 1 + √2 into a fraction, if anything does. */
export function rationaliserOf(value) {
  const terms = C.termsOf(value);
  if (C.isNum(value) || terms.length > 2) return undefined;
  const partner = terms.length === 1 ? C.withoutCoefficient(value) : C.sub(terms[0], terms[1]);
  const result = product(value, partner);
  if (!C.isNum(result) || C.isZero(result)) return undefined;
  return C.looksNegative(result) && terms.length === 2 ? C.neg(partner) : partner;
}

export function quotient(top, bottom) {
  const partner = rationaliserOf(bottom);
  if (partner) return product(top, partner, C.div(C.ONE, product(bottom, partner)));
  if (bottom.kind !== 'add') return expand(C.div(top, bottom));
  const ratios = bottom.args.map((term) => C.div(C.termsOf(top)[0], term));
  return ratios.find((ratio) => C.equals(product(ratio, bottom), top)) ?? C.div(top, bottom);
}

const rootIndex = (value) =>
  Math.max(...C.factorsOf(value).map((factor) => Q.toNumber(Q.denominator(C.coefficientOf(C.exponentOf(factor))))));

/** Pairs whose sum or difference may square to `value`: √2 and 1 for 3 + 2√2, or π and 1 for π² + 2π + 1. */
function binomialHalves(value) {
  const terms = value.args;
  if (terms.length === 3) return terms.map((_, middle) => terms.filter((term, i) => i !== middle));
  const gap = terms.length === 2 && C.isNum(terms[0]) && C.sub(square(terms[0]), square(terms[1]));
  if (!gap || !C.isNum(gap) || C.looksNegative(gap) || !C.isNum(C.sqrt(gap))) return [];
  return [[C.add, C.sub].map((combine) => C.mul(C.HALF, combine(terms[0], C.sqrt(gap))))];
}

/** The square root of a positive value, if it can be written without a root sign over the whole. */
export function exactSquareRoot(value) {
  if (value.kind !== 'add') {
    const root = C.sqrt(value);
    return rootIndex(root) === 1 ? root : undefined;
  }
  const root = binomialHalves(value)
    .filter((halves) => halves.every((half) => C.constantSign(half) > 0))
    .flatMap((halves) => [C.add, C.sub].map((combine) => combine(...halves.map(C.sqrt))))
    .find((candidate) => C.equals(square(candidate), value));
  return root && (signOf(root) < 0 ? C.neg(root) : root);
}
