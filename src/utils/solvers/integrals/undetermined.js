// Undetermined coefficients (Ostrogradsky's method) for a rational function times K, where K is 1, a root of a
// polynomial or an exponential: ∫(N/D)K = (P/D₁)·L·K + ∫(M/D₂)K, where K′/K has the denominator L,
// D₂ has D's other factors once each, and D₁ = D/D₂.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { factorPolynomial } from '../../algebra/factorPolynomial.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { lowestTerms } from './lowestTerms.js';
import { fractionOf, monomial } from './partialFractions.js';
import { reduced, solveParts } from './plans.js';
import { X, isExponential, isPolynomial, isRational, isRoot, polynomialOf, separate } from './shapes.js';
import {
  MAX_UNKNOWNS,
  asNodes,
  compareCoefficients,
  generalPolynomial,
  nameUnknowns,
  solveIdentity,
  timesPolynomial,
} from './unknowns.js';

const HIGHEST_POWER_BY_TANGENT = 3;
const quotient = (p, q) => P.divide(p, q).quotient;
const descending = (count) => Array.from({ length: Math.max(0, count) }, (_, i) => count - 1 - i);

function inLowestTerms(a) {
  const { numerator, denominator } = asRationalFunction(a, X) ?? {};
  if (!numerator) return [];
  const shared = P.gcd(numerator, denominator);
  const bottom = quotient(denominator, shared);
  return [P.scale(quotient(numerator, shared), Q.inverse(P.content(bottom))), P.primitive(bottom)];
}

function solveForm(f, kernel, closed) {
  const [N, D] = inLowestTerms(C.add(...C.termsOf(f).map((term) => C.div(term, kernel))));
  const slopes = C.factorsOf(kernel).map((factor) => C.div(differentiate(factor, X), factor));
  const [slope, L] = inLowestTerms(C.add(...slopes));
  if (!N || !L) return undefined;
  const distinct = quotient(D, P.gcd(D, P.derivative(D)));
  const D2 = P.primitive(quotient(distinct, P.gcd(distinct, L)));
  const D1 = quotient(D, D2);
  const fromBelow = quotient(P.mul(P.mul(L, D2), P.derivative(D1)), D1);
  const highest = P.degree(N) - P.degree(D2) + 1 - P.degree(L);
  const powers = descending(closed ? P.degree(N) + 2 : Math.max(highest + 1, P.degree(D1)));
  const restPowers = descending(closed ? 0 : P.degree(D2) + Math.max(0, P.degree(L) - 1));
  if (!powers.length || powers.length + restPowers.length > MAX_UNKNOWNS) return undefined;
  const columns = [
    ...powers.map((power) => {
      const term = monomial(Q.ONE, power);
      return P.sub(P.mul(P.add(P.derivative(P.mul(term, L)), P.mul(term, slope)), D2), P.mul(term, fromBelow));
    }),
    ...restPowers.map((power) => P.mul(monomial(Q.ONE, power), D1)),
  ];
  const values = solveIdentity(columns, N);
  const start = values?.findIndex((value) => !Q.isZero(value));
  if (!values || start >= powers.length) return undefined;
  const unused = closed ? start : 0;
  return {
    target: N,
    columns: columns.slice(unused),
    values: values.slice(unused),
    count: powers.length - unused,
    outside: lowestTerms(C.div(C.mul(polynomialOf(L), kernel), polynomialOf(D1))),
    inside: C.div(kernel, polynomialOf(D2)),
  };
}

function byForm(goal, kernel, closed) {
  const form = solveForm(goal.f, kernel, closed);
  if (!form) return undefined;
  const { target, columns, values, count, outside, inside } = form;
  const parts = solveParts(goal, timesPolynomial(values.slice(count), inside));
  function explain(sheet, line) {
    const unknowns = nameUnknowns(sheet, values.map(C.num));
    const general = (letters, factor) => {
      const [below, above] = separate(factor, (part) => C.looksNegative(C.exponentOf(part)));
      const top = W.mul(generalPolynomial(sheet, letters), ...(C.isOne(above) ? [] : [W.mul(sheet.show(above))]));
      return C.isOne(below) ? top : W.div(top, sheet.show(C.div(C.ONE, below)));
    };
    const [first, rest] = [unknowns.letters.slice(0, count), unknowns.letters.slice(count)];
    const guess = [general(first, outside), ...(rest.length ? [W.integral(general(rest, inside), sheet.letter)] : [])];
    sheet.note('integral.unknowns.form', {}, W.eq(sheet.integral(goal.f), W.add(...guess)), unknowns.options);
    const terms = columns.flatMap((column, j) => {
      const size = polynomialOf(column);
      if (C.isZero(size)) return [];
      return [C.isOne(size) ? unknowns.letters[j] : W.mul(unknowns.letters[j], sheet.show(size))];
    });
    const identity = W.eq(sheet.show(polynomialOf(target)), W.add(...terms));
    sheet.note('integral.unknowns.differentiate', {}, identity, unknowns.options);
    compareCoefficients(sheet, unknowns, columns.map(asNodes), asNodes(target));
    sheet.move('integral.fraction.putIn', {}, line);
  }
  const known = timesPolynomial(values.slice(0, count), outside);
  return parts && reduced(goal, { known, parts, method: 'undetermined', explain });
}

/** Denominators whose repeated factors would make partial fractions very long. */
export function repeatedDenominator(goal) {
  const { numerator, denominator } = fractionOf(goal.f) ?? {};
  if (!numerator || P.degree(numerator) >= P.degree(denominator) || P.degree(denominator) < 4) return undefined;
  const { factors } = factorPolynomial(denominator);
  const isAwkward = ({ factor, power }) => {
    if (power === 1 || P.degree(factor) === 1) return false;
    const [c, b, a] = factor.map(Q.toNumber);
    return P.degree(factor) > 2 || b * b > 4 * a * c || power > HIGHEST_POWER_BY_TANGENT;
  };
  return factors.some(isAwkward) ? byForm(goal, C.ONE, false) : undefined;
}

/** A rational function times roots of polynomials. */
export function rootTimesRational(goal) {
  const roots = C.factorsOf(goal.f).filter((factor) => !isRational(factor));
  if (!roots.length || !roots.every((root) => isRoot(root) && isPolynomial(root.args[0]))) return undefined;
  const lowered = roots.map(({ args: [base, { value }] }) => C.pow(base, C.num(Q.sub(Q.mod(value, Q.ONE), Q.ONE))));
  return byForm(goal, C.mul(...lowered), false);
}

/** A rational function times an exponential, in one term or several. */
export function exponentialTimesRational(goal) {
  const [kernel] = separate(C.termsOf(goal.f)[0], (factor) => isExponential(factor) || isRoot(factor));
  return C.factorsOf(kernel).some(isExponential) ? byForm(goal, kernel, true) : undefined;
}
