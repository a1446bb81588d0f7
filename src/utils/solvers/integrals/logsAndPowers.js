// The laws of logarithms and of powers, where they make an integrand plainer.
import { factorize } from '../../number/integers.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { rewrittenBy } from './plans.js';
import { hasX, isExponential, partsWhere, replaceParts } from './shapes.js';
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

/** [b, k] with b^k = base, for the smallest whole b. */
function asPower(base) {
  if (!C.isNum(base) || !Q.isSmall(base.value) || Q.sign(base.value) <= 0) return [base, C.ONE];
  const { n, d } = base.value;
  if (n !== 1 && d !== 1) return [base, C.ONE];
  const count = factorize(n * d).reduce((common, [, power]) => Q.commonFactor(common, Q.of(power)), Q.ZERO);
  const k = C.num(n === 1 ? Q.neg(count) : count);
  return [C.pow(base, C.div(C.ONE, k)), k];
}

/** 4ˣ beside 2ˣ is 2²ˣ. */
export function commonBase(goal) {
  const bases = new Set(partsWhere(goal.f, isExponential).map(({ args }) => args[0].key));
  if (bases.size < 2) return undefined;
  return rewriteParts(goal, (part) => {
    if (!isExponential(part)) return undefined;
    const [base, k] = asPower(part.args[0]);
    return C.pow(base, C.mul(k, part.args[1]));
  });
}

/** e^(x + ln x) is x·eˣ, and 2^(ln x) is x^(ln 2). */
export const splitExponent = (goal) =>
  rewriteParts(goal, (part) => {
    if (!isExponential(part) || part.args[1].key.indexOf('ln(') < 0) return undefined;
    const [base, exponent] = part.args;
    const powers = C.termsOf(exponent).map((term) => {
      const log = C.factorsOf(term).find((factor) => C.isFn(factor, 'ln') && hasX(factor));
      const rest = log && C.mul(C.div(term, log), C.fn('ln', base));
      return log && !hasX(rest) ? C.pow(log.args[0], rest) : C.pow(base, term);
    });
    return C.mul(...powers);
  });
