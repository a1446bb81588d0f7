// Transforms of quotients and common factors in the canonical tree.
import * as Q from '../number/rational.js';
import * as C from './canonical.js';
import { factorPolynomial } from './factorPolynomial.js';
import * as P from './polynomial.js';

/** A term as [numerator, denominator], as it stands. */
export function splitFraction(a) {
  const coefficient = C.coefficientOf(a);
  const factors = C.factorsOf(a).filter((factor) => !C.isNum(factor));
  const isBelow = (factor) => C.looksNegative(C.exponentOf(factor));
  return [
    C.mul(C.num(Q.numerator(coefficient)), ...factors.filter((factor) => !isBelow(factor))),
    C.mul(C.num(Q.denominator(coefficient)), ...factors.filter(isBelow).map((factor) => C.pow(factor, C.MINUS_ONE))),
  ];
}

/** Each base in the terms, with its lowest rational power in any of them. e^(2x) counts as (eˣ)². */
function lowestPowers(terms) {
  const lowest = new Map();
  terms.forEach((term) =>
    C.factorsOf(term).forEach((factor) => {
      if (C.isNum(factor)) return;
      const base = C.pow(C.baseOf(factor), C.withoutCoefficient(C.exponentOf(factor)));
      const exponent = C.coefficientOf(C.exponentOf(factor));
      const known = lowest.get(base.key);
      if (!known) lowest.set(base.key, { base, exponent, terms: 1 });
      else {
        known.terms++;
        if (Q.compare(exponent, known.exponent) < 0) known.exponent = exponent;
      }
    }),
  );
  const powers = [];
  // A term without the base has it to the power 0.
  lowest.forEach(({ base, exponent, terms: count }) => {
    if (count === terms.length || Q.sign(exponent) < 0) powers.push(C.pow(base, C.num(exponent)));
  });
  return powers;
}

const withCoefficientOf = (shared, term) => Q.commonFactor(shared, C.coefficientOf(term));
/** The largest fraction of which every term's coefficient is a whole multiple. */
export const sharedNumber = (sum) => C.termsOf(sum).reduce(withCoefficientOf, Q.ZERO);

/** What the terms of a sum share: their common number, and each base to its lowest power in any of them. */
export function commonFactorOf(sum) {
  const terms = C.termsOf(sum);
  const size = sharedNumber(sum);
  if (Q.isZero(size)) return C.ONE;
  return C.mul(C.num(terms.every(C.looksNegative) ? Q.neg(size) : size), ...lowestPowers(terms));
}

/** A sum as [common, rest], where `rest` has no denominators. */
export function splitCommonFactor(sum) {
  const common = commonFactorOf(sum);
  if (C.isOne(common)) return [common, sum];
  const inverse = C.pow(common, C.MINUS_ONE);
  return [common, C.add(...C.termsOf(sum).map((term) => C.mul(term, inverse)))];
}

/** One fraction over the lowest common denominator, common factors taken out, nothing expanded. Functions and roots keep their insides. */
export function together(a) {
  if (a.kind === 'add') return C.mul(...splitCommonFactor(C.mapArgs(a, together)));
  if (a.kind === 'mul') return C.mapArgs(a, together);
  return a.kind === 'pow' && C.isInteger(a.args[1]) ? C.pow(together(a.args[0]), a.args[1]) : a;
}

/** `a` as {numerator, denominator}, polynomials in `x` with nothing cancelled, or undefined if it is no such quotient. */
export function asRationalFunction(a, x) {
  const [numerator, denominator] = splitFraction(together(a)).map((part) => P.fromCanonical(part, x));
  return numerator && denominator?.length ? { numerator, denominator } : undefined;
}

/** Factors every polynomial in `x` that is a factor of `a` or a whole power's base, which also cancels what they share. */
export function factor(a, x) {
  if (a.kind === 'mul') return C.mapArgs(a, (part) => factor(part, x));
  if (a.kind === 'pow' && C.isInteger(a.args[1])) return C.pow(factor(a.args[0], x), a.args[1]);
  const polynomial = a.kind === 'add' ? P.fromCanonical(a, x) : undefined;
  if (!polynomial) return a;
  if (polynomial.length === 0) return C.ZERO;
  const { content, factors } = factorPolynomial(polynomial);
  return C.mul(C.num(content), ...factors.map((part) => C.pow(P.toCanonical(part.factor, x), C.num(part.power))));
}
