// Tidies the logarithms of an antiderivative, and the arguments of its other functions.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { lowestTerms } from './lowestTerms.js';
import { X, hasX, isExponential, isRoot, replaceParts, smallest } from './shapes.js';
import { signOf } from './signs.js';

const shortest = (a) => (a.kind === 'sym' ? a : smallest([a, expand(a), lowestTerms(a)]));

/** arctan((x + ½)/(√3/2)) has the argument (2x + 1)/√3. */
export const simplifyArguments = (value) =>
  replaceParts(value, (part) => {
    if (part.kind !== 'fn' || !part.name.startsWith('a') || part.name === 'abs') return undefined;
    const [argument] = part.args;
    const hasFraction = /\d\/\d/.test(C.splitConstant(argument, X)[1].key);
    return C.fn(part.name, hasFraction ? lowestTerms(argument) : shortest(argument));
  });

const withoutBars = (a) => replaceParts(a, (part) => (C.isFn(part, 'abs') ? part.args[0] : undefined));
const insideOf = (log) =>
  C.mul(
    ...C.factorsOf(log.args[0]).map((factor) => (C.isFn(C.baseOf(factor), 'abs') ? withOuterBarsOff(factor) : factor)),
  );
const withOuterBarsOff = (factor) => C.pow(C.baseOf(factor).args[0], C.exponentOf(factor));

/** ln|a|, without the bars where `a` keeps one sign. */
function logOfSize(a, context) {
  const sign = signOf(a, context);
  if (sign) return C.fn('ln', sign > 0 ? a : C.neg(a));
  const isTurned = a.kind === 'add' && a.args.every(C.looksNegative);
  return C.fn('ln', C.abs(isTurned ? C.neg(a) : a));
}

/** A term as [coefficient, logarithm], if it is a constant multiple of one. */
function asLogarithm(term) {
  const [coefficient, log] = term.key.includes('ln(') ? C.splitConstant(term, X) : [];
  return log && C.isFn(log, 'ln') ? [coefficient, log] : [];
}

function plainerLogarithm(log, range) {
  const inside = insideOf(log);
  const context = { f: log, range };
  const isCompound =
    inside.kind === 'add' && inside.args.some((term) => term.key.includes('/') || term.key.includes(',-'));
  const [, product] = C.splitConstant(isCompound ? lowestTerms(inside) : inside, X);
  if (!hasX(product)) return C.ZERO;
  const factors = C.factorsOf(product);
  if (factors.length > 1 && !factors.some((factor) => isRoot(factor) || isExponential(factor)))
    return logOfSize(smallest([inside, product]), context);
  const isShorter = factors.length === 1 || C.size(product) <= C.size(inside);
  if (!isShorter) return logOfSize(inside, context);
  return C.add(
    ...factors.map((factor) =>
      C.isNum(C.exponentOf(factor))
        ? C.mul(C.exponentOf(factor), logOfSize(C.baseOf(factor), context))
        : logOfSize(factor, context),
    ),
  );
}

/** Drops constant factors and needless bars from logarithms, and brings powers in front. */
export function simplifyLogarithms(value, range, integrand) {
  const terms = C.termsOf(value).map((term) => {
    const [coefficient, log] = asLogarithm(term);
    if (!log || (integrand && C.contains(integrand, log))) return term;
    return C.add(...C.termsOf(plainerLogarithm(log, range)).map((part) => C.mul(coefficient, part)));
  });
  return C.add(...terms);
}

/** k ln|a| − k ln|b| is k ln|a/b|. */
export function mergeLogarithms(value) {
  const logs = C.termsOf(value)
    .map((term) => [term, ...asLogarithm(term)])
    .filter(([, coefficient]) => coefficient);
  if (logs.length < 2) return value;
  for (const [term, coefficient, log] of logs) {
    const [other, , otherLog] = logs.find(([, size]) => C.equals(size, C.neg(coefficient))) ?? [];
    if (!other || Q.sign(C.coefficientOf(coefficient)) < 0 || (logs.length > 2 && C.isNum(coefficient))) continue;
    const quotient = C.div(insideOf(log), insideOf(otherLog));
    const hasBars = [log, otherLog].some(({ args }) => withoutBars(args[0]) !== args[0]);
    const merged = C.mul(coefficient, C.fn('ln', hasBars ? C.branch('fn', [quotient], 'abs') : quotient));
    return C.add(value, C.neg(term), C.neg(other), merged);
  }
  return value;
}
