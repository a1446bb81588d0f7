// Rational functions: one fraction in lowest terms, long division, then partial fractions.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { factorPolynomial } from '../../algebra/factorPolynomial.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { splitInto } from './linearity.js';
import { lowestTerms } from './lowestTerms.js';
import { rewrittenBy } from './plans.js';
import { X, hasPart, inverse, isPolynomial, isRational, polynomialOf, powerOf, separate } from './shapes.js';
import {
  MAX_UNKNOWNS,
  asNodes,
  compareCoefficients,
  generalPolynomial,
  nameUnknowns,
  solveIdentity,
  timesPolynomial,
} from './unknowns.js';
import { scaled, sideSteps, termsInOrder } from './worksheet.js';

const MAX_QUOTIENT_DEGREE = 40;

export const monomial = (coefficient, power) => [...new Array(power).fill(Q.ZERO), coefficient];

/** A rational function as {numerator, denominator, top, bottom}: polynomials, and the same as they are written. */
export function fractionOf(f) {
  if (!isRational(f) || isPolynomial(f)) return undefined;
  const [below, top] = separate(f, (factor) => powerOf(factor) < 0);
  const bottom = C.div(C.ONE, below);
  const [numerator, denominator] = [top, bottom].map((side) => P.fromCanonical(side, X));
  return numerator && denominator?.length > 1 ? { numerator, denominator, top, bottom } : undefined;
}

/** Clears fractions within the fraction, and cancels. */
export function singleFraction(goal) {
  const { f } = goal;
  if (!isRational(f) || isPolynomial(f)) return undefined;
  const fraction = fractionOf(f);
  if (fraction && P.degree(P.gcd(fraction.numerator, fraction.denominator)) <= 0) return undefined;
  const isNested = hasPart(f, (part) => part.kind === 'add' && !isPolynomial(part));
  if (!fraction && !(isNested && asRationalFunction(f, X))) return undefined;
  return rewrittenBy(goal, lowestTerms(f), 'rewrite', 'integral.fraction.single');
}

function writeDivision(sheet, { numerator, denominator }, quotient) {
  const show = (p) => sheet.show(polynomialOf(p));
  let left = numerator;
  for (let power = P.degree(quotient); power >= 0; power--) {
    if (Q.isZero(quotient[power])) continue;
    const term = monomial(quotient[power], power);
    const next = P.sub(left, P.mul(term, denominator));
    const [lead, divisor] = [left, denominator].map((p) => show(monomial(P.leading(p), P.degree(p))));
    const subtraction = W.eq(W.sub(show(left), W.group(show(P.mul(term, denominator)))), show(next));
    sheet.note('integral.fraction.divideStep', { lead, divisor, term: show(term) }, subtraction);
    left = next;
  }
}

export function longDivision(goal) {
  const fraction = fractionOf(goal.f);
  const excess = fraction ? P.degree(fraction.numerator) - P.degree(fraction.denominator) : -1;
  if (excess < 0 || excess > MAX_QUOTIENT_DEGREE) return undefined;
  const division = P.divide(fraction.numerator, fraction.denominator);
  const [quotient, remainder] = [division.quotient, division.remainder].map(polynomialOf);
  const proper = timesPolynomial([...division.remainder].reverse(), inverse(fraction.bottom));
  const terms = [...termsInOrder(quotient), ...proper];
  return splitInto(goal, terms, 'division', (sheet) =>
    sheet.rewrite('integral.fraction.divide', { quotient, remainder }, W.add(...terms.map(sheet.show)), {
      substeps: sideSteps(sheet, (side) => writeDivision(side, fraction, division.quotient)),
    }),
  );
}

/** One for each power of each factor: {factor, power, below, cofactor, places}, where `places` index its unknowns. */
function slotsOf(factors) {
  let count = 0;
  return factors.flatMap(({ factor, power: highest }) =>
    Array.from({ length: highest }, (_, i) => {
      const others = factors.map((other) => [other.factor, other.power - (other.factor === factor ? i + 1 : 0)]);
      return {
        factor,
        isHighest: i + 1 === highest,
        below: C.pow(polynomialOf(factor), C.num(i + 1)),
        cofactor: others.map(([p, power]) => P.pow(p, power)).reduce(P.mul),
        places: factor.slice(1).map(() => count++),
      };
    }),
  );
}

function writeCoefficients(sheet, { slots, product, target, columns, values }) {
  const unknowns = nameUnknowns(sheet, values.map(C.num));
  const { letters, options, valueOf } = unknowns;
  const tops = slots.map(({ places }) =>
    generalPolynomial(
      sheet,
      places.map((j) => letters[j]),
    ),
  );
  const top = sheet.show(polynomialOf(target));
  const form = W.add(...slots.map(({ below }, i) => W.div(tops[i], sheet.show(below))));
  const isSimple = slots.every(({ factor, isHighest }) => P.degree(factor) === 1 && isHighest);
  const rule = isSimple ? 'integral.fraction.form' : 'integral.fraction.fullForm';
  sheet.note(rule, {}, W.eq(W.div(top, sheet.show(product)), form), options);

  const cleared = slots.map(({ below }, i) => {
    const cofactor = sheet.show(C.div(product, below));
    return C.equals(product, below)
      ? tops[i]
      : W.mul(tops[i], ...(cofactor.type === 'mul' ? cofactor.args : [cofactor]));
  });
  sheet.note('integral.fraction.clear', { product }, W.eq(top, W.add(...cleared)), options);

  const known = [];
  for (const { factor, isHighest, cofactor, places } of slots) {
    if (!isHighest || P.degree(factor) > 1) continue;
    const root = Q.neg(Q.div(factor[0], factor[1]));
    const size = C.num(P.valueAt(cofactor, root));
    const equation = W.eq(W.num(P.valueAt(target, root)), scaled(size, letters[places[0]]));
    const math = C.isOne(size) ? valueOf(places[0]) : W.list(equation, valueOf(places[0]));
    const put = W.eq(sheet.symbol, W.num(root));
    sheet.note('integral.fraction.root', { put, letter: letters[places[0]] }, math, options);
    known.push(places[0]);
  }
  if (known.length < values.length) compareCoefficients(sheet, unknowns, columns.map(asNodes), asNodes(target), known);
}

/** The partial fractions of a proper fraction as `terms`, with the working that finds them. */
export function decompose(numerator, denominator) {
  if (P.degree(denominator) > MAX_UNKNOWNS) return undefined;
  const { content, factors } = factorPolynomial(denominator);
  const product = C.mul(...factors.map(({ factor, power }) => C.pow(polynomialOf(factor), C.num(power))));
  const target = P.scale(numerator, Q.inverse(content));
  const slots = slotsOf(factors);
  const columns = slots.flatMap(({ cofactor, places }) =>
    places.map((_, i) => P.mul(cofactor, monomial(Q.ONE, places.length - 1 - i))),
  );
  const values = solveIdentity(columns, target);
  const terms = slots.flatMap(({ places, below }) =>
    timesPolynomial(
      places.map((j) => values[j]),
      inverse(below),
    ),
  );
  return { slots, product, factored: C.mul(C.num(content), product), target, columns, values, terms };
}

export function partialFractions(goal) {
  const { numerator, denominator, top, bottom } = fractionOf(goal.f) ?? {};
  const working = numerator && P.degree(numerator) < P.degree(denominator) && decompose(numerator, denominator);
  if (!working) return undefined;
  const { terms, factored } = working;
  const isFactored = C.equals(factored, bottom);
  const writeFactored = (sheet) => {
    if (!isFactored) sheet.rewrite('integral.fraction.factor', {}, W.div(sheet.show(top), sheet.show(factored)));
  };
  if (terms.length === 1) return isFactored ? undefined : splitInto(goal, terms, 'rewrite', writeFactored);
  return splitInto(goal, terms, 'partialFractions', (sheet) => {
    writeFactored(sheet);
    writeCoefficients(sheet, working);
    sheet.rewrite('integral.fraction.putIn', {}, W.add(...terms.map(sheet.show)));
  });
}
