// Tidies the logarithms of an antiderivative, and the arguments of its other functions.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { splitCommonFactor } from '../../algebra/fractions.js';
import { lowestTerms } from './lowestTerms.js';
import { timesTerms } from './plans.js';
import {
  hasPart,
  hasX,
  isExponential,
  isLogOrInverse,
  isRoot,
  mapTerms,
  powerOf,
  replaceParts,
  smallest,
  splitConstant,
} from './shapes.js';
import { signOf } from './signs.js';
import { hasTrig, inSinesAndCosines } from './trigForms.js';

const isNested = (a) => hasPart(a, (part) => part.kind === 'add' && part.args.some(hasDenominator));
const hasDenominator = (term) =>
  !Q.isInteger(C.coefficientOf(term)) || C.factorsOf(term).some((factor) => powerOf(factor) < 0);

/** arctan((x + ½)/(√3/2)) has the argument (2x + 1)/√3. */
export const simplifyArguments = (value, { integrand }) =>
  replaceParts(value, (part) => {
    if (!isLogOrInverse(part) || part.name === 'ln' || !hasPart(part, isSum)) return undefined;
    if (C.contains(integrand, part)) return part;
    const [argument] = part.args;
    const forms = [argument, lowestTerms(argument), expand(argument)].filter((form) => !isNested(form));
    return forms.length ? C.fn(part.name, smallest(forms)) : part;
  });

const isSum = (a) => a.kind === 'add';

/** What a logarithm is taken of, without its bars. */
const insideOf = (log) =>
  C.mul(
    ...C.factorsOf(log.args[0]).map((factor) =>
      C.isFn(C.baseOf(factor), 'abs') ? C.pow(C.baseOf(factor).args[0], C.exponentOf(factor)) : factor,
    ),
  );

/** ln|a|, without the bars if every factor of `a` keeps one sign. */
function logOfSize(a, context) {
  let needsBars = false;
  const factors = C.factorsOf(a).map((factor) => {
    const base = C.isInteger(C.exponentOf(factor)) ? C.baseOf(factor) : factor;
    const sign = signOf(base, context);
    needsBars ||= !sign && (base === factor || powerOf(factor) % 2 !== 0);
    const isTurned = sign ? sign < 0 : isSum(base) && base.args.every(C.looksNegative);
    return isTurned ? C.pow(C.neg(base), base === factor ? C.ONE : C.exponentOf(factor)) : factor;
  });
  // One pair of bars goes round the whole, though the canonical form would split them.
  return C.fn('ln', needsBars ? C.branch('fn', [C.mul(...factors)], 'abs') : C.mul(...factors));
}

/** 2x − √2 is a constant times √2x − 1. */
function withFewestSurds(sum) {
  const surds = sum.args.map((term) => C.withoutCoefficient(splitConstant(term)[0])).filter((surd) => !C.isOne(surd));
  const weight = (a) => C.size(a) + a.args.filter((term) => !Q.isOne(Q.abs(C.coefficientOf(term)))).length / 4;
  const forms = surds.map((surd) => splitCommonFactor(expand(C.div(sum, surd)))[1]).filter(isSum);
  return forms.reduce((best, form) => (weight(form) < weight(best) ? form : best), sum);
}

/** `a` as a product without constant factors or fractions within fractions. */
function plainProduct(a) {
  const [, product] = splitConstant(isNested(a) ? lowestTerms(a) : a);
  const plain = (base) => (isSum(base) ? withFewestSurds(base) : base);
  return C.mul(
    ...C.factorsOf(product).map((factor) =>
      C.isInteger(C.exponentOf(factor)) ? C.pow(plain(C.baseOf(factor)), C.exponentOf(factor)) : factor,
    ),
  );
}

/** A term as [coefficient, logarithm], if it is a constant multiple of one. */
function asLogarithm(term) {
  const [coefficient, log] = term.key.includes('ln(') ? splitConstant(term) : [];
  return log && C.isFn(log, 'ln') ? [coefficient, log] : [];
}

function plainLogarithm(inside, context) {
  const product = plainProduct(inside);
  if (!hasX(product)) return C.ZERO;
  const factors = C.factorsOf(product);
  if (factors.length > 1 && !factors.some((factor) => isRoot(factor) || isExponential(factor)))
    return logOfSize(product, context);
  const logOfFactor = (factor) =>
    C.isNum(C.exponentOf(factor))
      ? C.mul(C.exponentOf(factor), logOfSize(C.baseOf(factor), context))
      : logOfSize(factor, context);
  return C.add(...factors.map(logOfFactor));
}

/** Drops constant factors and needless bars from logarithms, and brings powers in front. */
export function simplifyLogarithms(value, { range, integrand }) {
  const context = { f: value, range };
  return mapTerms(value, (term) => {
    if (!term.key.includes('ln(')) return undefined;
    const [coefficient, log] = asLogarithm(term);
    if (log && !C.contains(integrand, log))
      return C.add(...timesTerms(coefficient, C.termsOf(plainLogarithm(insideOf(log), context))));
    const hasBars = (part) => C.isFn(part, 'ln') && C.isFn(part.args[0], 'abs');
    return replaceParts(term, (part) => (hasBars(part) ? logOfSize(insideOf(part), context) : undefined));
  });
}

/** k ln|a| − k ln|b| is k ln|a/b|. */
export function mergeLogarithms(value, { range, integrand }) {
  if (value.key.indexOf('ln(') === value.key.lastIndexOf('ln(')) return value;
  const logs = C.termsOf(value)
    .map((term) => [term, ...asLogarithm(term)])
    .filter(([, , log]) => log && insideOf(log).kind !== 'mul' && !C.contains(integrand, log));
  const isAmongOthers = logs.length > 2;
  return logs.reduce((sum, [term, coefficient, log]) => {
    const partners = logs.filter(([, size]) => C.equals(size, C.neg(coefficient)));
    const rivals = logs.filter(([, size]) => C.equals(size, coefficient));
    if (partners.length !== 1 || rivals.length !== 1 || !(C.constantSign(coefficient) > 0)) return sum;
    const [[other, , otherLog]] = partners;
    if (isAmongOthers && C.size(log) !== C.size(otherLog)) return sum;
    const quotient = C.div(insideOf(log), insideOf(otherLog));
    const forms = hasTrig(quotient) ? [quotient, plainProduct(inSinesAndCosines(quotient))] : [quotient];
    return C.add(
      sum,
      C.neg(term),
      C.neg(other),
      C.mul(coefficient, plainLogarithm(smallest(forms), { f: value, range })),
    );
  }, value);
}
