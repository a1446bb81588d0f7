// The laws of logarithms and of powers, where they make an integrand plainer.
import { factorize } from '../../number/integers.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { rewrittenBy } from './plans.js';
import { hasPart, hasX, isExponential, partsWhere, replaceParts } from './shapes.js';
import { signOf } from './signs.js';

function rewriteParts(goal, replacementOf) {
  const g = replaceParts(goal.f, replacementOf);
  return C.equals(g, goal.f) ? undefined : rewrittenBy(goal, g, 'rewrite', 'integral.step.laws');
}

/** ln √x is ½ ln x. */
export const logOfPower = (goal) =>
  rewriteParts(goal, (part) => {
    const [a] = part.args;
    if (!C.isFn(part, 'ln') || a.kind !== 'pow') return undefined;
    const [base, exponent] = a.args;
    const losesSign = C.isNum(exponent) && Q.hasEvenNumerator(exponent.value) && !(signOf(base, goal) > 0);
    return losesSign ? undefined : C.mul(exponent, C.fn('ln', base));
  });

/** ln 2x is ln 2 + ln x. */
export const logOfProduct = (goal) =>
  rewriteParts(goal, (part) => {
    if (!C.isFn(part, 'ln') || !['mul', 'pow'].includes(part.args[0].kind)) return undefined;
    const logOf = (factor) =>
      C.isNum(C.exponentOf(factor))
        ? C.mul(C.exponentOf(factor), C.fn('ln', C.abs(C.baseOf(factor))))
        : C.fn('ln', C.abs(factor));
    return C.add(...C.factorsOf(part.args[0]).map(logOf));
  });

/** A positive fraction as [[prime, power]]. Any other base stays whole. */
function primePowers(base) {
  if (!C.isNum(base) || !Q.isSmall(base.value) || Q.sign(base.value) <= 0) return [[base, C.ONE]];
  const listed = (whole, sign) => factorize(whole).map(([prime, power]) => [C.num(prime), C.num(sign * power)]);
  return [...listed(base.value.n, 1), ...listed(base.value.d, -1)];
}

/** 4ˣ beside 2ˣ is 2²ˣ, and 6ˣ beside 2ˣ and 3ˣ is their product. */
export function commonBase(goal) {
  const bases = new Set(partsWhere(goal.f, isExponential).map(({ args }) => args[0].key));
  if (bases.size < 2) return undefined;
  return rewriteParts(goal, (part) => {
    if (!isExponential(part)) return undefined;
    return C.mul(...primePowers(part.args[0]).map(([prime, power]) => C.pow(prime, C.mul(power, part.args[1]))));
  });
}

/** e^(x + ln x) is x·eˣ, and 2^(ln x) is x^(ln 2). */
export const splitExponent = (goal) =>
  rewriteParts(goal, (part) => {
    if (!isExponential(part) || !hasPart(part, (inner) => C.isFn(inner, 'ln'))) return undefined;
    const [base, exponent] = part.args;
    const powers = C.termsOf(exponent).map((term) => {
      const log = C.factorsOf(term).find((factor) => C.isFn(factor, 'ln') && hasX(factor));
      const rest = log && C.mul(C.div(term, log), C.fn('ln', base));
      return log && !hasX(rest) ? C.pow(log.args[0], rest) : C.pow(base, term);
    });
    return C.mul(...powers);
  });
