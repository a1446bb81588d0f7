// Collects the terms of an antiderivative that differ only by a rational function of x.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { lowestTerms } from './lowestTerms.js';
import {
  X,
  hasPart,
  hasX,
  isLogOrInverse,
  isPolynomial,
  isRational,
  isRoot,
  isSumPower,
  mapTerms,
  polynomialOf,
  powerOf,
  smallest,
} from './shapes.js';

const HIGHEST_POWER_TO_EXPAND = 8;
// A factored form has to be shorter by this many nodes to be worth another step.
const WORTHWHILE_SAVING = 6;

const isWorthOpening = (factor) => isSumPower(factor) && powerOf(factor) <= HIGHEST_POWER_TO_EXPAND;
const bodySize = (a) => C.termsOf(a).reduce((size, term) => size + (hasX(term) ? C.size(term) : 0), 0);

/** Multiplies out the brackets whose terms then join others, or that leave the sum shorter. */
export function collectTerms(value) {
  const opened = (term) => {
    const brackets = C.factorsOf(term).filter(isSumPower);
    return brackets.length && brackets.every(isWorthOpening) ? expand(term) : term;
  };
  const all = mapTerms(value, opened);
  if (C.equals(all, value)) return value;
  const oneByOne = C.termsOf(value).reduce((sum, term) => {
    const next = C.add(sum, C.neg(term), opened(term));
    return bodySize(next) < bodySize(sum) ? next : sum;
  }, value);
  return bodySize(all) < bodySize(oneByOne) ? all : oneByOne;
}

/** What is left of a term without its rational factors. All powers of one root count as the same. */
function kernelOf(term) {
  const reduced = (factor) =>
    isRoot(factor) && isRational(factor.args[0]) && factor.args[0].kind !== 'sym'
      ? C.pow(factor.args[0], C.num(Q.mod(factor.args[1].value, Q.ONE)))
      : factor;
  const isKept = (factor) => (hasX(factor) ? !isRational(factor) : !C.isNum(factor));
  return C.mul(...C.factorsOf(term).filter(isKept).map(reduced));
}

function rationalForms(sum) {
  const fraction = asRationalFunction(sum, X);
  if (!fraction || P.degree(fraction.denominator) < 1) return [];
  const { quotient, remainder } = P.divide(fraction.numerator, fraction.denominator);
  const whole = polynomialOf([Q.ZERO, ...quotient.slice(1)]);
  const proper = lowestTerms(C.sub(sum, polynomialOf(quotient)));
  return [remainder.length ? C.add(whole, proper) : whole];
}

/** (2x + 4)/4 is (x + 2)/2, and x + ½ is (2x + 1)/2. */
function withPlainBrackets(term) {
  const isLoose = (factor) =>
    C.baseOf(factor).kind === 'add' &&
    Math.abs(powerOf(factor)) === 1 &&
    !hasPart(factor, isLogOrInverse) &&
    !Q.isOne(C.baseOf(factor).args.map(C.coefficientOf).reduce(Q.commonFactor));
  return C.mul(...C.factorsOf(term).map((factor) => (isLoose(factor) ? lowestTerms(factor) : factor)));
}

const hasNoBrackets = (term) => C.factorsOf(term).every((factor) => C.baseOf(factor).kind !== 'add');

function shortestForm(terms, kernel) {
  const sum = C.add(...terms);
  if (C.isOne(kernel) && terms.every(isPolynomial)) return sum;
  if (terms.length === 1 && hasNoBrackets(sum)) return sum;
  const best = smallest([lowestTerms(sum), ...(C.isOne(kernel) ? rationalForms(sum) : [])]);
  return C.size(best) <= C.size(sum) - WORTHWHILE_SAVING ? best : C.add(...terms.map(withPlainBrackets));
}

/** Puts each group of like terms over one denominator, with its common factor in front, where that is shorter. */
export function factorGroups(value) {
  if (value.kind !== 'add' && hasNoBrackets(value)) return value;
  const groups = new Map();
  for (const term of C.termsOf(value)) {
    const kernel = kernelOf(term);
    groups.set(kernel.key, { kernel, terms: [...(groups.get(kernel.key)?.terms ?? []), term] });
  }
  return C.add(...[...groups.values()].map(({ terms, kernel }) => shortestForm(terms, kernel)));
}
